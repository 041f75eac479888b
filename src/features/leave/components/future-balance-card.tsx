import { useState } from 'react';

import { formatShortHours } from '@/components/calendar/schedule-text';
import { Card, DateField, StatRow } from '@/components/ui';
import { addMonths, addYears } from '@/domain/dates/civil-date';
import { useToday } from '@/store/clock';
import { useLeaveBalances } from '@/store/trackers/leave';

const DEFAULT_MONTHS_AHEAD = 6;
const MAXIMUM_YEARS_AHEAD = 50;

function formatBalance(hours: number | null): string {
  return hours === null ? 'Not entered' : formatShortHours(hours);
}

export function FutureBalanceCard() {
  const today = useToday();
  const [date, setDate] = useState(addMonths(today, DEFAULT_MONTHS_AHEAD));
  const { annualHours, sickHours } = useLeaveBalances(date);
  return (
    <Card>
      <DateField
        label="What will I have on"
        isRequired
        value={date}
        minimumDate={today}
        maximumDate={addYears(today, MAXIMUM_YEARS_AHEAD)}
        onChange={(value) => setDate(value ?? today)}
      />
      <StatRow
        stats={[
          { label: 'Annual leave', value: formatBalance(annualHours) },
          { label: 'Sick leave', value: formatBalance(sickHours) },
        ]}
      />
    </Card>
  );
}
