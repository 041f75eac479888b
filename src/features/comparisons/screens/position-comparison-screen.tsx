import { formatDollars, formatDollarsChange, formatMoney, formatMoneyChange } from '@/components/format';
import { formatGradeAndStep } from '@/components/position/position-texts';
import { ArithmeticDisclosure, Assumptions, ToolHero } from '@/components/tools';
import { Screen } from '@/components/ui';
import type { SteadyPay } from '@/domain/comparison/steady-pay';
import { roundCents, subtractCents, type Cents } from '@/domain/money/cents';
import { useComparedJob } from '@/store/planning/comparisons';

import { FiveYearCard } from '../components/five-year-card';
import { JobField } from '../components/job-field';
import { PayBars } from '../components/pay-bars';
import { PayTable } from '../components/pay-table';
import { useSteadyPay } from '../use-steady-pay';

function describeNetChange(netChange: Cents): string {
  if (netChange === 0) return 'Both positions take home the same';
  return `Position ${netChange > 0 ? 'B' : 'A'} takes home more each paycheck`;
}

function listSideRows(name: string, { paycheck: { salary, gross, net } }: SteadyPay) {
  return [
    { label: `${name}: base pay`, value: formatDollars(salary.tableRate.baseRate) },
    {
      label: `${name}: ${salary.source === 'locality' ? 'locality pay' : 'pay above base'}`,
      value: formatDollarsChange(subtractCents(salary.annualRate, salary.tableRate.baseRate)),
    },
    { label: `${name}: biweekly gross`, value: formatMoney(gross) },
    { label: `${name}: taxes and deductions`, value: formatMoneyChange(subtractCents(net, gross)) },
    { label: `${name}: take-home`, value: formatMoney(net), isResult: true },
  ];
}

export function PositionComparisonScreen() {
  const firstJob = useComparedJob('firstJob');
  const secondJob = useComparedJob('secondJob');
  const first = useSteadyPay(firstJob.inputs);
  const second = useSteadyPay(secondJob.inputs);
  const netChange = subtractCents(second.paycheck.net, first.paycheck.net);
  const yearlyChange = roundCents((second.year.net - first.year.net) * (netChange < 0 ? -1 : 1));

  return (
    <Screen
      title="Compare positions"
      summary={{ label: 'B against A, each paycheck', value: formatMoneyChange(netChange) }}
    >
      <ToolHero
        caption={describeNetChange(netChange)}
        answer={roundCents(Math.abs(netChange))}
        showsCents
        note={
          netChange === 0
            ? 'Change either position below.'
            : `${formatDollarsChange(yearlyChange)} over a year`
        }
      >
        <PayBars
          sides={[
            { label: `A · ${formatGradeAndStep(first.paycheck.position)}`, pay: first.paycheck },
            { label: `B · ${formatGradeAndStep(second.paycheck.position)}`, pay: second.paycheck },
          ]}
        />
      </ToolHero>
      <JobField label="Position A" slot="firstJob" job={firstJob} />
      <JobField label="Position B" slot="secondJob" job={secondJob} />
      <PayTable columns={['A', 'B']} first={first} second={second} />
      <FiveYearCard first={firstJob} second={secondJob} />
      <ArithmeticDisclosure
        rows={[...listSideRows('A', first), ...listSideRows('B', second)]}
        source="OPM salary tables, IRS Publication 15-T and each state’s withholding formula"
      />
      <Assumptions
        items={[
          'Your TSP, insurance and W-4 are the same in both. Each position has its own locality, state and local tax.',
          'Five-year earnings include step increases and ladder promotions. A new grade or step starts its wait today.',
          'Rent and other living costs are not compared.',
        ]}
      />
    </Screen>
  );
}
