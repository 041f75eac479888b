import { MONTHS_PER_YEAR, type CivilDate } from '../dates/civil-date';
import { listPaydays } from '../dates/pay-dates';
import { roundCents, sumCents, ZERO_CENTS, type Cents } from '../money/cents';
import type { DeductionCategory, PaycheckLine } from './lines';
import { explainNetChange, type NetChange } from './net-changes';
import type { Paycheck, PayInputs } from './paycheck';
import { calculatePaycheckSequence, type DatedExtraHours } from './paycheck-sequence';

export interface LineTotal {
  /** The line of the first paycheck that has it. */
  line: PaycheckLine;
  amount: Cents;
}

export interface PayYear {
  year: number;
  /** One for each pay date in the calendar year, in order. */
  paychecks: Paycheck[];
  /** Parallel to `paychecks`. */
  changes: (NetChange | undefined)[];
  earnings: LineTotal[];
  deductions: LineTotal[];
  gross: Cents;
  totals: Record<DeductionCategory, Cents>;
  net: Cents;
  /** The automatic contribution and the match. */
  agencyTsp: Cents;
}

function sumLinesById(linesByPaycheck: PaycheckLine[][]): LineTotal[] {
  const totalsById = new Map<string, LineTotal>();
  for (const lines of linesByPaycheck) {
    for (const line of lines) {
      const total = totalsById.get(line.id);
      if (total) total.amount = (total.amount + line.amount) as Cents;
      else totalsById.set(line.id, { line, amount: line.amount });
    }
  }
  return [...totalsById.values()];
}

/** Every paycheck dated in `year`, summed in order so that each annual limit takes effect when it really does. */
export function calculatePayYear(inputs: PayInputs, year: number, extraHours?: DatedExtraHours): PayYear {
  const paychecks = calculatePaycheckSequence(
    inputs,
    listPaydays(year, inputs.profile.payrollProvider),
    extraHours,
  );
  const sumPaychecks = (getAmount: (paycheck: Paycheck) => number) =>
    sumCents(paychecks.map(getAmount) as Cents[]);
  return {
    year,
    paychecks,
    changes: paychecks.map((paycheck, index) => {
      const previous = paychecks[index - 1];
      return previous && explainNetChange(paycheck, previous);
    }),
    earnings: sumLinesById(paychecks.map((paycheck) => paycheck.earnings)),
    deductions: sumLinesById(paychecks.map((paycheck) => paycheck.deductions)),
    gross: sumPaychecks((paycheck) => paycheck.gross),
    totals: {
      tax: sumPaychecks((paycheck) => paycheck.totals.tax),
      retirement: sumPaychecks((paycheck) => paycheck.totals.retirement),
      insurance: sumPaychecks((paycheck) => paycheck.totals.insurance),
      other: sumPaychecks((paycheck) => paycheck.totals.other),
    },
    net: sumPaychecks((paycheck) => paycheck.net),
    agencyTsp: sumPaychecks(({ agencyTsp }) => agencyTsp.automatic + agencyTsp.match),
  };
}

export function getMonthlyAverage(yearlyAmount: Cents): Cents {
  return roundCents(yearlyAmount / MONTHS_PER_YEAR);
}

/** Consecutive paychecks in which a line has the same amount. */
interface LineRun {
  firstPayDate: CivilDate;
  paycheckCount: number;
  amount: Cents;
  total: Cents;
}

/** The runs of the line `lineId` through the year, without those of 0. */
export function listLineRuns({ paychecks }: PayYear, lineId: string): LineRun[] {
  const runs: LineRun[] = [];
  for (const { earnings, deductions, payday } of paychecks) {
    const amount = [...earnings, ...deductions].find(({ id }) => id === lineId)?.amount ?? ZERO_CENTS;
    const run = runs.at(-1);
    if (run?.amount === amount) {
      run.paycheckCount += 1;
      run.total = (run.total + amount) as Cents;
    } else {
      runs.push({ firstPayDate: payday.payDate, paycheckCount: 1, amount, total: amount });
    }
  }
  return runs.filter((run) => run.amount !== 0);
}

/** The paycheck of the first pay date on or after `date`, or the year's last. */
export function getPaycheckOnOrAfter({ year, paychecks }: PayYear, date: CivilDate): Paycheck {
  const paycheck = paychecks.find(({ payday }) => payday.payDate >= date) ?? paychecks.at(-1);
  if (!paycheck) throw new Error(`The pay year ${year} has no paychecks.`);
  return paycheck;
}
