const TARGET_INTERVAL_COUNT = 3;
const ROUND_MULTIPLES = [1, 2, 2.5, 5, 10];

/** Round values from `minimum` to `maximum`, about three intervals apart, for grid lines. */
export function listValueTicks(minimum: number, maximum: number): number[] {
  const roughInterval = (maximum - minimum) / (TARGET_INTERVAL_COUNT + 1);
  if (!(roughInterval > 0)) return [minimum];
  const magnitude = 10 ** Math.floor(Math.log10(roughInterval));
  const interval =
    magnitude * (ROUND_MULTIPLES.find((multiple) => multiple * magnitude >= roughInterval) ?? 1);
  const firstMultiple = Math.ceil(minimum / interval);
  const tickCount = Math.floor(maximum / interval) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * interval);
}

/** Every nth item from the first, such that at most `maximumCount` remain. */
export function sampleEvenly<Item>(items: readonly Item[], maximumCount: number): Item[] {
  const interval = Math.ceil(items.length / maximumCount);
  return items.filter((_, index) => index % interval === 0);
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
