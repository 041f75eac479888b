import {
  formatDollars,
  formatDollarsChange,
  formatMoney,
  formatMoneyChange,
  formatPercent,
} from '@/components/format';
import type { Arithmetic } from '@/components/paycheck/explanation';
import { formatGradeAndStep } from '@/components/position/position-texts';
import { ArithmeticDisclosure, Assumptions, RecentRaiseChips, ToolHero } from '@/components/tools';
import { Card, Notice, NumberField, Screen, StatRow } from '@/components/ui';
import { COMPARISON_LIMITS } from '@/domain/comparison/comparison-settings';
import { subtractCents } from '@/domain/money/cents';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { updateComparisonSettings, useRaise } from '@/store/planning/comparisons';

import { PayBars } from '../components/pay-bars';
import { PayTable } from '../components/pay-table';
import { useSteadyPay } from '../use-steady-pay';

function listRaiseRows(before: Paycheck, after: Paycheck, raiseText: string): Arithmetic['rows'] {
  const { tableRate, locality, annualRate, source } = after.salary;
  const salaryRows =
    source === 'override'
      ? [{ label: 'Salary on your SF-50', value: formatDollars(before.salary.annualRate) }]
      : [
          { label: 'Base pay now', value: formatDollars(before.salary.tableRate.baseRate) },
          { label: `Base pay + ${raiseText}`, value: formatDollars(tableRate.baseRate) },
          tableRate.specialRate
            ? { label: 'With your special rate', value: formatDollars(tableRate.specialRate.rate) }
            : {
                label: `Locality ${formatPercent(locality.percent)}`,
                value: formatDollarsChange(tableRate.localityAdjustment),
              },
          tableRate.isCapped && { label: 'Pay cap', value: formatDollars(tableRate.cap) },
        ];
  return [
    ...salaryRows,
    { label: 'New salary', value: formatDollars(annualRate), isResult: true },
    { label: 'Hourly rate', value: formatMoney(after.hourlyRate) },
    { label: 'Biweekly gross', value: formatMoney(after.gross) },
    { label: 'New take-home', value: formatMoney(after.net), isResult: true },
  ];
}

export function PayRaiseScreen() {
  const { raisePercent, inputs, raisedInputs } = useRaise();
  const before = useSteadyPay(inputs);
  const after = useSteadyPay(raisedInputs);
  const changeRaise = (percent: number) => updateComparisonSettings({ raisePercent: percent });

  const { salary } = after.paycheck;
  const raiseText = formatPercent(raisePercent, 4);
  const netChange = subtractCents(after.paycheck.net, before.paycheck.net);
  const salaryChange = subtractCents(salary.annualRate, before.paycheck.salary.annualRate);

  return (
    <Screen
      title="Pay raise"
      summary={{ label: 'Take-home each paycheck', value: formatMoneyChange(netChange) }}
    >
      <ToolHero
        caption={`More take-home each paycheck, with a ${raiseText} raise`}
        answer={netChange}
        showsCents
      >
        <PayBars
          sides={[
            { label: 'Now', pay: before.paycheck },
            { label: 'After the raise', pay: after.paycheck },
          ]}
        />
        <StatRow
          stats={[
            { label: 'New salary', value: formatDollars(salary.annualRate) },
            { label: 'Before tax', value: formatDollarsChange(salaryChange) },
            {
              label: 'Kept a year',
              value: formatDollarsChange(subtractCents(after.year.net, before.year.net)),
            },
          ]}
        />
      </ToolHero>
      {raisePercent > 0 && salary.annualRate >= salary.tableRate.cap && (
        <Notice
          tone="warning"
          title="The pay cap limits this raise"
          message={`GS pay stops at Executive Level IV, now ${formatDollars(salary.tableRate.cap)}. You’d get more only if the cap rises too, as it has in most years.`}
        />
      )}
      <Card>
        <NumberField
          label="Raise"
          unit="%"
          value={raisePercent}
          onChange={changeRaise}
          maximum={COMPARISON_LIMITS.raisePercent}
        />
        <RecentRaiseChips value={raisePercent} onChange={changeRaise} />
      </Card>
      <PayTable columns={['Now', 'After']} first={before} second={after} />
      <ArithmeticDisclosure
        rows={listRaiseRows(before.paycheck, after.paycheck, raiseText)}
        source="5 U.S.C. 5303, 5304 and 5504"
      />
      <Assumptions
        items={[
          `You stay at ${formatGradeAndStep(inputs.profile.position)}, with the same deductions and W-4.`,
          'The raise applies to base pay. Your locality percentage and the pay cap don’t change.',
          'The shortcuts are past base raises, without that year’s locality increase.',
        ]}
      />
    </Screen>
  );
}
