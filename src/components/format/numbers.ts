import { roundHalfUp, type Cents } from '@/domain/money/cents';

const MINUS_SIGN = '−';

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

function getSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

/** "1,234.5": at most `maximumDecimals` decimals, without trailing zeros. */
export function formatNumber(value: number, maximumDecimals = 2): string {
  const scale = 10 ** maximumDecimals;
  const roundedValue = roundHalfUp(value * scale) / scale;
  const [integerDigits = '0', fractionDigits] = String(Math.abs(roundedValue)).split('.');
  return `${getSign(roundedValue)}${groupThousands(integerDigits)}${fractionDigits ? `.${fractionDigits}` : ''}`;
}

/** "2,713.78" */
export function formatAmount(cents: Cents): string {
  const magnitude = Math.abs(cents);
  const dollars = groupThousands(String(Math.floor(magnitude / 100)));
  return `${getSign(cents)}${dollars}.${String(magnitude % 100).padStart(2, '0')}`;
}

/** "$2,713.78" */
export function formatMoney(cents: Cents): string {
  return `${getSign(cents)}$${formatAmount(Math.abs(cents) as Cents)}`;
}

/** "$112,657" */
export function formatDollars(cents: Cents): string {
  const dollars = roundHalfUp(cents / 100);
  return `${getSign(dollars)}$${groupThousands(String(Math.abs(dollars)))}`;
}

/** "+$31.20" or "−$31.20" */
export function formatMoneyChange(cents: Cents): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

/** "+$3,414" or "−$3,414" */
export function formatDollarsChange(cents: Cents): string {
  return `${cents >= 50 ? '+' : ''}${formatDollars(cents)}`;
}

/** "−$534.86" for a deduction of 534.86. */
export function formatDeduction(cents: Cents): string {
  return formatMoney((0 - cents) as Cents);
}

/** "$950", "$3.4k", "$160k" or "$1.21M" */
export function formatCompactDollars(cents: Cents): string {
  const dollars = Math.abs(cents) / 100;
  if (dollars < 999.5) return formatDollars(cents);
  if (dollars < 999_500)
    return `${getSign(cents)}$${formatNumber(dollars / 1000, dollars < 10_000 ? 1 : 0)}k`;
  return `${getSign(cents)}$${formatNumber(dollars / 1_000_000)}M`;
}

/** "33.94%" for 33.94. */
export function formatPercent(percent: number, maximumDecimals = 2): string {
  return `${formatNumber(percent, maximumDecimals)}%`;
}

/** "4.4%" for 0.044. */
export function formatRate(fraction: number): string {
  return formatPercent(fraction * 100, 4);
}

/** "1 day" or "2 days" */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
