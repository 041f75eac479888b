import { darkPalette, lightPalette } from './palette';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor) + 0.05, getLuminance(secondColor) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const TONES = ['accent', 'success', 'warning', 'violet', 'danger'];
const COLOR_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap((textColor) =>
    ['background', 'card', 'surface', 'hero'].map((backgroundColor) => [textColor, backgroundColor]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['textMuted', 'track'],
  ['onPrimary', 'primary'],
  ['inverseAccent', 'text'],
];

test.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('every text colour of the %s palette has a contrast ratio of at least 4.5', (_, palette) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([textColor, backgroundColor]) => getContrastRatio(palette[textColor], palette[backgroundColor]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
