import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '@/services/sharing';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Downloads what a phone would share. */
export const browserSharingService: SharingService = {
  async shareViewAsImage(view) {
    downloadFile('gradestep-pay-summary.png', await captureRef(view, { format: 'png', result: 'data-uri' }));
  },
  async shareJsonFile(fileName, text) {
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: 'application/json' })));
  },
};
