import { roundCents, type Cents } from '../money/cents';
import type { Position } from '../pay/position';
import {
  calculateRateForBase,
  calculateSalary,
  listGradeRates,
  resolvePayScale,
  scaleSalaryOverride,
  type PayScale,
} from '../pay/salary';
import { MAXIMUM_STEP, type PayTable } from '../tables/pay-table-schema';

const PROMOTION_STEP_COUNT = 2;

export interface Promotion {
  from: Position;
  to: Position;
  /** The old grade's rate two steps higher, which the new rate must reach. */
  targetRate: Cents;
  newRate: Cents;
  method:
    | 'standard'
    /** The step was chosen on the tables that applied before the promotion. */
    | 'alternate'
    /** The target is at the pay cap, so base rates chose the step. */
    | 'capped'
    /** No step reaches the target. */
    | 'top_step'
    /** The old rate exceeds step 10 and is kept. */
    | 'retained';
}

/** The rate two steps above `step` in a grade's ten `rates`. Above step 10 the last increment repeats. */
export function getTwoStepRate(rates: readonly Cents[], step: number): Cents {
  const getRate = (rateStep: number) => rates[rateStep - 1] ?? 0;
  const stepsAboveRange = Math.max(0, step + PROMOTION_STEP_COUNT - MAXIMUM_STEP);
  const lastIncrement = getRate(MAXIMUM_STEP) - getRate(MAXIMUM_STEP - 1);
  return roundCents(getRate(step + PROMOTION_STEP_COUNT - stepsAboveRange) + stepsAboveRange * lastIncrement);
}

/** The lowest step whose rate reaches `targetRate`, or step 10. */
export function findPromotionStep(rates: readonly Cents[], targetRate: Cents): number {
  const index = rates.findIndex((rate) => rate >= targetRate);
  return index === -1 ? MAXIMUM_STEP : index + 1;
}

function listPayableRates(scale: PayScale, grade: number): Cents[] {
  return listGradeRates(scale, grade).map((rate) => rate.payableRate);
}

function listBaseRates(scale: PayScale, grade: number): Cents[] {
  return listGradeRates(scale, grade).map((rate) => rate.baseRate);
}

/** The two-step promotion rule, for a promotion in the same series and location (5 U.S.C. 5334(b); 5 CFR 531.214). */
export function calculatePromotion(payTable: PayTable, from: Position, newGrade: number): Promotion {
  const scale = resolvePayScale(payTable, from);
  const { annualRate: oldRate, tableRate } = calculateSalary(payTable, from);
  const targetBaseRate = getTwoStepRate(listBaseRates(scale, from.grade), from.step);
  const targetRate =
    from.salaryOverride === undefined
      ? calculateRateForBase(scale, from.grade, targetBaseRate).payableRate
      : scaleSalaryOverride(payTable, from.salaryOverride, targetBaseRate / tableRate.baseRate);

  const newRates = listPayableRates(scale, newGrade);
  let step = findPromotionStep(newRates, targetRate);
  let method: Promotion['method'] = 'standard';

  const earlierTables = scale.specialRateTables.filter((table) =>
    table.grades.some((row) => row.grade === from.grade),
  );
  const alternateStep = findPromotionStep(
    listPayableRates({ ...scale, specialRateTables: earlierTables }, newGrade),
    targetRate,
  );
  if (alternateStep > step) {
    step = alternateStep;
    method = 'alternate';
  }

  const baseRateStep = findPromotionStep(listBaseRates(scale, newGrade), targetBaseRate);
  if (targetRate >= tableRate.cap && baseRateStep > step) {
    step = baseRateStep;
    method = 'capped';
  }

  const to: Position = { ...from, grade: newGrade, step, salaryOverride: undefined };
  const newRate = calculateSalary(payTable, to).annualRate;
  if (newRate < oldRate) {
    return { from, to: { ...to, salaryOverride: oldRate }, targetRate, newRate: oldRate, method: 'retained' };
  }
  return { from, to, targetRate, newRate, method: newRate < targetRate ? 'top_step' : method };
}
