import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { formatCount } from '@/components/format';
import {
  Button,
  Card,
  DateField,
  ListGroup,
  Notice,
  NumberField,
  Screen,
  SectionHeader,
  showToast,
  StepperRow,
  SwitchRow,
  TextField,
  UnsavedChangesGuard,
  useFieldErrors,
} from '@/components/ui';
import { countDaysBetween } from '@/domain/dates/civil-date';
import { MAXIMUM_CYCLE_LENGTH, MAXIMUM_NAME_LENGTH, offsetWheel, wheelSchema } from '@/domain/schedule/wheel';
import { playSuccessHaptic } from '@/services/haptics';
import { wheelsRecord } from '@/store/schedule/schedule';
import { saveWheel, selectWheel, useWheelIdInUse } from '@/store/schedule/wheels';

import { CyclePainter } from '../components/cycle-painter';
import { CycleSources } from '../components/cycle-sources';
import { ShiftList } from '../components/shift-list';
import { WheelPreview } from '../components/wheel-preview';
import { useWheelDraft } from '../hooks/use-wheel-draft';
import { getFieldError, WHEEL_ERRORS, WHEEL_LIMIT_MESSAGE } from '../wheel-errors';

function validateCycleLength(dayCount: number): string | undefined {
  if (dayCount < 1) return 'A cycle needs at least 1 day.';
  return dayCount > MAXIMUM_CYCLE_LENGTH ? WHEEL_ERRORS.cycle_too_long : undefined;
}

function describeOffset(offsetDays: number): string {
  if (offsetDays === 0) return 'Days this crew starts after the original';
  return `Starts ${formatCount(Math.abs(offsetDays), 'day')} ${offsetDays > 0 ? 'after' : 'before'} the original`;
}

export function WheelEditorScreen() {
  const { params = {} } = useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'WheelEditor'>>>();
  const { draft, wheel, initialWheel, isChanged, updateDraft } = useWheelDraft(params);
  const { hasErrors, trackField } = useFieldErrors();
  const isInUse = useWheelIdInUse() === wheel.id;
  const [showsOnCalendar, setShowsOnCalendar] = useState(
    () => isInUse || wheelsRecord.getValue().length === 0,
  );
  const [status, setStatus] = useState<'editing' | 'submitted' | 'saved'>('editing');

  const { data: validWheel, error } = wheelSchema.safeParse(wheel);
  const visibleError = status === 'submitted' ? error : undefined;
  const nameError = getFieldError(visibleError, 'name');
  const cycleError = getFieldError(visibleError, 'cycle');
  const hasVisibleErrors = status === 'submitted' && (hasErrors || !validWheel);

  const offsetDays = countDaysBetween(initialWheel.startDate, draft.startDate);

  function submitWheel() {
    if (!validWheel || hasErrors) return setStatus('submitted');
    if (!saveWheel(validWheel)) return showToast(WHEEL_LIMIT_MESSAGE);
    if (showsOnCalendar) selectWheel(validWheel.id);
    playSuccessHaptic();
    showToast(showsOnCalendar ? `${validWheel.name} is on your calendar` : `${validWheel.name} saved`);
    setStatus('saved');
  }

  const footer = (
    <>
      {hasVisibleErrors && (
        <Notice
          tone="danger"
          title="Not saved yet"
          message={nameError ?? cycleError ?? 'Correct the date or the number of days above.'}
        />
      )}
      <Button label="Save wheel" onPress={submitWheel} />
    </>
  );

  return (
    <Screen title={params.wheelId ? 'Edit wheel' : 'New wheel'} footer={footer}>
      <Card>
        <TextField
          label="Wheel name"
          value={draft.name}
          maxLength={MAXIMUM_NAME_LENGTH}
          selectTextOnFocus
          error={nameError}
          onChangeText={(name) => updateDraft({ name })}
        />
        <DateField
          label="Day 1 of the cycle"
          isRequired
          value={draft.startDate}
          onChange={(startDate) => startDate && updateDraft({ startDate })}
          onErrorChange={trackField('startDate')}
        />
        {params.copiedWheelId && (
          <StepperRow
            label="Offset"
            subtitle={describeOffset(offsetDays)}
            value={offsetDays}
            minimum={-draft.cycleLength}
            maximum={draft.cycleLength}
            onChange={(dayCount) => updateDraft({ startDate: offsetWheel(initialWheel, dayCount).startDate })}
          />
        )}
      </Card>

      <SectionHeader title="Cycle" />
      <Card>
        <CycleSources draft={draft} onChange={updateDraft} />
        <NumberField
          label="Days before it repeats"
          isInteger
          value={draft.cycleLength}
          maximum={Infinity}
          validate={validateCycleLength}
          onChange={(cycleLength) => updateDraft({ cycleLength })}
          onErrorChange={trackField('cycleLength')}
        />
        <CyclePainter wheel={wheel} onChange={(cycle) => updateDraft({ cycle })} />
      </Card>

      <WheelPreview wheel={wheel} />

      <SectionHeader title="Shift times" />
      <ShiftList shifts={draft.shifts} cycle={draft.cycle} onChange={updateDraft} />

      <ListGroup>
        <SwitchRow
          title="This crew works holidays"
          subtitle="A holiday shift then counts for holiday premium pay"
          isOn={draft.worksHolidays}
          onChange={(worksHolidays) => updateDraft({ worksHolidays })}
        />
        {!isInUse && (
          <SwitchRow
            title="Show on my calendar"
            subtitle="Replaces your current schedule"
            isOn={showsOnCalendar}
            onChange={setShowsOnCalendar}
          />
        )}
      </ListGroup>
      <UnsavedChangesGuard hasUnsavedChanges={isChanged} isSaved={status === 'saved'} />
    </Screen>
  );
}
