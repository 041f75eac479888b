import { formatHours, formatShortHours } from '@/components/calendar/schedule-text';
import { formatDate } from '@/components/format';
import { Badge, Button, Card, CardHeader, ProgressBar, Text } from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import type { UseOrLose } from '@/domain/leave/ledger';
import { useToday } from '@/store/clock';

function describeUseOrLose(
  { hours, yearEndHours, ceilingHours, leaveYear }: UseOrLose,
  today: CivilDate,
): string {
  if (hours === 0) {
    return `You’ll end the leave year on ${formatDate(leaveYear.endDate)} with ${formatHours(yearEndHours)}, within your ${ceilingHours}-hour ceiling.`;
  }
  const deadline = formatDate(leaveYear.schedulingDeadline);
  const deadlineText =
    today <= leaveYear.schedulingDeadline
      ? `Schedule it in writing by ${deadline}, so it can be restored if work or illness cancels it.`
      : `The ${deadline} scheduling deadline has passed, so newly scheduled leave can’t be restored if it’s canceled.`;
  return `Take ${formatHours(hours)} more by ${formatDate(leaveYear.endDate)} to stay within your ${ceilingHours}-hour ceiling. ${deadlineText}`;
}

export function UseOrLoseCard({ useOrLose, onPlanLeave }: { useOrLose: UseOrLose; onPlanLeave: () => void }) {
  const today = useToday();
  const { hours, yearEndHours, ceilingHours } = useOrLose;
  const tone = hours > 0 ? 'warning' : 'success';
  return (
    <Card>
      <CardHeader
        title="Use or lose"
        trailing={<Badge tone={tone} label={hours > 0 ? `${formatShortHours(hours)} at risk` : 'None'} />}
      />
      <ProgressBar
        tone={tone}
        fraction={yearEndHours / ceilingHours}
        accessibilityLabel="Year-end balance against your ceiling"
      />
      <Text variant="caption" color="textMuted">
        {describeUseOrLose(useOrLose, today)}
      </Text>
      <Button variant="secondary" icon="calendar-outline" label="Plan leave" onPress={onPlanLeave} />
    </Card>
  );
}
