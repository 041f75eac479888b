import { useState } from 'react';

import { ColumnChart } from '@/components/charts';
import { formatCompactDollars, formatMoney, formatMonthDay, formatWeekdayDate } from '@/components/format';
import { Card, CardHeader, Text } from '@/components/ui';
import { roundCents } from '@/domain/money/cents';
import type { PayYear } from '@/domain/paycheck/pay-year';

import { describeChange } from '../change-texts';

export function NetPayChart({ payYear, initialIndex }: { payYear: PayYear; initialIndex: number }) {
  const { paychecks, changes } = payYear;
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const selected = paychecks[selectedIndex];
  if (!selected) return null;

  const change = changes[selectedIndex];
  const { period, payDate } = selected.payday;
  const nets = paychecks.map(({ net }) => net);
  const range = [Math.min(...nets), Math.max(...nets)]
    .map((net) => formatMoney(roundCents(net)))
    .join(' to ');
  return (
    <Card>
      <CardHeader title={formatWeekdayDate(payDate)} trailing={formatMoney(selected.net)} />
      <ColumnChart
        columns={paychecks.map(({ payday, net }) => ({
          label: formatMonthDay(payday.payDate).slice(0, 3),
          values: [net],
        }))}
        tones={['success']}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        selectionText={`${formatMonthDay(payDate)}, ${formatMoney(selected.net)}`}
        accessibilityLabel={`Take-home pay by pay date, from ${range}`}
        formatValue={(cents) => formatCompactDollars(roundCents(cents))}
      />
      <Text variant="caption" color="textMuted">
        {change
          ? describeChange(change, selected)
          : `For work from ${formatMonthDay(period.startDate)} to ${formatMonthDay(period.endDate)}`}
      </Text>
    </Card>
  );
}
