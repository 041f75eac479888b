import { StyleSheet, View } from 'react-native';

import { formatDollars, formatMoney } from '@/components/format';
import { formatPosition } from '@/components/position/position-texts';
import { Badge, Card, Column, IconButton, StatRow, Text } from '@/components/ui';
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
  const takeHomeText = formatMoney(paycheck.net);
  const salaryText = formatDollars(paycheck.salary.annualRate);

  return (
    <View style={styles.container}>
      <Card
        variant={isCurrent ? 'hero' : 'card'}
        accessibilityLabel={`Load ${label}${isCurrent ? ', current position' : ''}, ${takeHomeText} take-home · ${salaryText} a year`}
        onPress={onLoad}
      >
        <Column gap={spacing.xs} align="flex-start" style={styles.titles}>
          <Text variant="heading">{label}</Text>
          {label !== positionText && (
            <Text variant="caption" color="textMuted">
              {positionText}
            </Text>
          )}
          {isCurrent && <Badge label="Current" tone="success" />}
        </Column>
        <StatRow
          stats={[
            { label: 'Biweekly take-home', value: takeHomeText, color: 'success' },
            { label: 'Salary', value: salaryText },
          ]}
        />
      </Card>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="textMuted"
          accessibilityLabel={`Options for ${label}`}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  titles: { marginRight: spacing.xl + spacing.sm },
  menuButton: { position: 'absolute', top: 6, right: spacing.xs },
});
