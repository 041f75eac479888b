import { toDollars, toCents, subtractCents } from '@/domain/money/cents';
import { calculateBasicAnnuity, calculateSupplement } from '@/domain/retirement/annuity-formula';
import { getColaPercent } from '@/domain/retirement/cola';
import { getMinimumRetirementAge } from '@/domain/retirement/eligibility';
import { calculateLumpSum } from '@/domain/retirement/leave-cash-out';
import {
  calculateSeparationIncentive,
  getSeveranceAgeFactor,
} from '@/domain/retirement/separation-incentive';
import { addServiceLengths, getSickLeaveCredit, toServiceYears } from '@/domain/retirement/service';
import { createPattern } from '@/domain/schedule/pattern';
import { DEFAULT_SCHEDULE } from '@/domain/schedule/schedule';
import { getFederalRules } from '@/domain/tables/selectors';
import { bundledTables } from '@/store/tables/bundled-tables';

import { testPublishedCases } from './published-values';

const rules = getFederalRules(bundledTables, bundledTables.year);

interface Age {
  age_years: number;
  age_months?: number;
}

interface AnnuityCase extends Age {
  high_3: number;
  service_years: number;
  service_months?: number;
  sick_leave_hours?: number;
  special_category?: boolean;
}

const getCredit = (hours = 0) => getSickLeaveCredit(hours, rules.leave.sickLeaveHoursPerServiceYear);
const getAgeMonths = (age: Age) => Math.round(age.age_years * 12) + (age.age_months ?? 0);

function calculateAnnualAnnuity(input: AnnuityCase) {
  const months = Math.round(input.service_years * 12) + (input.service_months ?? 0);
  const service = addServiceLengths({ years: 0, months, days: 0 }, getCredit(input.sick_leave_hours));
  return calculateBasicAnnuity(
    {
      high3: toCents(input.high_3),
      ageAtSeparation: input.age_years,
      serviceYears: toServiceYears(service),
      isSpecialCategory: input.special_category ?? false,
    },
    rules,
  ).amount;
}

testPublishedCases('federal/retirement.json', {
  sick_leave_credit: (input: { sick_leave_hours: number }) => ({ ...getCredit(input.sick_leave_hours) }),

  annual_annuity: (input: AnnuityCase) => ({ annual_annuity: toDollars(calculateAnnualAnnuity(input)) }),

  annuity_fraction: (input: Omit<AnnuityCase, 'high_3'>) => ({
    fraction_of_high_3: toDollars(calculateAnnualAnnuity({ ...input, high_3: 100_000 })) / 100_000,
  }),

  sick_leave_annuity_increase: (input: AnnuityCase) => {
    const credit = getCredit(input.sick_leave_hours);
    const annuityWithoutCredit = calculateAnnualAnnuity({ ...input, sick_leave_hours: 0 });
    return {
      added_months: credit.years * 12 + credit.months,
      annual_increase: toDollars(subtractCents(calculateAnnualAnnuity(input), annuityWithoutCredit)),
    };
  },

  annuity_supplement: (input: { age_62_monthly_benefit: number; fers_service_years: number }) => ({
    monthly_supplement: toDollars(
      calculateSupplement(toCents(input.age_62_monthly_benefit), input.fers_service_years, rules)
        .monthlyAmount,
    ),
  }),

  minimum_retirement_age: (input: { birth_year: number }) => getMinimumRetirementAge(input.birth_year, rules),

  fers_cola: (input: { cpi_change_percent: number }) => ({
    fers_cola_percent: getColaPercent(input.cpi_change_percent),
  }),

  vsip: (input: Age & { annual_rate: number; service_years: number }) => {
    const incentive = calculateSeparationIncentive(
      {
        annualRate: toCents(input.annual_rate),
        ageMonths: getAgeMonths(input),
        serviceMonths: Math.round(input.service_years * 12),
        agencyAmount: toCents(rules.retirement.vsipMaximum),
      },
      rules,
    );
    return {
      basic_allowance: toDollars(incentive.basicAllowance),
      age_adjustment: toDollars(incentive.ageAdjustment),
      vsip: toDollars(incentive.amount),
    };
  },

  severance_age_factor: (input: Age) => ({ age_factor: getSeveranceAgeFactor(getAgeMonths(input)) }),

  lump_sum_leave: (input: { annual_leave_hours: number; hourly_rate: number }) => {
    const rates = [{ startDate: '2026-07-01', hourlyRate: toCents(input.hourly_rate) }];
    const { grossAmount } = calculateLumpSum(
      input.annual_leave_hours,
      createPattern(DEFAULT_SCHEDULE, []),
      rates,
    );
    return { gross_payment: toDollars(grossAmount) };
  },
});
