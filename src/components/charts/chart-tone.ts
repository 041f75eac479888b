import type { Palette, Tone } from '@/theme';

/** `primary` is a second blue, for a chart whose series are all retirement money. */
export type ChartTone = Tone | 'primary';

export function getFill(colors: Palette, tone: ChartTone): string {
  return tone === 'primary' ? colors.primary : colors[`${tone}Fill`];
}
