import { useMemo } from 'react';

import { getYear } from '@/domain/dates/civil-date';
import { getNextPayday, getPaydayForWorkDate } from '@/domain/dates/pay-dates';
import { calculatePayYear } from '@/domain/paycheck/pay-year';
import { getRepresentativePayday } from '@/domain/paycheck/paycheck-sequence';
import { getJobKey } from '@/domain/profile/edit-job';
import { applyJob, type Job } from '@/domain/profile/profile';
import { getPayTable } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { usePayInputs } from '@/store/profile';

import { useTrialStore } from '../trial-store';

export type Calculation = ReturnType<typeof useCalculation>;

/** The paycheck and the year of paychecks for the Calculator's trial. */
export function useCalculation() {
  const today = useToday();
  const inputs = usePayInputs();
  const trial = useTrialStore();
  const { position, taxLocation } = inputs.profile;
  const job: Job = useMemo(() => trial.job ?? { position, taxLocation }, [trial.job, position, taxLocation]);

  return useMemo(() => {
    const { tables, profile } = inputs;
    const isProfileJob = !trial.job || getJobKey(trial.job) === getJobKey(profile);
    const nextPayYear = getYear(getNextPayday(today, profile.payrollProvider).payDate);
    const { payDate, period } = trial.periodStartDate
      ? getPaydayForWorkDate(trial.periodStartDate, profile.payrollProvider)
      : getRepresentativePayday(profile, trial.year ?? nextPayYear, today);

    const trialInputs = isProfileJob ? inputs : { ...inputs, profile: applyJob(profile, job) };
    const payYear = calculatePayYear(trialInputs, getYear(payDate), { payDate, hours: trial.extraHours });
    const paycheck = payYear.paychecks.find((candidate) => candidate.payday.payDate === payDate);
    if (!paycheck) throw new Error(`The pay year ${payYear.year} has no paycheck with payDate ${payDate}`);

    const tableYears = [tables.year, ...tables.federalRules.map((rules) => rules.year)];
    return {
      job,
      isProfileJob,
      payTable: getPayTable(tables, period.startDate),
      paycheck,
      payYear,
      selectableYears: [...new Set([...tableYears, nextPayYear, payYear.year])].sort(),
    };
  }, [inputs, today, trial, job]);
}
