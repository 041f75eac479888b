import { useState } from 'react';

import {
  Button,
  Chip,
  ChipGroup,
  DateField,
  Notice,
  NumberField,
  Sheet,
  showToast,
  TextField,
  useFieldErrors,
  type SheetDraft,
} from '@/components/ui';
import {
  fitnessEntrySchema,
  getFitnessWeek,
  listActivitySuggestions,
  MAXIMUM_ACTIVITY_LENGTH,
  MAXIMUM_ENTRY_MINUTES,
  type FitnessEntry,
} from '@/domain/fitness/fitness';
import { playSuccessHaptic } from '@/services/haptics';
import { useToday } from '@/store/clock';
import {
  deleteFitnessEntry,
  fitnessRecord,
  saveFitnessEntry,
  useFitnessWeek,
} from '@/store/trackers/fitness';

import { formatMinutes } from '../format-minutes';

const DEFAULT_ACTIVITIES = ['Walk', 'Run', 'Weights', 'Bike'];
const COMMON_MINUTES = [15, 30, 45, 60];

interface EntryFormProps {
  draft: FitnessEntry;
  savedEntry: FitnessEntry | undefined;
  sheet: SheetDraft<FitnessEntry>;
}

function EntryForm({ draft, savedEntry, sheet }: EntryFormProps) {
  const today = useToday();
  const { entries } = fitnessRecord.useValue();
  const { allowanceMinutes } = useFitnessWeek();
  const { hasErrors, trackField } = useFieldErrors();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { data: entry, error } = fitnessEntrySchema.safeParse(draft);
  const isInvalid = (fieldName: string) =>
    isSubmitted && error?.issues.some(({ path }) => path[0] === fieldName);
  const otherEntries = entries.filter(({ id }) => id !== draft.id);
  const excessMinutes = getFitnessWeek([...otherEntries, draft], draft.date).totalMinutes - allowanceMinutes;

  function submitEntry() {
    setIsSubmitted(true);
    if (!entry || hasErrors) return;
    saveFitnessEntry(entry);
    sheet.finish();
    playSuccessHaptic();
  }

  function deleteEntry(deletedEntry: FitnessEntry) {
    deleteFitnessEntry(deletedEntry.id);
    sheet.finish();
    showToast(`${deletedEntry.activity} deleted`, {
      label: 'Undo',
      onPress: () => saveFitnessEntry(deletedEntry),
    });
  }

  return (
    <>
      <TextField
        label="Activity"
        value={draft.activity}
        maxLength={MAXIMUM_ACTIVITY_LENGTH}
        error={isInvalid('activity') ? 'Type an activity, or choose one below.' : undefined}
        onChangeText={(activity) => sheet.update({ activity })}
      />
      <ChipGroup accessibilityLabel="Recent activities">
        {listActivitySuggestions(entries, DEFAULT_ACTIVITIES).map((activity) => (
          <Chip
            key={activity}
            label={activity}
            isSelected={activity === draft.activity}
            onPress={() => sheet.update({ activity })}
          />
        ))}
      </ChipGroup>
      <NumberField
        label="Minutes"
        isInteger
        value={draft.minutes}
        maximum={MAXIMUM_ENTRY_MINUTES}
        error={isInvalid('minutes') ? 'Enter how many minutes it took.' : undefined}
        onChange={(minutes) => sheet.update({ minutes })}
        onErrorChange={trackField('minutes')}
      />
      <ChipGroup accessibilityLabel="Common lengths">
        {COMMON_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            isSelected={minutes === draft.minutes}
            onPress={() => sheet.update({ minutes })}
          />
        ))}
      </ChipGroup>
      <DateField
        label="Date"
        isRequired
        value={draft.date}
        maximumDate={today}
        onChange={(date = today) => sheet.update({ date })}
        onErrorChange={trackField('date')}
      />
      {excessMinutes > 0 && (
        <Notice
          tone="warning"
          message={`That week goes ${formatMinutes(excessMinutes)} over your allowance. You can still save it.`}
        />
      )}
      <Button label="Save" onPress={submitEntry} />
      {savedEntry && <Button variant="danger" label="Delete" onPress={() => deleteEntry(savedEntry)} />}
    </>
  );
}

export function EntrySheet({ sheet }: { sheet: SheetDraft<FitnessEntry> }) {
  const { draft } = sheet;
  const savedEntry = fitnessRecord.useValue().entries.find(({ id }) => id === draft?.id);
  return (
    <Sheet
      isOpen={draft !== undefined}
      onClose={sheet.close}
      title={savedEntry ? 'Edit workout' : 'New workout'}
    >
      {draft && <EntryForm draft={draft} savedEntry={savedEntry} sheet={sheet} />}
    </Sheet>
  );
}
