import { formatDollars, formatMoney } from '@/components/format';
import { formatPosition } from '@/components/position/position-texts';
import { Badge, Card, Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { getNextPayday } from '@/domain/dates/pay-dates';
import { calculatePaycheckInYear } from '@/domain/paycheck/paycheck-sequence';
import { getJobKey } from '@/domain/profile/edit-job';
import { applyJob } from '@/domain/profile/profile';
import { getPayTable } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import type { SavedPosition } from '@/store/positions';
import { usePayInputs } from '@/store/profile';
import { spacing } from '@/theme';

interface SavedPositionCardProps {
  savedPosition: SavedPosition;
  onLoad: () => void;
  onOpenMenu: () => void;
}

export function SavedPositionCard({ savedPosition, onLoad, onOpenMenu }: SavedPositionCardProps) {
  const today = useToday();
  const inputs = usePayInputs();
  const { tables, profile } = inputs;
  const { label } = savedPosition;
  const paycheck = calculatePaycheckInYear(
    { ...inputs, profile: applyJob(profile, savedPosition) },
    getNextPayday(today, profile.payrollProvider),
  );
  const positionText = formatPosition(getPayTable(tables, today), savedPosition.position);
  const isCurrent = getJobKey(savedPosition) === getJobKey(profile);
  const payText = `take-home · ${formatDollars(paycheck.salary.annualRate)} a year`;

  return (
    <Card style={{ marginBottom: spacing.md, paddingRight: spacing.xs }}>
      <Row gap={0}>
        <Touchable
          accessibilityLabel={`Load ${label}${isCurrent ? ', current position' : ''}, ${formatMoney(paycheck.net)} ${payText}`}
          onPress={onLoad}
          style={{ flex: 1 }}
        >
          <Column gap={2}>
            <Row gap={spacing.sm} wrap>
              <Text variant="heading" style={{ flexShrink: 1 }}>
                {label}
              </Text>
              {isCurrent && <Badge label="Current" tone="success" />}
            </Row>
            {label !== positionText && (
              <Text variant="caption" color="textMuted">
                {positionText}
              </Text>
            )}
            <Text variant="caption" color="textMuted">
              <Text variant="strong" color="success">
                {formatMoney(paycheck.net)}
              </Text>{' '}
              {payText}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          accessibilityLabel={`Options for ${label}`}
          onPress={onOpenMenu}
        />
      </Row>
    </Card>
  );
}
