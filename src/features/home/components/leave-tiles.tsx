import { useNavigation } from '@react-navigation/native';

import { formatNumber } from '@/components/format';
import { Card, Column, IconTile, Row, Text, type IconName } from '@/components/ui';
import { useLeaveBalances } from '@/store/trackers/leave';
import { spacing, useIsLargeText, type Tone } from '@/theme';

interface LeaveTileProps {
  label: string;
  hours: number | null;
  icon: IconName;
  tone: Tone;
}

function LeaveTile({ label, hours, icon, tone }: LeaveTileProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessibilityLabel={`${label}, ${hours === null ? 'set up' : `${formatNumber(hours)} hours`}`}
      onPress={() => navigation.navigate('LeaveTracker')}
      style={{ flexGrow: 1, flexBasis: isLargeText ? '100%' : 150, padding: spacing.md }}
    >
      <Row gap={10}>
        <IconTile name={icon} tone={tone} />
        <Column gap={0} fill>
          <Text variant={hours === null ? 'heading' : 'figure'} color={hours === null ? 'accent' : 'text'}>
            {hours === null ? 'Set up' : `${formatNumber(hours)} h`}
          </Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function LeaveTiles() {
  const { annualHours, sickHours } = useLeaveBalances();
  return (
    <Row align="stretch" wrap>
      <LeaveTile label="Annual leave" hours={annualHours} icon="sunny-outline" tone="accent" />
      <LeaveTile label="Sick leave" hours={sickHours} icon="medkit-outline" tone="violet" />
    </Row>
  );
}
