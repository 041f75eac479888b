import { formatDate, formatDollarsChange, formatRelativeDay } from '@/components/format';
import { LastStepDateField } from '@/components/position/profile-date-fields';
import { ReminderSwitches } from '@/components/reminders/reminder-switches';
import {
  Card,
  Column,
  EmptyState,
  Footnote,
  HeroCard,
  Screen,
  SectionHeader,
  StatRow,
  Text,
} from '@/components/ui';
import { getUpcomingStep, type ScheduledStep } from '@/domain/career/upcoming-step';
import { REMINDER_HOUR } from '@/domain/reminders/plan-reminders';
import { useToday } from '@/store/clock';
import { updateProfile, usePayInputs } from '@/store/profile';

function StepSummary({ step }: { step: ScheduledStep }) {
  const today = useToday();
  return (
    <HeroCard>
      <Column gap={2}>
        <Text variant="caption" color="textMuted">
          Step {step.nextStep} {step.eligibleDate < today ? 'was' : 'is'} due{' '}
          {formatRelativeDay(step.eligibleDate, today)}
        </Text>
        <Text variant="title">{formatDate(step.eligibleDate)}</Text>
      </Column>
      <StatRow
        stats={[
          { label: 'Wait', value: `${step.waitingWeeks} weeks` },
          { label: 'Paid from', value: formatDate(step.effectiveDate) },
          { label: 'A year', value: formatDollarsChange(step.annualRaise), color: 'success' },
        ]}
      />
    </HeroCard>
  );
}

export function RemindersScreen() {
  const today = useToday();
  const { tables, profile } = usePayInputs();
  const step = getUpcomingStep(tables, profile, today);
  return (
    <Screen title="Step increase">
      {step.status === 'scheduled' && <StepSummary step={step} />}
      {step.status === 'maximum_step' && (
        <EmptyState
          icon="flag-outline"
          tone="success"
          title="You’re at the maximum step"
          message="There’s no step after 10. Reminders resume after a promotion."
        />
      )}
      {step.status === 'date_missing' && (
        <HeroCard>
          <Text variant="figure">When did step {profile.position.step} begin?</Text>
          <Text color="textMuted">Add the date to see when your next step is due, and get a reminder.</Text>
        </HeroCard>
      )}
      <Card>
        <LastStepDateField profile={profile} onChange={updateProfile} />
      </Card>
      <SectionHeader title="Reminders" />
      <ReminderSwitches />
      <Footnote icon="time-outline">
        Reminders arrive at {REMINDER_HOUR} a.m. A step increase needs acceptable performance, and long unpaid
        leave delays it.
      </Footnote>
    </Screen>
  );
}
