import { formatTableYears } from '@/components/pay-summary/table-years';
import { ComparisonTable } from '@/components/tools';
import { Footnote, SectionHeader, SegmentedControl } from '@/components/ui';
import { compareAmounts, comparePay } from '@/domain/comparison/difference';
import type { SteadyPay } from '@/domain/comparison/steady-pay';
import { comparisonsRecord, updateComparisonSettings } from '@/store/planning/comparisons';

import { createDifferenceRow, listPayRows } from '../table-rows';

const PERIOD_OPTIONS = [
  { value: 'paycheck', label: 'Biweekly' },
  { value: 'year', label: 'Year' },
] as const;

interface PayTableProps {
  columns: [string, string];
  first: SteadyPay;
  second: SteadyPay;
}

/** Salary and every paycheck line of two sides, by paycheck or by year. */
export function PayTable({ columns, first, second }: PayTableProps) {
  const period = comparisonsRecord.useSelector((settings) => settings.period);
  const salaries = compareAmounts(first.paycheck.salary.annualRate, second.paycheck.salary.annualRate);
  const periodText =
    period === 'year'
      ? `${first.paycheckCount} paychecks, with annual limits.`
      : 'A regular paycheck, before any annual limit.';
  return (
    <>
      <SectionHeader title="Line by line" />
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={(newPeriod) => updateComparisonSettings({ period: newPeriod })}
      />
      <ComparisonTable
        columns={columns}
        rows={[
          createDifferenceRow('Salary', salaries, { isTotal: true }),
          ...listPayRows(comparePay(first[period], second[period]), period === 'paycheck'),
        ]}
      />
      <Footnote>{`${periodText} ${formatTableYears(first.paycheck.years)}.`}</Footnote>
    </>
  );
}
