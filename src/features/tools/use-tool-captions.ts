import { useMemo } from 'react';

import {
  formatCompactDollars,
  formatCount,
  formatDollars,
  formatDollarsChange,
  formatMonthYear,
  formatNumber,
  formatPercent,
} from '@/components/format';
import { calculateRegularPaycheck } from '@/domain/comparison/steady-pay';
import { countFullYearsBetween, getYear } from '@/domain/dates/civil-date';
import { subtractCents } from '@/domain/money/cents';
import type { PayInputs } from '@/domain/paycheck/paycheck';
import { estimateEarlyRetirement } from '@/domain/retirement/early-retirement';
import { estimateAnnuity, type RetirementOutlook } from '@/domain/retirement/outlook';
import { projectTspBalance } from '@/domain/retirement/tsp-projection';
import { MINUTES_PER_HOUR } from '@/domain/schedule/wheel';
import { useToday } from '@/store/clock';
import { useComparedJob, usePrivateSectorComparison, useRaise } from '@/store/planning/comparisons';
import { useLeaveCashOut, useRetirementOutlook } from '@/store/planning/retirement';
import { useLatestDifferingLineCount } from '@/store/statements/comparison';
import { useFitnessWeek } from '@/store/trackers/fitness';
import { useLeaveBalances, useUseOrLose } from '@/store/trackers/leave';

const SETUP_CAPTIONS = {
  dashboard: 'See when you can retire',
  tsp: 'Your future balance',
  annuity: 'Your FERS pension',
  earlyRetirement: 'VERA and VSIP',
};

function useNetChangeText(first: PayInputs, second: PayInputs): string {
  const today = useToday();
  const getNet = (inputs: PayInputs) => calculateRegularPaycheck(inputs, today).net;
  return formatDollarsChange(subtractCents(getNet(second), getNet(first)));
}

export function usePayCaptions() {
  const { raisePercent, inputs, raisedInputs } = useRaise();
  const firstJob = useComparedJob('firstJob');
  const secondJob = useComparedJob('secondJob');
  return {
    raise: `${useNetChangeText(inputs, raisedInputs)} a check at ${formatPercent(raisePercent)}`,
    positions: `${useNetChangeText(firstJob.inputs, secondJob.inputs)} as a GS-${secondJob.inputs.profile.position.grade}`,
    privateSector: `${formatCompactDollars(usePrivateSectorComparison().comparison.breakEven.total)} to match`,
  };
}

export function useStatementCaption(): string {
  const lineCount = useLatestDifferingLineCount();
  if (lineCount === null) return 'Typed or from a PDF';
  return lineCount === 0 ? 'All lines match' : formatCount(lineCount, 'line differs', 'lines differ');
}

function getRetirementCaptions(outlook: RetirementOutlook): typeof SETUP_CAPTIONS {
  const { fullEligibility, retirementDate, facts, settings } = outlook;
  const { today } = outlook.career;
  const annuity = estimateAnnuity(outlook, retirementDate);
  const tspBalance = projectTspBalance(outlook, retirementDate, settings.showsTodaysDollars);
  const { earlyEligibility, incentive } = estimateEarlyRetirement(outlook);

  let earlyRetirement =
    incentive.amount > 0 ? `${formatDollars(incentive.amount)} VSIP` : SETUP_CAPTIONS.earlyRetirement;
  if (earlyEligibility && fullEligibility.date > today) {
    earlyRetirement =
      earlyEligibility.date <= today ? 'Eligible for VERA' : `VERA from ${getYear(earlyEligibility.date)}`;
  }
  return {
    dashboard:
      fullEligibility.date <= today ? 'Eligible now' : `Eligible in ${formatMonthYear(fullEligibility.date)}`,
    tsp:
      tspBalance > 0
        ? `${formatCompactDollars(tspBalance)} at ${countFullYearsBetween(facts.birthDate, retirementDate)}`
        : SETUP_CAPTIONS.tsp,
    annuity: annuity ? `${formatDollars(annuity.monthlyAmount)} a month` : 'Not vested by then',
    earlyRetirement,
  };
}

export function useRetirementCaptions() {
  const outlook = useRetirementOutlook();
  const today = useToday();
  const { grossAmount, separationDate } = useLeaveCashOut();
  const cashOutTime = separationDate === today ? 'today' : `in ${getYear(separationDate)}`;
  return {
    ...useMemo(() => (outlook ? getRetirementCaptions(outlook) : SETUP_CAPTIONS), [outlook]),
    cashOut: grossAmount > 0 ? `${formatDollars(grossAmount)} ${cashOutTime}` : 'Your leave’s value',
  };
}

export function useTrackerCaptions() {
  const { annualHours } = useLeaveBalances();
  const useOrLoseHours = useUseOrLose()?.hours ?? 0;
  const { totalMinutes, allowanceMinutes } = useFitnessWeek();
  const formatHours = (minutes: number) => formatNumber(minutes / MINUTES_PER_HOUR, 1);
  const balanceCaption =
    annualHours === null ? 'Add your balances' : `${formatCount(annualHours, 'hour')} annual`;
  return {
    leave: useOrLoseHours > 0 ? `${formatNumber(useOrLoseHours)} h use-or-lose` : balanceCaption,
    fitness: `${formatHours(totalMinutes)} of ${formatHours(allowanceMinutes)} h this week`,
  };
}
