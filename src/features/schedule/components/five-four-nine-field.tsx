import { useState } from 'react';

import { WeekdayHeader } from '@/components/calendar/month-grid';
import { formatDateRange } from '@/components/calendar/schedule-text';
import { TileGrid, type GridTile } from '@/components/calendar/tile-grid';
import { formatMonthDay, WEEKDAY_NAMES } from '@/components/format';
import { Button, Column, SegmentedControl, SelectButton, Sheet } from '@/components/ui';
import { addDays, DAYS_PER_WEEK, getDayOfMonth, type CivilDate } from '@/domain/dates/civil-date';
import { DAYS_PER_PAY_PERIOD, getPayPeriod } from '@/domain/dates/pay-periods';
import { moveFiveFourNineDay, WEEKDAY_OFFSETS, type FiveFourNineDays } from '@/domain/schedule/schedule';
import { useToday } from '@/store/clock';
import { changePattern } from '@/store/schedule/schedule';
import { spacing } from '@/theme';

const MOVED_DAY_OPTIONS: readonly { value: keyof FiveFourNineDays; label: string }[] = [
  { value: 'dayOffOffset', label: 'Set day off' },
  { value: 'shortDayOffset', label: 'Set 8-hour day' },
];

/** "2nd Friday" */
function formatOffset(offset: number): string {
  return `${offset < DAYS_PER_WEEK ? '1st' : '2nd'} ${WEEKDAY_NAMES[offset % DAYS_PER_WEEK]}`;
}

function createTile(days: FiveFourNineDays, offset: number, date: CivilDate): GridTile | null {
  if (!WEEKDAY_OFFSETS.includes(offset)) return null;
  const caption = String(getDayOfMonth(date));
  const name = `${formatOffset(offset)}, ${formatMonthDay(date)}`;
  if (offset === days.dayOffOffset)
    return { caption, label: 'RDO', tone: 'accent', accessibilityLabel: `${name}, day off` };
  if (offset === days.shortDayOffset)
    return { caption, label: '8h', tone: 'violet', accessibilityLabel: `${name}, 8 hours` };
  return { caption, label: '9h', tone: 'neutral', accessibilityLabel: `${name}, 9 hours` };
}

function TwoWeekPicker({ days, periodStartDate }: { days: FiveFourNineDays; periodStartDate: CivilDate }) {
  const [movedDay, setMovedDay] = useState<keyof FiveFourNineDays>('dayOffOffset');
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Day to set"
        options={MOVED_DAY_OPTIONS}
        value={movedDay}
        onChange={setMovedDay}
      />
      <Column gap={spacing.xs}>
        <WeekdayHeader />
        <TileGrid
          tiles={Array.from({ length: DAYS_PER_PAY_PERIOD }, (_, offset) =>
            createTile(days, offset, addDays(periodStartDate, offset)),
          )}
          onPress={(offset) => changePattern({ fiveFourNine: moveFiveFourNineDay(days, movedDay, offset) })}
        />
      </Column>
    </>
  );
}

export function FiveFourNineField({ days }: { days: FiveFourNineDays }) {
  const [isOpen, setIsOpen] = useState(false);
  const period = getPayPeriod(useToday());
  return (
    <>
      <SelectButton
        variant="card"
        label="Regular day off (RDO) and 8-hour day"
        valueText={`Off ${formatOffset(days.dayOffOffset)} · 8h ${formatOffset(days.shortDayOffset)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your 5/4/9"
        subtitle={`Tap a day in this pay period, ${formatDateRange(period.startDate, period.endDate)}. It repeats every two weeks.`}
      >
        <TwoWeekPicker days={days} periodStartDate={period.startDate} />
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
