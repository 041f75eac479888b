import {
  Button,
  Card,
  Deferred,
  EmptyState,
  Footnote,
  Screen,
  StepperRow,
  useSheetDraft,
} from '@/components/ui';
import { MAXIMUM_WEEKLY_ALLOWANCE_MINUTES, type FitnessEntry } from '@/domain/fitness/fitness';
import { useToday } from '@/store/clock';
import { createId } from '@/store/create-id';
import { fitnessRecord, setWeeklyAllowance, useFitnessWeek } from '@/store/trackers/fitness';

import { EntryHistory } from '../components/entry-history';
import { EntrySheet } from '../components/entry-sheet';
import { WeekCard } from '../components/week-card';
import { WeeklyChart } from '../components/weekly-chart';
import { formatMinutes } from '../format-minutes';

const ALLOWANCE_INCREMENT_MINUTES = 15;

export function FitnessTrackerScreen() {
  const today = useToday();
  const { entries } = fitnessRecord.useValue();
  const { totalMinutes, allowanceMinutes, usualDailyMinutes } = useFitnessWeek();
  const entrySheet = useSheetDraft<FitnessEntry>();
  const hasEntries = entries.length > 0;

  function openNewEntry() {
    const { activity, minutes } = entries.at(-1) ?? { activity: '', minutes: usualDailyMinutes };
    entrySheet.open('new', { id: createId(), date: today, activity, minutes });
  }

  return (
    <Screen
      title="Fitness"
      summary={{
        label: 'This week',
        value: `${formatMinutes(totalMinutes)} of ${formatMinutes(allowanceMinutes)}`,
      }}
      footer={hasEntries && <Button icon="add" label="Log a workout" onPress={openNewEntry} />}
    >
      {hasEntries ? (
        <>
          <WeekCard />
          <WeeklyChart entries={entries} allowanceMinutes={allowanceMinutes} />
        </>
      ) : (
        <EmptyState
          icon="fitness-outline"
          tone="violet"
          title="No workouts yet"
          message="Log the duty time you spend on fitness, and see what’s left each week."
          action={{ label: 'Log a workout', onPress: openNewEntry }}
        />
      )}
      <Card>
        <StepperRow
          label="Weekly allowance"
          value={allowanceMinutes}
          minimum={ALLOWANCE_INCREMENT_MINUTES}
          maximum={MAXIMUM_WEEKLY_ALLOWANCE_MINUTES}
          increment={ALLOWANCE_INCREMENT_MINUTES}
          formatValue={formatMinutes}
          onChange={setWeeklyAllowance}
        />
      </Card>
      <Footnote>
        {`Each agency sets its own program, often at most ${formatMinutes(usualDailyMinutes)} a day. Weeks run Sunday to Saturday, and unused time doesn’t carry over.`}
      </Footnote>
      <Deferred>
        <EntryHistory
          entries={entries}
          allowanceMinutes={allowanceMinutes}
          onEdit={(entry) => entrySheet.open(entry.id, entry)}
        />
      </Deferred>
      <EntrySheet sheet={entrySheet} />
    </Screen>
  );
}
