import { StyleSheet, View } from 'react-native';

import { formatShiftTimes, formatShortHours, SHIFT_TONES } from '@/components/calendar/schedule-text';
import { ListGroup, ListRow, Sheet, showToast, Text, useSheetDraft } from '@/components/ui';
import {
  MAXIMUM_SHIFT_COUNT,
  MINUTES_PER_HOUR,
  removeShift,
  upsertShift,
  type Shift,
  type Wheel,
} from '@/domain/schedule/wheel';
import { radii, useTheme } from '@/theme';

import { ShiftForm, type ShiftDraft } from './shift-form';

const NEW_SHIFT: ShiftDraft = {
  previousCode: null,
  code: '',
  name: '',
  color: 'green',
  startMinute: 9 * MINUTES_PER_HOUR,
  hours: 8,
};

function ShiftCodeTile({ shift }: { shift: Shift }) {
  const { colors } = useTheme();
  const tone = SHIFT_TONES[shift.color];
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="caption" weight="bold" color={tone} maxFontSizeMultiplier={1.1}>
        {shift.code}
      </Text>
    </View>
  );
}

type ShiftsAndCycle = Pick<Wheel, 'shifts' | 'cycle'>;

export function ShiftList({
  shifts,
  cycle,
  onChange,
}: ShiftsAndCycle & { onChange: (changes: ShiftsAndCycle) => void }) {
  const sheet = useSheetDraft<ShiftDraft>();
  const { draft } = sheet;

  function saveShift(shift: Shift) {
    onChange(upsertShift({ shifts, cycle }, shift, draft?.previousCode ?? null));
    sheet.finish();
  }

  function deleteShift(code: string) {
    onChange(removeShift({ shifts, cycle }, code));
    sheet.finish();
    showToast('Shift deleted. Its days are now off.', {
      label: 'Undo',
      onPress: () => onChange({ shifts, cycle }),
    });
  }

  return (
    <>
      <ListGroup>
        {shifts.map((shift) => (
          <ListRow
            key={shift.code}
            leading={<ShiftCodeTile shift={shift} />}
            title={shift.name}
            subtitle={formatShiftTimes(shift)}
            value={formatShortHours(shift.hours)}
            onPress={() => sheet.open(shift.code, { ...shift, previousCode: shift.code })}
          />
        ))}
        {shifts.length < MAXIMUM_SHIFT_COUNT && (
          <ListRow icon="add" title="Add a shift" onPress={() => sheet.open('new', NEW_SHIFT)} />
        )}
      </ListGroup>
      <Sheet
        isOpen={draft !== undefined}
        onClose={sheet.close}
        title={draft?.previousCode ? 'Edit shift' : 'New shift'}
      >
        {draft && (
          <ShiftForm
            draft={draft}
            usedCodes={shifts.map((shift) => shift.code)}
            onChange={sheet.update}
            onSave={saveShift}
            onDelete={deleteShift}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
