import { useMemo, useState } from 'react';

import { formatDateRange, formatShortHours } from '@/components/calendar/schedule-text';
import { ColumnChart, ValueLegend } from '@/components/charts';
import { Card, CardHeader } from '@/components/ui';
import { getDayOfMonth, getMonth } from '@/domain/dates/civil-date';
import { listRecentWeeks, type FitnessEntry } from '@/domain/fitness/fitness';
import { MINUTES_PER_HOUR } from '@/domain/schedule/wheel';
import { useToday } from '@/store/clock';

import { formatMinutes } from '../format-minutes';

const WEEK_COUNT = 12;

function toHours(minutes: number): number {
  return minutes / MINUTES_PER_HOUR;
}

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
  if (!week) return null;
  const weekText = formatDateRange(week.startDate, week.endDate);
  const totalText = formatMinutes(week.totalMinutes);
  return (
    <Card>
      <CardHeader title={`Last ${WEEK_COUNT} weeks`} />
      <ColumnChart
        columns={weeks.map(({ startDate, totalMinutes }) => ({
          label: `${getMonth(startDate)}/${getDayOfMonth(startDate)}`,
          values: [
            Math.min(totalMinutes, allowanceMinutes),
            Math.max(0, totalMinutes - allowanceMinutes),
          ].map(toHours),
        }))}
        tones={['success', 'warning']}
        reference={{ value: toHours(allowanceMinutes), tone: 'neutral' }}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        selectionText={`${weekText}: ${totalText}`}
        accessibilityLabel={`Fitness time in each of the last ${WEEK_COUNT} weeks`}
        formatValue={formatShortHours}
      />
      <ValueLegend
        items={[
          { label: weekText, valueText: totalText, tone: 'success' },
          {
            label: 'Your allowance',
            valueText: formatMinutes(allowanceMinutes),
            tone: 'neutral',
            isLine: true,
          },
        ]}
      />
    </Card>
  );
}
