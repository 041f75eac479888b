/** The geometry of the app's mark, in a 100 × 100 box. */
export const BRAND_MARK = {
  cornerRadius: 23,
  staircasePath: 'M22 76H38V58H55V41H72V24H79',
  strokeWidth: 9,
  dot: { cx: 73, cy: 73, r: 7.5 },
} as const;
