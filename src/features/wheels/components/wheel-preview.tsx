import { useDeferredValue, useMemo, useState } from 'react';

import { MonthCalendar } from '@/components/calendar/month-calendar';
import { formatNumber } from '@/components/format';
import { Badge, SectionHeader } from '@/components/ui';
import { getMonthStart } from '@/domain/schedule/calendar-days';
import { getHoursPerPayPeriod } from '@/domain/schedule/pattern';
import type { Wheel } from '@/domain/schedule/wheel';
import { createWheelCalendar } from '@/domain/schedule/work-calendar';
import { useToday } from '@/store/clock';
import { useProfile } from '@/store/profile';

export function WheelPreview({ wheel }: { wheel: Wheel }) {
  const today = useToday();
  const provider = useProfile().payrollProvider;
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  // Deferred, so that typing and painting respond before the month renders again.
  const previewedWheel = useDeferredValue(wheel);
  const calendar = useMemo(() => createWheelCalendar(previewedWheel), [previewedWheel]);
  return (
    <>
      <SectionHeader
        title="Preview"
        trailing={
          <Badge label={`${formatNumber(getHoursPerPayPeriod(calendar.pattern), 1)} hours a pay period`} />
        }
      />
      <MonthCalendar
        calendar={calendar}
        provider={provider}
        today={today}
        monthStart={monthStart}
        onChangeMonth={setMonthStart}
      />
    </>
  );
}
