import type { SharingService } from '@/services/sharing';

export interface FakeSharingService extends SharingService {
  sharedImageCount: number;
  sharedFiles: { fileName: string; text: string }[];
}

export function createFakeSharingService(): FakeSharingService {
  const service: FakeSharingService = {
    sharedImageCount: 0,
    sharedFiles: [],
    async shareViewAsImage() {
      service.sharedImageCount++;
    },
    async shareJsonFile(fileName, text) {
      service.sharedFiles.push({ fileName, text });
    },
  };
  return service;
}
