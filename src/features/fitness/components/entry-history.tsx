import { Fragment, useMemo, useState } from 'react';

import { formatDateRange } from '@/components/calendar/schedule-text';
import { formatWeekdayDate } from '@/components/format';
import { Badge, Button, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { getYear } from '@/domain/dates/civil-date';
import { listLoggedWeeks, type FitnessEntry } from '@/domain/fitness/fitness';

import { formatMinutes } from '../format-minutes';

const WEEKS_PER_PAGE = 3;

interface EntryHistoryProps {
  entries: readonly FitnessEntry[];
  allowanceMinutes: number;
  onEdit: (entry: FitnessEntry) => void;
}

export function EntryHistory({ entries, allowanceMinutes, onEdit }: EntryHistoryProps) {
  const [visibleWeekCount, setVisibleWeekCount] = useState(WEEKS_PER_PAGE);
  // One extra week tells whether there are earlier ones.
  const weeks = useMemo(() => listLoggedWeeks(entries, visibleWeekCount + 1), [entries, visibleWeekCount]);
  return (
    <>
      {weeks.slice(0, visibleWeekCount).map((week) => {
        const isOver = week.totalMinutes > allowanceMinutes;
        return (
          <Fragment key={week.startDate}>
            <SectionHeader
              title={`${formatDateRange(week.startDate, week.endDate)}, ${getYear(week.endDate)}`}
              trailing={
                <Badge
                  tone={isOver ? 'warning' : 'success'}
                  label={`${formatMinutes(week.totalMinutes)}${isOver ? ', over' : ''}`}
                />
              }
            />
            <ListGroup>
              {week.entries.map((entry) => (
                <ListRow
                  key={entry.id}
                  icon="fitness-outline"
                  tone="violet"
                  title={entry.activity}
                  subtitle={formatWeekdayDate(entry.date)}
                  value={formatMinutes(entry.minutes)}
                  onPress={() => onEdit(entry)}
                />
              ))}
            </ListGroup>
          </Fragment>
        );
      })}
      {weeks.length > visibleWeekCount && (
        <Button
          variant="link"
          label="Show earlier weeks"
          onPress={() => setVisibleWeekCount(2 * visibleWeekCount)}
        />
      )}
    </>
  );
}
