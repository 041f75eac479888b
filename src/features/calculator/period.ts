import type { Cents } from '@/domain/money/cents';
import { getMonthlyAverage } from '@/domain/paycheck/pay-year';

import type { Calculation } from './hooks/use-calculation';

export type Period = 'paycheck' | 'month' | 'year';

export const PERIOD_OPTIONS = [
  { value: 'paycheck', label: 'Biweekly' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

export const PERIOD_TEXTS: Record<Period, { takeHome: string; gross: string }> = {
  paycheck: { takeHome: 'Take-home this paycheck', gross: 'Biweekly gross' },
  month: { takeHome: 'Take-home in an average month', gross: 'Monthly gross' },
  year: { takeHome: 'Take-home for the year', gross: 'Gross paid in the year' },
};

export function scaleYearlyAmount(yearlyAmount: Cents, period: 'month' | 'year'): Cents {
  return period === 'month' ? getMonthlyAverage(yearlyAmount) : yearlyAmount;
}

/** Gross pay, net pay and the deduction totals for `period`. */
export function getPeriodSplit({ paycheck, payYear }: Calculation, period: Period) {
  if (period === 'paycheck') return paycheck;
  const scaleAmount = (amount: Cents) => scaleYearlyAmount(amount, period);
  const { tax, retirement, insurance, other } = payYear.totals;
  return {
    gross: scaleAmount(payYear.gross),
    net: scaleAmount(payYear.net),
    totals: {
      tax: scaleAmount(tax),
      retirement: scaleAmount(retirement),
      insurance: scaleAmount(insurance),
      other: scaleAmount(other),
    },
  };
}
