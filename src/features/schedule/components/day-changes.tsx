import { formatHours, formatShiftName, SHIFT_TONES } from '@/components/calendar/schedule-text';
import { formatWeekdayDate } from '@/components/format';
import { Chip, ChipGroup, SectionHeader, SelectField } from '@/components/ui';
import { listInLieuChoices, type CalendarDay } from '@/domain/schedule/calendar-days';
import { OFF_CODE, type Shift } from '@/domain/schedule/wheel';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { setInLieuDate, swapShift } from '@/store/schedule/schedule';

/** Swaps the day's shift, and moves an in-lieu-of holiday. */
export function DayChanges({ day, calendar }: { day: CalendarDay; calendar: WorkCalendar }) {
  const { pattern } = calendar;
  const { holiday } = day;
  const isWheel = pattern.type === 'wheel';

  function selectShift(shift: Shift | null) {
    swapShift(pattern.id, day.date, shift === day.patternShift ? null : (shift?.code ?? OFF_CODE));
  }

  return (
    <>
      <SectionHeader title={isWheel ? 'Swap this day’s shift' : 'Change this day’s hours'} />
      <ChipGroup accessibilityLabel="This day only">
        {pattern.shifts.map((shift) => (
          <Chip
            key={shift.code}
            label={isWheel ? shift.name : `${shift.hours}h`}
            accessibilityLabel={isWheel ? formatShiftName(shift) : formatHours(shift.hours)}
            tone={isWheel && shift === day.shift ? SHIFT_TONES[shift.color] : undefined}
            isSelected={shift === day.shift}
            onPress={() => selectShift(shift)}
          />
        ))}
        <Chip label="Off" isSelected={day.shift === null} onPress={() => selectShift(null)} />
      </ChipGroup>
      {holiday?.observedDate && holiday.role !== 'observed' && (
        <SelectField
          label="In-lieu-of day"
          description="Change it if your agency or union agreement names a different workday."
          options={listInLieuChoices(calendar, holiday).map((date) => ({
            value: date,
            label: formatWeekdayDate(date),
          }))}
          value={holiday.observedDate}
          placeholder={formatWeekdayDate(holiday.observedDate)}
          onChange={(date) => setInLieuDate(holiday.date, date)}
        />
      )}
    </>
  );
}
