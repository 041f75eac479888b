import memoizeOne from 'memoize-one';
import { useMemo } from 'react';

import type { DayMark } from '@/domain/schedule/day-mark';
import { isInaugurationDayCounty } from '@/domain/schedule/in-lieu-holidays';
import { DEFAULT_SCHEDULE, type Schedule } from '@/domain/schedule/schedule';
import type { Wheel } from '@/domain/schedule/wheel';
import { createWorkCalendar, type WorkCalendar } from '@/domain/schedule/work-calendar';

import { useIsPremium } from '../entitlement';
import { useProfile } from '../profile';
import { marksRecord, scheduleRecord, wheelsRecord } from './schedule';

const FREE_INPUT = { schedule: DEFAULT_SCHEDULE, wheels: [], marks: [] };

const getSavedCalendar = memoizeOne(
  (
    schedule: Schedule,
    wheels: readonly Wheel[],
    marks: readonly DayMark[],
    observesInaugurationDay: boolean,
  ) => createWorkCalendar({ schedule, wheels, marks, observesInaugurationDay }),
);

function useCalendar(includesSavedData: boolean): WorkCalendar {
  const schedule = scheduleRecord.useValue();
  const wheels = wheelsRecord.useValue();
  const marks = marksRecord.useValue();
  const observesInaugurationDay = isInaugurationDayCounty(
    useProfile().position.dutyStation?.countyFips ?? null,
  );
  return useMemo(
    () =>
      includesSavedData
        ? getSavedCalendar(schedule, wheels, marks, observesInaugurationDay)
        : createWorkCalendar({ ...FREE_INPUT, observesInaugurationDay }),
    [includesSavedData, schedule, wheels, marks, observesInaugurationDay],
  );
}

/** The calendar in effect: 5/8 without marks unless Premium is active. The saved data is untouched. */
export function useWorkCalendar(): WorkCalendar {
  return useCalendar(useIsPremium());
}

/** The saved calendar regardless of Premium, for screens that the paywall already covers. */
export function useSavedWorkCalendar(): WorkCalendar {
  return useCalendar(true);
}
