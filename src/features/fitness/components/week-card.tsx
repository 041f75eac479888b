import { formatDateRange } from '@/components/calendar/schedule-text';
import { Badge, CardHeader, HeroCard, ProgressBar, StatRow, Text } from '@/components/ui';
import { useFitnessWeek } from '@/store/trackers/fitness';

import { formatMinutes } from '../format-minutes';

export function WeekCard() {
  const { startDate, endDate, totalMinutes, allowanceMinutes, entries } = useFitnessWeek();
  const isOver = totalMinutes > allowanceMinutes;
  return (
    <HeroCard>
      <CardHeader title="This week" trailing={<Badge label={formatDateRange(startDate, endDate)} />} />
      <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
        {formatMinutes(totalMinutes)}
      </Text>
      <ProgressBar
        tone={isOver ? 'warning' : 'success'}
        fraction={totalMinutes / allowanceMinutes}
        accessibilityLabel="Weekly allowance used"
      />
      <StatRow
        stats={[
          {
            label: isOver ? 'Over' : 'Left',
            value: formatMinutes(Math.abs(allowanceMinutes - totalMinutes)),
            color: isOver ? 'warning' : 'text',
          },
          { label: 'Allowance', value: formatMinutes(allowanceMinutes) },
          { label: 'Workouts', value: String(entries.length) },
        ]}
      />
    </HeroCard>
  );
}
