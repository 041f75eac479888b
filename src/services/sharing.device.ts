import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from './sharing';

const IMAGE_FILE_NAME = 'gradestep-pay-summary.png';

export function createDeviceSharingService(): SharingService {
  // The receiving app may read a file after the share sheet closes, so it is deleted at the next launch.
  const outputDirectory = new Directory(Paths.cache, 'shared-files');
  if (outputDirectory.exists) outputDirectory.delete();

  /** Returns the file's URI. */
  function writeFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): string {
    outputDirectory.create({ idempotent: true });
    const file = new File(outputDirectory, fileName);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    return file.uri;
  }

  return {
    async shareViewAsImage(view) {
      const image = await captureRef(view, { format: 'png', result: 'base64' });
      await shareAsync(writeFile(IMAGE_FILE_NAME, image, 'base64'), {
        mimeType: 'image/png',
        UTI: 'public.png',
      });
    },

    async shareJsonFile(fileName, text) {
      await shareAsync(writeFile(fileName, text, 'utf8'), {
        mimeType: 'application/json',
        UTI: 'public.json',
      });
    },
  };
}
