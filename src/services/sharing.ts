import type { View } from 'react-native';

export interface SharingService {
  /** Renders `view` to a PNG and opens the share sheet. The view needs `collapsable={false}` and an opaque background. */
  shareViewAsImage(view: View): Promise<void>;
  shareJsonFile(fileName: string, text: string): Promise<void>;
}
