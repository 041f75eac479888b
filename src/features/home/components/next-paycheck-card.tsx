import { useNavigation } from '@react-navigation/native';

import { formatMoney, formatRelativeDay, formatWeekdayDate } from '@/components/format';
import { PaySplitBar } from '@/components/pay-summary/pay-split-bar';
import { Badge, Card, CardHeader, MoneyText, StatRow } from '@/components/ui';
import { sumCents } from '@/domain/money/cents';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { useToday } from '@/store/clock';

export function NextPaycheckCard({ paycheck }: { paycheck: Paycheck }) {
  const navigation = useNavigation();
  const today = useToday();
  const { payDate } = paycheck.payday;
  const { tax, retirement, insurance, other } = paycheck.totals;
  const dateText = `${formatWeekdayDate(payDate)} · ${formatRelativeDay(payDate, today)}`;
  return (
    <Card
      variant="hero"
      accessibilityLabel={`Next paycheck, ${formatMoney(paycheck.net)}, ${dateText}. See the breakdown.`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Calculator', params: { clearsTrial: true } })}
    >
      <CardHeader title="Next paycheck" trailing={<Badge label={dateText} />} />
      <MoneyText cents={paycheck.net} testID="next-paycheck" />
      <PaySplitBar split={paycheck} />
      <StatRow
        stats={[
          { label: 'Gross', value: formatMoney(paycheck.gross) },
          { label: 'Taxes', value: formatMoney(tax) },
          {
            label: other > 0 ? 'Benefits, other' : 'Benefits',
            value: formatMoney(sumCents([retirement, insurance, other])),
          },
        ]}
      />
    </Card>
  );
}
