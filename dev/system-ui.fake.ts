import type { SystemUiService } from '@/services/system-ui';

export interface FakeSystemUiService extends SystemUiService {
  appearance?: Parameters<SystemUiService['setAppearance']>[0];
}

export function createFakeSystemUiService(): FakeSystemUiService {
  const service: FakeSystemUiService = {
    setAppearance(appearance) {
      service.appearance = appearance;
    },
    moveScreenReaderFocus() {},
  };
  return service;
}
