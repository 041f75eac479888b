import { formatWeekdayDate } from '@/components/format';
import { PaySplitBar } from '@/components/pay-summary/pay-split-bar';
import { CardHeader, Column, Deferred, HeroCard, MoneyText, SegmentedControl, Text } from '@/components/ui';

import type { Calculation } from '../hooks/use-calculation';
import { getPeriodSplit, PERIOD_OPTIONS, type Period } from '../period';

interface TakeHomeCardProps {
  calculation: Calculation;
  period: Period;
  onChangePeriod: (period: Period) => void;
}

export function TakeHomeCard({ calculation, period, onChangePeriod }: TakeHomeCardProps) {
  const { paycheck, payYear } = calculation;
  const split = getPeriodSplit(calculation, period);
  const yearText = `${payYear.paychecks.length} paychecks in ${payYear.year}`;
  const captions: Record<Period, string> = {
    paycheck: `Paid ${formatWeekdayDate(paycheck.payday.payDate)}, ${payYear.year}`,
    month: `The monthly average of ${yearText}`,
    year: `The total of ${yearText}`,
  };
  return (
    <HeroCard>
      <CardHeader
        title="Take-home"
        trailing={
          <SegmentedControl
            accessibilityLabel="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={onChangePeriod}
          />
        }
      />
      <Column gap={0} style={{ marginTop: -6 }}>
        <MoneyText cents={split.net} testID="take-home" />
        <Text variant="caption" color="textMuted">
          {captions[period]}
        </Text>
      </Column>
      <Deferred>
        <PaySplitBar split={split} hasLegend />
      </Deferred>
    </HeroCard>
  );
}
