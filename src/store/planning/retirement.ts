import memoizeOne from 'memoize-one';
import { useMemo } from 'react';

import { estimateLeaveCashOut } from '@/domain/retirement/leave-cash-out';
import {
  createRetirementOutlook,
  resolveSeparationDate,
  type RetirementOutlook,
} from '@/domain/retirement/outlook';
import {
  DEFAULT_RETIREMENT_SETTINGS,
  retirementSettingsSchema,
  type RetirementSettings,
} from '@/domain/retirement/retirement-settings';

import { createStoredRecord } from '../persistence/stored-record';
import { usePayInputs } from '../profile';
import { useSavedWorkCalendar } from '../schedule/work-calendar';
import { useLeaveBalances } from '../trackers/leave';
import { useCareer } from './career';

export const retirementRecord = createStoredRecord({
  name: 'retirement',
  label: 'Retirement plans',
  schema: retirementSettingsSchema,
  defaultValue: DEFAULT_RETIREMENT_SETTINGS,
});

export function updateRetirementSettings(changes: Partial<RetirementSettings>): void {
  retirementRecord.updateValue((settings) => ({ ...settings, ...changes }));
}

const getOutlook = memoizeOne(createRetirementOutlook);

/** Undefined until the profile has a possible birth date and service date. */
export function useRetirementOutlook(): RetirementOutlook | undefined {
  const inputs = usePayInputs();
  const career = useCareer();
  const settings = retirementRecord.useValue();
  const sickLeaveHours = useLeaveBalances().sickHours ?? 0;
  return useMemo(
    () => getOutlook(inputs, career, settings, sickLeaveHours),
    [inputs, career, settings, sickLeaveHours],
  );
}

/**
 * The lump sum on typed hours, or else on the leave tracker's balance for the separation date. That date defaults to a
 * retirement date chosen in another tool, and otherwise to today.
 */
export function useLeaveCashOut() {
  const inputs = usePayInputs();
  const career = useCareer();
  const { pattern } = useSavedWorkCalendar();
  const { cashOutDate, cashOutHours, retirementDate } = retirementRecord.useValue();
  const { birthDate, serviceComputationDate: serviceDate } = inputs.profile;
  const separationDate = resolveSeparationDate(
    cashOutDate ?? retirementDate,
    career.today,
    { birthDate, serviceDate },
    career.today,
  );
  const trackedHours = useLeaveBalances(separationDate).annualHours;
  const annualLeaveHours = cashOutHours ?? Math.max(0, trackedHours ?? 0);
  const cashOut = useMemo(
    () => estimateLeaveCashOut(inputs, career, { annualLeaveHours, separationDate, pattern }),
    [inputs, career, annualLeaveHours, separationDate, pattern],
  );
  return { ...cashOut, separationDate, annualLeaveHours, trackedHours };
}
