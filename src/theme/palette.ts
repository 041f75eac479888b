/** A hue with a readable text colour, a background tint and a chart fill. */
export type Tone = 'accent' | 'success' | 'warning' | 'violet' | 'danger' | 'neutral';

export type ColorName =
  | 'background'
  | 'card'
  | 'surface'
  | 'track'
  | 'border'
  | 'text'
  | 'textMuted'
  | 'primary'
  | 'onPrimary'
  | 'primaryOverlay'
  | 'hero'
  | 'heroBorder'
  | 'inverseAccent'
  | 'scrim'
  | Tone
  | `${Tone}Tint`
  | `${Tone}Fill`;

export type Palette = Record<ColorName, `#${string}`>;

export const BRAND_COLORS = { blue: '#2D6AF4', green: '#35D779', white: '#FFFFFF' } as const;

const sharedColors = {
  primary: BRAND_COLORS.blue,
  onPrimary: BRAND_COLORS.white,
  primaryOverlay: '#FFFFFF29',
  scrim: '#000000',
} as const;

export const darkPalette: Palette = {
  ...sharedColors,
  background: '#081320',
  card: '#102334',
  surface: '#142A3D',
  track: '#142A3D',
  border: '#294157',
  text: '#F3F7FC',
  textMuted: '#9FB1C5',
  hero: '#0B2540',
  heroBorder: '#19466F',
  inverseAccent: '#006BAA',
  accent: '#50C7EF',
  accentTint: '#123A57',
  accentFill: '#50C7EF',
  success: '#35D779',
  successTint: '#123D31',
  successFill: '#35D779',
  warning: '#EAC77E',
  warningTint: '#382F20',
  warningFill: '#EAC77E',
  violet: '#B9A2FF',
  violetTint: '#2A2550',
  violetFill: '#B9A2FF',
  danger: '#FF959C',
  dangerTint: '#40252D',
  dangerFill: '#FF959C',
  neutral: '#9FB1C5',
  neutralTint: '#142A3D',
  neutralFill: '#7C90A6',
};

export const lightPalette: Palette = {
  ...sharedColors,
  background: '#F8FAFC',
  card: '#FFFFFF',
  surface: '#F1F5F9',
  track: '#E5ECF5',
  border: '#E2E8F0',
  text: '#1C2738',
  textMuted: '#5A6A80',
  hero: '#EDF5FF',
  heroBorder: '#BCD5F0',
  inverseAccent: '#50C7EF',
  accent: '#006BAA',
  accentTint: '#E1F0FB',
  accentFill: '#2D9CDB',
  success: '#157539',
  successTint: '#E8F8EE',
  successFill: '#2DBE60',
  warning: '#8A5A00',
  warningTint: '#FDF3DC',
  warningFill: '#F0A92B',
  violet: '#6B46C1',
  violetTint: '#EFEAFD',
  violetFill: '#8B6CEF',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  dangerFill: '#DC2626',
  neutral: '#5A6A80',
  neutralTint: '#F1F5F9',
  neutralFill: '#94A3B8',
};
