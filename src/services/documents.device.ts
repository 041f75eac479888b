import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentService } from './documents';

export const deviceDocumentService: DocumentService = {
  async pickDocument({ mimeType, maximumBytes }) {
    const result = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (!asset) return { status: 'cancelled' };

    const file = new File(asset.uri);
    try {
      if ((asset.size ?? file.size) > maximumBytes) return { status: 'too_large' };
      return { status: 'picked', bytes: await file.bytes() };
    } finally {
      // The iOS picker always returns a temporary copy. The Android URI is the user's original.
      if (Platform.OS === 'ios') file.delete();
    }
  },
};
