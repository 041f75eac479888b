import { formatMoney, formatRelativeDay, formatWeekdayDate } from '@/components/format';
import { PaySplitBar } from '@/components/pay-summary/pay-split-bar';
import { Badge, CardHeader, HeroCard, MoneyText, StatRow } from '@/components/ui';
import { sumCents } from '@/domain/money/cents';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { useToday } from '@/store/clock';

export function NextPaycheckCard({ paycheck }: { paycheck: Paycheck }) {
  const today = useToday();
  const { payDate } = paycheck.payday;
  const { tax, retirement, insurance, other } = paycheck.totals;
  return (
    <HeroCard>
      <CardHeader
        title="Next paycheck"
        trailing={<Badge label={`${formatWeekdayDate(payDate)} · ${formatRelativeDay(payDate, today)}`} />}
      />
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
    </HeroCard>
  );
}
