import { AccessibilityInfo, Appearance } from 'react-native';

import type { SystemUiService } from './system-ui';

export const deviceSystemUiService: SystemUiService = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  moveScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
