import type { Cents } from '../money/cents';
import type { DeductionLine } from './lines';

/** Voluntary deductions are cut first and mandatory ones last, after OPM's order of precedence. */
const REDUCTION_ORDER: DeductionLine['kind'][] = [
  'other',
  'tsp_roth',
  'tsp_traditional',
  'fegli_option_c',
  'fegli_option_b',
  'fegli_option_a',
  'hsa',
  'dependent_care_fsa',
  'health_care_fsa',
  'vision',
  'dental',
  'local_tax',
  'state_wage_tax',
  'state_tax',
  'fegli_basic',
  'fehb',
  'federal_tax',
  'medicare',
  'social_security',
  'fers',
];

/** Reduces `lines` in place by `shortfall` in total, so that net pay is 0 instead of negative. */
export function reduceDeductions(lines: DeductionLine[], shortfall: Cents): void {
  let remainingShortfall: number = shortfall;
  for (const kind of REDUCTION_ORDER) {
    for (const line of lines.filter((candidate) => candidate.kind === kind)) {
      const uncollected = Math.min(line.amount, remainingShortfall) as Cents;
      if (uncollected === 0) continue;
      line.uncollected = uncollected;
      line.amount = (line.amount - uncollected) as Cents;
      remainingShortfall -= uncollected;
    }
  }
}
