import type { DocumentService } from '@/services/documents';

export interface FakeDocumentService extends DocumentService {
  /** The file that the user picks; undefined cancels the picker. */
  nextFile?: Uint8Array;
}

export function createFakeDocumentService(): FakeDocumentService {
  const service: FakeDocumentService = {
    async pickDocument({ maximumBytes }) {
      if (!service.nextFile) return { status: 'cancelled' };
      if (service.nextFile.length > maximumBytes) return { status: 'too_large' };
      return { status: 'picked', bytes: service.nextFile.slice() };
    },
  };
  return service;
}
