import type { NotificationService } from '@/services/notifications';

import type { DevSettingsStore } from './dev-settings';

export interface FakeNotificationService extends NotificationService {
  scheduledItems: { id: string; date: Date; body: string }[];
  permissionRequestCount: number;
}

export function createFakeNotificationService(settings: DevSettingsStore): FakeNotificationService {
  const service: FakeNotificationService = {
    scheduledItems: [],
    permissionRequestCount: 0,
    async requestPermission() {
      service.permissionRequestCount++;
      return !settings.getState().areNotificationsDenied;
    },
    async schedule(id, date, body) {
      service.scheduledItems = [
        ...service.scheduledItems.filter((item) => item.id !== id),
        { id, date, body },
      ];
    },
    async cancel(id) {
      service.scheduledItems = service.scheduledItems.filter((item) => item.id !== id);
    },
  };
  return service;
}
