const FULL_ADJUSTMENT_LIMIT_PERCENT = 2;
const REDUCTION_PERCENT = 1;

/** The FERS cost-of-living adjustment for a change in the CPI-W, both in percent (5 U.S.C. 8462(b)). */
export function getColaPercent(cpiChangePercent: number): number {
  const changePercent = Math.max(0, Math.round(cpiChangePercent * 10) / 10);
  if (changePercent <= FULL_ADJUSTMENT_LIMIT_PERCENT) return changePercent;
  return Math.max(FULL_ADJUSTMENT_LIMIT_PERCENT, Math.round((changePercent - REDUCTION_PERCENT) * 10) / 10);
}
