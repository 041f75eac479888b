import { findPromotionStep, getTwoStepRate } from '@/domain/career/promotion';
import { getWaitingWeeks } from '@/domain/career/step-increase';
import { toDollars, toCents } from '@/domain/money/cents';
import { positionSchema } from '@/domain/pay/position';
import { calculateRateForBase, listGradeRates, resolvePayScale } from '@/domain/pay/salary';
import { getFederalRules, getPayTableForYear } from '@/domain/tables/selectors';
import { bundledTables } from '@/store/tables/bundled-tables';

import { testPublishedCases } from './published-values';

interface PromotionTargetCase {
  year: number;
  grade: number;
  step: number;
  locality: string;
  special_rate_at_target_step?: number;
}

testPublishedCases('federal/career.json', {
  promotion: (input: { current_step: number; current_grade_rates: number[]; new_grade_rates: number[] }) => {
    const targetRate = getTwoStepRate(input.current_grade_rates.map(toCents), input.current_step);
    const newStep = findPromotionStep(input.new_grade_rates.map(toCents), targetRate);
    return {
      target_rate: toDollars(targetRate),
      new_step: newStep,
      new_rate: input.new_grade_rates[newStep - 1],
    };
  },

  promotion_target: ({ year, grade, step, locality, special_rate_at_target_step }: PromotionTargetCase) => {
    const payTable = getPayTableForYear(bundledTables, year);
    const scale = resolvePayScale(payTable, positionSchema.parse({ grade, step, localityCode: locality }));
    const targetBaseRate = getTwoStepRate(
      listGradeRates(scale, grade).map((rate) => rate.baseRate),
      step,
    );
    // The case states one special rate; a table that pays it at every step supplies it to the product code.
    const rates = Array<number>(10).fill(special_rate_at_target_step ?? 0);
    const specialRateTables = payTable.specialRates
      .slice(0, 1)
      .map((table) => ({ ...table, grades: [{ grade, lastStep: 10, rates }] }));
    const target = calculateRateForBase({ ...scale, specialRateTables }, grade, targetBaseRate);
    return {
      target_base_rate: toDollars(targetBaseRate),
      target_locality_rate: toDollars(target.localityRate),
      target_rate: toDollars(target.payableRate),
    };
  },

  waiting_period: (input: { current_step: number }) => ({
    waiting_weeks:
      getWaitingWeeks(getFederalRules(bundledTables, bundledTables.year), input.current_step) ?? null,
  }),
});
