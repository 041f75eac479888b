import { useNavigation } from '@react-navigation/native';

import { WEEKDAY_NAMES } from '@/components/format';
import { Button, Row, SelectButton, SelectField } from '@/components/ui';
import type { Pattern } from '@/domain/schedule/pattern';
import { changePattern, scheduleRecord, wheelsRecord } from '@/store/schedule/schedule';
import { spacing } from '@/theme';

import { FiveFourNineField } from './five-four-nine-field';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ label, value })).slice(1, -1);

/** The choices that belong to the selected pattern. */
export function PatternOptions({ pattern }: { pattern: Pattern }) {
  const navigation = useNavigation();
  const schedule = scheduleRecord.useValue();
  const wheel = wheelsRecord.useValue().find(({ id }) => id === pattern.id);

  if (pattern.type === 'aws549') return <FiveFourNineField days={schedule.fiveFourNine} />;
  if (pattern.type === 'aws410') {
    return (
      <SelectField
        variant="card"
        label="Regular day off (RDO)"
        options={WEEKDAY_OPTIONS}
        value={schedule.fourTenWeekdayOff}
        onChange={(fourTenWeekdayOff) => changePattern({ fourTenWeekdayOff })}
      />
    );
  }
  if (!wheel) return null;
  return (
    <Row gap={spacing.sm} align="stretch">
      <SelectButton
        variant="card"
        label="My wheels"
        valueText={wheel.name}
        onPress={() => navigation.navigate('Wheels')}
        style={{ flex: 1 }}
      />
      <Button
        variant="secondary"
        label="Compare"
        accessibilityLabel="Compare wheels"
        onPress={() => navigation.navigate('WheelComparison')}
      />
    </Row>
  );
}
