import { calculateAgencyContributions, calculateAmountToReachLimit } from '../benefits/tsp';
import { getYear, type CivilDate } from '../dates/civil-date';
import { roundToWholeDollars, subtractCents, sumCents, type Cents } from '../money/cents';
import type { TspElection } from '../profile/deductions';
import { getFederalRules } from '../tables/selectors';
import { calculatePaycheck } from './calculate-paycheck';
import type { PayYear } from './pay-year';
import type { Paycheck, PayInputs } from './paycheck';
import { splitLikeElection } from './paycheck-sequence';

export interface TspOutlook {
  annualLimit: Cents;
  /** By the paychecks before the next one. */
  contributedSoFar: Cents;
  projectedContributions: Cents;
  /** The first pay date that the limit reduces, if that is not the year's last. */
  earlyLimitPayDate: CivilDate | undefined;
  /** The match that the remaining paychecks forgo, by contributing too little or by reaching the limit early. */
  lostMatch: Cents;
  /** The automatic contribution and the match of the next paycheck. */
  agencyContribution: Cents;
  /** Undefined when the limit is reached already, or when the pay cannot cover the election. */
  maximumElection: { amount: Cents; election: TspElection } | undefined;
}

function findMaximumElection(
  inputs: PayInputs,
  next: Paycheck,
  remainingCount: number,
): TspOutlook['maximumElection'] {
  const { deductions } = inputs;
  const { annualLimit, yearToDateContributions } = next.tsp;
  const amount = calculateAmountToReachLimit(annualLimit, yearToDateContributions, remainingCount);
  const rothAmount = roundToWholeDollars(splitLikeElection(deductions.tsp, amount).roth);
  const election: TspElection = {
    ...deductions.tsp,
    mode: 'amount',
    traditionalAmount: subtractCents(amount, rothAmount),
    rothAmount,
    // Without this, the new election would also be assumed for the paychecks that are past.
    yearToDate: { amount: yearToDateContributions, beforeDate: next.payday.payDate },
  };
  const { shortfall } = calculatePaycheck(
    { ...inputs, deductions: { ...deductions, tsp: election } },
    next.payday,
  );
  return amount > 0 && shortfall === 0 ? { amount, election } : undefined;
}

/** How the TSP election plays out from `next`, which is one of `payYear`'s paychecks, to the end of the year. */
export function getTspOutlook(inputs: PayInputs, payYear: PayYear, next: Paycheck): TspOutlook {
  const rules = getFederalRules(inputs.tables, getYear(next.payday.payDate)).tsp;
  const remaining = payYear.paychecks.filter(({ payday }) => payday.payDate >= next.payday.payDate);
  const yearEndTsp = (remaining.at(-1) ?? next).yearToDate.tsp;
  const getLostMatch = ({ retirementBasicPay: pay, agencyTsp }: Paycheck) =>
    subtractCents(calculateAgencyContributions(rules, pay, pay).match, agencyTsp.match);
  return {
    annualLimit: next.tsp.annualLimit,
    contributedSoFar: next.tsp.yearToDateContributions,
    projectedContributions: sumCents([yearEndTsp.traditional, yearEndTsp.roth]),
    earlyLimitPayDate: remaining.slice(0, -1).find(({ tsp }) => tsp.isLimited)?.payday.payDate,
    lostMatch: sumCents(remaining.map(getLostMatch)),
    agencyContribution: sumCents([next.agencyTsp.automatic, next.agencyTsp.match]),
    maximumElection: findMaximumElection(inputs, next, remaining.length),
  };
}
