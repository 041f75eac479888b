import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { SharingService } from './sharing';

export function createDeviceSharingService(): SharingService {
  // The receiving app may read a file after the share sheet closes, so it is deleted at the next launch.
  const outputDirectory = new Directory(Paths.cache, 'shared-files');
  if (outputDirectory.exists) outputDirectory.delete();

  return {
    async shareViewAsImage(view) {
      const capturePath = await captureRef(view, { format: 'png', result: 'tmpfile' });
      try {
        // iOS returns a bare path, and Android a file URI.
        const uri = capturePath.startsWith('file://') ? capturePath : `file://${capturePath}`;
        await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
      } finally {
        releaseCapture(capturePath);
      }
    },

    async shareJsonFile(fileName, text) {
      outputDirectory.create({ idempotent: true });
      const file = new File(outputDirectory, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
  };
}
