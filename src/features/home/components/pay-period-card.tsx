import { formatMonthDay } from '@/components/format';
import { Card, Row, SegmentedProgress, Text } from '@/components/ui';
import { countDaysBetween } from '@/domain/dates/civil-date';
import { DAYS_PER_PAY_PERIOD, getPayPeriod } from '@/domain/dates/pay-periods';
import { useToday } from '@/store/clock';
import { spacing } from '@/theme';

export function PayPeriodCard() {
  const today = useToday();
  const period = getPayPeriod(today);
  const dayNumber = countDaysBetween(period.startDate, today) + 1;
  const title = `Pay period ${period.number}`;
  const dayText = `Day ${dayNumber} of ${DAYS_PER_PAY_PERIOD} · ends ${formatMonthDay(period.endDate)}`;
  return (
    <Card accessibilityLabel={`${title}, ${dayText}`}>
      <Row justify="space-between" gap={spacing.xs} wrap>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {dayText}
        </Text>
      </Row>
      <SegmentedProgress
        segmentCount={DAYS_PER_PAY_PERIOD}
        currentSegment={dayNumber}
        currentColor="accentFill"
      />
    </Card>
  );
}
