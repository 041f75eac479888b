import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { typography } from '@/theme';

import { Text } from './text';

/** The line height that the platform draws. Android ignores `maxFontSizeMultiplier` for it. */
function getDrawnLineHeight({ props }, fontScale) {
  const { lineHeight } = StyleSheet.flatten(props.style);
  if (!props.allowFontScaling) return lineHeight;
  return (
    lineHeight * (Platform.OS === 'android' ? fontScale : Math.min(fontScale, props.maxFontSizeMultiplier))
  );
}

test.each([
  [1.15, 1.15],
  [2, 1.3],
])('at font scale %d, a limit of 1.3 scales the line height by %d', (fontScale, expectedScale) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(<Text maxFontSizeMultiplier={1.3}>Label</Text>);
  expect(getDrawnLineHeight(screen.getByText('Label'), fontScale)).toBeCloseTo(
    typography.body.lineHeight * expectedScale,
  );
});
