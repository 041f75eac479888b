import type { Cents } from '../money/cents';
import { hasExtraHours } from '../pay/extra-hours';
import type { DeductionLine } from './lines';
import { sumLines, type Paycheck } from './paycheck';

export type NetChangeReason =
  | 'promotion'
  | 'step_increase'
  | 'new_pay_table'
  | 'extra_hours'
  | 'extra_hours_end'
  | 'premium_cap'
  /** A limit is `reached` by a paycheck that it reduces, and `stops` the deduction when nothing is left. */
  | 'social_security_reached'
  | 'social_security_stops'
  | 'additional_medicare'
  | 'tsp_limit_reached'
  | 'tsp_stops'
  | 'roth_catch_up'
  /** The election takes over from the typed year-to-date amount. */
  | 'tsp_election'
  | 'account_limit'
  | 'fehb_premium'
  | 'fegli_age_band'
  | 'state_deduction_used'
  | 'local_rate'
  | 'local_wage_cap';

export interface NetChange {
  /** This paycheck's net pay minus the previous one's. */
  difference: Cents;
  reasons: NetChangeReason[];
}

function getRetirementDeduction(line: DeductionLine): Cents | undefined {
  if (line.kind !== 'state_tax') return undefined;
  return line.tax?.deductions.find((term) => term.id === 'retirement_deduction')?.amount;
}

/** Why `line` differs from `previous`, when the cause is the line's own rule and not a change in pay. */
function findLineReason(line: DeductionLine, previous: DeductionLine): NetChangeReason | undefined {
  if (line.amount === previous.amount) return undefined;
  switch (line.kind) {
    case 'social_security':
      if (line.tax.taxedWages === line.wages.amount) return undefined;
      return line.amount === 0 ? 'social_security_stops' : 'social_security_reached';
    case 'medicare':
      return line.tax.additionalTax > 0 ? 'additional_medicare' : undefined;
    case 'health_care_fsa':
    case 'dependent_care_fsa':
    case 'hsa':
      return line.amount < line.elected ? 'account_limit' : undefined;
    case 'fehb':
      return 'fehb_premium';
    case 'fegli_option_a':
    case 'fegli_option_b':
    case 'fegli_option_c':
      return previous.kind === line.kind && previous.cost.rate !== line.cost.rate
        ? 'fegli_age_band'
        : undefined;
    case 'state_tax':
      return (getRetirementDeduction(line) ?? 0) < (getRetirementDeduction(previous) ?? 0)
        ? 'state_deduction_used'
        : undefined;
    case 'local_tax':
      if (line.tax.isWageCapped) return 'local_wage_cap';
      return previous.kind === line.kind && previous.tax.rates !== line.tax.rates ? 'local_rate' : undefined;
    default:
      return undefined;
  }
}

function findTspReason(
  { tsp, retirementBasicPay }: Paycheck,
  previous: Paycheck,
): NetChangeReason | undefined {
  if (tsp.traditional === previous.tsp.traditional && tsp.roth === previous.tsp.roth) return undefined;
  if (tsp.isLimited) return tsp.traditional + tsp.roth === 0 ? 'tsp_stops' : 'tsp_limit_reached';
  if (tsp.rothCatchUp > 0) return 'roth_catch_up';
  // Spreading a typed amount leaves differences of a cent between paychecks.
  const difference = Math.abs(tsp.traditional + tsp.roth - previous.tsp.traditional - previous.tsp.roth);
  return retirementBasicPay === previous.retirementBasicPay && difference > 1 ? 'tsp_election' : undefined;
}

function listPayReasons(paycheck: Paycheck, previous: Paycheck): NetChangeReason[] {
  const reasons: NetChangeReason[] = [];
  if (paycheck.position.grade !== previous.position.grade) reasons.push('promotion');
  else if (paycheck.position.step !== previous.position.step) reasons.push('step_increase');
  if (paycheck.years.payTable !== previous.years.payTable) reasons.push('new_pay_table');
  if (hasExtraHours(paycheck.extraHours)) reasons.push('extra_hours');
  else if (hasExtraHours(previous.extraHours)) reasons.push('extra_hours_end');
  if (sumLines(paycheck.earnings, 'premium_cap') < sumLines(previous.earnings, 'premium_cap')) {
    reasons.push('premium_cap');
  }
  return reasons;
}

/** Undefined when net pay is unchanged, or differs only by rounding. */
export function explainNetChange(paycheck: Paycheck, previous: Paycheck): NetChange | undefined {
  if (paycheck.net === previous.net) return undefined;
  const previousLinesById = new Map(previous.deductions.map((line) => [line.id, line]));
  const lineReasons = paycheck.deductions.map((line) => {
    const previousLine = previousLinesById.get(line.id);
    return previousLine && findLineReason(line, previousLine);
  });
  const reasons = [
    ...listPayReasons(paycheck, previous),
    findTspReason(paycheck, previous),
    ...lineReasons,
  ].filter((reason) => reason !== undefined);
  if (reasons.length === 0) return undefined;
  return { difference: (paycheck.net - previous.net) as Cents, reasons: [...new Set(reasons)] };
}
