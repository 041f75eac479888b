import { calculateFegliBasic, calculateFegliOptionB } from '@/domain/benefits/fegli';
import {
  calculateAgencyContributions,
  calculateAmountToReachLimit,
  getTspAnnualLimit,
} from '@/domain/benefits/tsp';
import { toDollars, toCents } from '@/domain/money/cents';
import { getFederalRules } from '@/domain/tables/selectors';
import { bundledTables } from '@/store/tables/bundled-tables';

import { testPublishedCases } from './published-values';

const rules = getFederalRules(bundledTables, bundledTables.year);

testPublishedCases('federal/benefits.json', {
  // On pay of $100, dollars equal percentages.
  tsp_agency_contribution: (input: { employee_percent: number }) => {
    const contribution = toCents(input.employee_percent);
    const { automatic, match } = calculateAgencyContributions(rules.tsp, toCents(100), contribution);
    return {
      automatic_percent: toDollars(automatic),
      match_percent: toDollars(match),
      total_percent: (contribution + automatic + match) / 100,
    };
  },
  tsp_amount_to_reach_limit: (
    input: Record<'tax_year' | 'year_to_date_contributions' | 'remaining_pay_dates', number>,
  ) => {
    const getAmountAtAge = (age: number) =>
      toDollars(
        calculateAmountToReachLimit(
          getTspAnnualLimit(getFederalRules(bundledTables, input.tax_year).tsp, age),
          toCents(input.year_to_date_contributions),
          input.remaining_pay_dates,
        ),
      );
    return {
      under_age_50: getAmountAtAge(49),
      age_50_to_59: getAmountAtAge(50),
      age_60_to_63: getAmountAtAge(60),
    };
  },
  fegli_basic_amount: (input: { annual_rate: number }) => ({
    basic_insurance_amount: toDollars(calculateFegliBasic(rules.fegli, toCents(input.annual_rate)).coverage),
  }),
  fegli_option_b: (input: Record<'annual_rate' | 'multiple' | 'biweekly_rate_per_1000', number>) => {
    const { coverage, premium } = calculateFegliOptionB(
      { ...rules.fegli, optionBBiweeklyPer1000: [{ minimumAge: 0, rate: input.biweekly_rate_per_1000 }] },
      0,
      input.multiple,
      toCents(input.annual_rate),
    );
    return { coverage: toDollars(coverage), biweekly_premium: toDollars(premium) };
  },
});
