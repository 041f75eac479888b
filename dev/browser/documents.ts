import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '@/services/documents';

export const browserDocumentService: DocumentService = {
  async pickDocument({ mimeType, maximumBytes }) {
    const file = (await getDocumentAsync({ type: mimeType, base64: false })).assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maximumBytes) return { status: 'too_large' };
    return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
