import type { Paycheck } from '@/domain/paycheck/paycheck';

/** "2026 pay and tax tables", or "2026 pay tables · 2027 federal tax · 2026 state tax" when the years differ. */
export function formatTableYears({ payTable, federalTax, stateTax }: Paycheck['years']): string {
  if (payTable === federalTax && payTable === stateTax) return `${payTable} pay and tax tables`;
  return `${payTable} pay tables · ${federalTax} federal tax · ${stateTax} state tax`;
}
