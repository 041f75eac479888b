import { formatDeduction, formatMoney, formatRate } from '@/components/format';
import { Dot, Legend, ListGroup, ListRow, StackedBar } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';
import type { LumpSumTax } from '@/domain/retirement/lump-sum-tax';

export function LumpSumBar({ tax }: { tax: LumpSumTax }) {
  const segments = [
    { label: `You keep ${formatMoney(tax.netAmount)}`, value: tax.netAmount, tone: 'success' },
    { label: `Taxes ${formatMoney(tax.total)}`, value: tax.total, tone: 'warning' },
  ] as const;
  return (
    <>
      <StackedBar segments={segments} accessibilityLabel={segments.map(({ label }) => label).join(', ')} />
      <Legend items={segments} />
    </>
  );
}

export function LumpSumLines({ grossAmount, tax }: { grossAmount: Cents; tax: LumpSumTax }) {
  const taxLines = [
    { title: 'Federal tax', titleNote: formatRate(tax.federalRate), amount: tax.federal },
    { title: 'Social Security', amount: tax.socialSecurity },
    { title: 'Medicare', amount: tax.medicare },
    { title: 'State and local tax', amount: tax.stateAndLocal },
  ];
  return (
    <ListGroup>
      <ListRow title="Before tax" emphasis="strong" value={formatMoney(grossAmount)} />
      {taxLines.map(({ amount, ...titles }) => (
        <ListRow
          key={titles.title}
          {...titles}
          leading={<Dot tone="warning" />}
          value={formatDeduction(amount)}
        />
      ))}
      <ListRow title="After tax" emphasis="strong" value={formatMoney(tax.netAmount)} />
    </ListGroup>
  );
}
