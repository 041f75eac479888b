import { formatCompactDollars, formatNumber } from '@/components/format';
import { roundCents } from '@/domain/money/cents';

/** Keeps the fraction of a tick such as $112,500, which compact rounding would show as "$113k". */
export function formatAxisDollars(cents: number): string {
  const thousands = cents / 100_000;
  return thousands >= 1 && thousands < 1000
    ? `$${formatNumber(thousands, 1)}k`
    : formatCompactDollars(roundCents(cents));
}
