import { formatMoney, formatMonthDay } from '@/components/format';
import { ShortfallNotice } from '@/components/paycheck';
import { Badge, Column, Row, Text } from '@/components/ui';
import { subtractCents } from '@/domain/money/cents';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { spacing } from '@/theme';

export function TakeHomeFooter({ paycheck, savedPaycheck }: { paycheck: Paycheck; savedPaycheck: Paycheck }) {
  const { net } = paycheck;
  const savedNet = savedPaycheck.net;
  return (
    <>
      <ShortfallNotice shortfall={paycheck.shortfall} />
      <Row justify="space-between" gap={spacing.sm} wrap aria-live="polite">
        <Column gap={0} accessible role="group" aria-label={`Take-home, ${formatMoney(net)}`}>
          <Text variant="label" weight="regular" color="textMuted">
            Take-home on {formatMonthDay(paycheck.payday.payDate)}
          </Text>
          <Text variant="figure">{formatMoney(net)}</Text>
        </Column>
        {net < savedNet && (
          <Badge tone="warning" label={`${formatMoney(subtractCents(savedNet, net))} less than now`} />
        )}
        {net > savedNet && (
          <Badge tone="success" label={`${formatMoney(subtractCents(net, savedNet))} more than now`} />
        )}
      </Row>
    </>
  );
}
