import { getElectedAmounts } from '../benefits/tsp';
import { getYear, type CivilDate } from '../dates/civil-date';
import { getNextPayday, listPaydays, type Payday } from '../dates/pay-dates';
import { roundCents, type Cents } from '../money/cents';
import { NO_EXTRA_HOURS, type ExtraHours } from '../pay/extra-hours';
import type { TspElection } from '../profile/deductions';
import type { Profile } from '../profile/profile';
import { calculatePaycheck } from './calculate-paycheck';
import { START_OF_YEAR, type Paycheck, type PayInputs } from './paycheck';

/** The extra hours of the one paycheck dated `payDate`. */
export interface DatedExtraHours {
  payDate: CivilDate;
  hours: ExtraHours;
}

/** Any pay would do: only the ratio of the two percentages matters. */
const NOMINAL_PAY = 10_000_00 as Cents;

/** Splits `amount` between traditional and Roth in the proportion of `election`. */
export function splitLikeElection(election: TspElection, amount: Cents) {
  const { traditional, roth } = getElectedAmounts(election, NOMINAL_PAY);
  const rothAmount = roundCents(roth === 0 ? 0 : (amount * roth) / (traditional + roth));
  return { traditional: (amount - rothAmount) as Cents, roth: rothAmount };
}

/** `inputs` with an election that contributes `amount` to TSP. */
function replaceTspAmount(inputs: PayInputs, amount: Cents): PayInputs {
  const { deductions } = inputs;
  const { traditional, roth } = splitLikeElection(deductions.tsp, amount);
  const tsp: TspElection = {
    ...deductions.tsp,
    mode: 'amount',
    traditionalAmount: traditional,
    rothAmount: roth,
  };
  return { ...inputs, deductions: { ...deductions, tsp } };
}

/**
 * The paychecks of `paydays`, which are the first paydays of one year, each with the totals of those before it.
 * A typed TSP year-to-date amount is spread evenly over the paychecks that it covers.
 */
export function calculatePaycheckSequence(
  inputs: PayInputs,
  paydays: readonly Payday[],
  extraHours?: DatedExtraHours,
): Paycheck[] {
  const typed = inputs.deductions.tsp.yearToDate;
  const firstUncoveredIndex = typed
    ? paydays.findIndex(
        ({ payDate }) => payDate >= typed.beforeDate && getYear(payDate) === getYear(typed.beforeDate),
      )
    : -1;

  let yearToDate = START_OF_YEAR;
  return paydays.map((payday, index) => {
    const hours = payday.payDate === extraHours?.payDate ? extraHours.hours : NO_EXTRA_HOURS;
    let paycheckInputs = inputs;
    if (typed && index <= firstUncoveredIndex) {
      const unassigned = Math.max(
        0,
        typed.amount - yearToDate.tsp.traditional - yearToDate.tsp.roth,
      ) as Cents;
      if (index < firstUncoveredIndex) {
        paycheckInputs = replaceTspAmount(inputs, roundCents(unassigned / (firstUncoveredIndex - index)));
      } else if (unassigned > 0) {
        // Contributions that these paychecks cannot explain, such as those to another employer's plan.
        yearToDate = { ...yearToDate, tsp: splitLikeElection(inputs.deductions.tsp, typed.amount) };
      }
    }
    const paycheck = calculatePaycheck(paycheckInputs, payday, hours, yearToDate);
    yearToDate = paycheck.yearToDate;
    return paycheck;
  });
}

/** The paycheck of `payday`, after the year's earlier paychecks have used up their part of each annual limit. */
export function calculatePaycheckInYear(
  inputs: PayInputs,
  payday: Payday,
  extraHours: ExtraHours = NO_EXTRA_HOURS,
): Paycheck {
  const { payDate } = payday;
  const earlierPaydays = listPaydays(getYear(payDate), inputs.profile.payrollProvider).filter(
    (candidate) => candidate.payDate < payDate,
  );
  const paycheck = calculatePaycheckSequence(inputs, [...earlierPaydays, payday], {
    payDate,
    hours: extraHours,
  }).at(-1);
  if (!paycheck) throw new Error(`No paycheck was calculated for payDate ${payDate}.`);
  return paycheck;
}

/** The payday that stands for `year`: the next one if it is in that year, otherwise the one at midyear. */
export function getRepresentativePayday(profile: Profile, year: number, today: CivilDate): Payday {
  const nextPayday = getNextPayday(today, profile.payrollProvider);
  return getYear(nextPayday.payDate) === year
    ? nextPayday
    : getNextPayday(`${year}-07-01`, profile.payrollProvider);
}
