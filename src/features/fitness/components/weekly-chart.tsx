import { useMemo, useState } from 'react';

import { formatDateRange } from '@/components/calendar/schedule-text';
import { ColumnChart } from '@/components/charts';
import { Card, CardHeader, Text } from '@/components/ui';
import { getDayOfMonth, getMonth } from '@/domain/dates/civil-date';
import { listRecentWeeks, type FitnessEntry } from '@/domain/fitness/fitness';
import { useToday } from '@/store/clock';

import { formatMinutes } from '../format-minutes';

const WEEK_COUNT = 12;

export function WeeklyChart({
  entries,
  allowanceMinutes,
}: {
  entries: readonly FitnessEntry[];
  allowanceMinutes: number;
}) {
  const today = useToday();
  const weeks = useMemo(() => listRecentWeeks(entries, today, WEEK_COUNT), [entries, today]);
  const [selectedIndex, setSelectedIndex] = useState(WEEK_COUNT - 1);
  const week = weeks[selectedIndex];
  const selectionText = week
    ? `${formatDateRange(week.startDate, week.endDate)}: ${formatMinutes(week.totalMinutes)}`
    : '';
  return (
    <Card>
      <CardHeader title={`Last ${WEEK_COUNT} weeks`} />
      <Text variant="caption" color="textMuted">{`${selectionText} · dashed line: your allowance`}</Text>
      <ColumnChart
        columns={weeks.map(({ startDate, totalMinutes }) => ({
          label: `${getMonth(startDate)}/${getDayOfMonth(startDate)}`,
          values: [Math.min(totalMinutes, allowanceMinutes), Math.max(0, totalMinutes - allowanceMinutes)],
        }))}
        tones={['success', 'warning']}
        reference={{ value: allowanceMinutes, tone: 'neutral' }}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        selectionText={selectionText}
        accessibilityLabel={`Fitness minutes in each of the last ${WEEK_COUNT} weeks`}
        formatValue={(minutes) => `${minutes}m`}
      />
    </Card>
  );
}
