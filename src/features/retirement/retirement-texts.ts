import { formatCount, formatDate } from '@/components/format';
import { describeYearlyRaise } from '@/components/tools';
import type { Career } from '@/domain/career/projection';
import { MAXIMUM_WORKING_AGE, MINIMUM_WORKING_AGE, type DateProblem } from '@/domain/retirement/date-checks';
import { getEligibility, type Requirement } from '@/domain/retirement/eligibility';
import type { RetirementOutlook } from '@/domain/retirement/outlook';
import type { ServiceLength } from '@/domain/retirement/service';

const DATE_PROBLEM_MESSAGES: Record<DateProblem, string> = {
  too_young: `That would make you younger than ${MINIMUM_WORKING_AGE}. Check the year.`,
  too_old: `That would make you older than ${MAXIMUM_WORKING_AGE}. Check the year.`,
  service_before_working_age: `That’s before you turned ${MINIMUM_WORKING_AGE}. Check this date and your birth date.`,
  separation_before_service: 'That’s before you were hired. Enter a future date after your service date.',
  separation_in_past: 'That date has passed. Enter today or a later date.',
  separation_too_late: `That’s after you turn ${MAXIMUM_WORKING_AGE}. Enter an earlier date.`,
};

export function describeDateProblem(problem: DateProblem | undefined): string | undefined {
  return problem && DATE_PROBLEM_MESSAGES[problem];
}

/** "30 years 2 months" */
export function formatYearsAndMonths({ years, months }: Pick<ServiceLength, 'years' | 'months'>): string {
  const parts = [
    years > 0 && formatCount(years, 'year'),
    (months > 0 || years === 0) && formatCount(months, 'month'),
  ];
  return parts.filter(Boolean).join(' ');
}

/** "age 60 with 20 years" */
export function describeRequirement({ age, serviceYears }: Requirement): string {
  const ageText = age === 'mra' ? 'your minimum retirement age' : `age ${age}`;
  return `${age === 0 ? 'any age' : ageText} with ${serviceYears} years`;
}

export function describeFullEligibility({ fullEligibility }: RetirementOutlook): string {
  return `A full, immediate annuity needs ${describeRequirement(fullEligibility)}, which you reach on ${formatDate(fullEligibility.date)}.`;
}

export function describeVesting({ facts, career }: RetirementOutlook): string {
  const { date, serviceYears } = getEligibility('deferred', facts, career.rules);
  return `An annuity needs ${serviceYears} years of civilian service, which you complete on ${formatDate(date)}.`;
}

export function describeCareerPath({ yearlyRaisePercent, payTable, fullPerformanceGrade }: Career): string {
  return `You follow your Career timeline, up to GS-${fullPerformanceGrade}. ${describeYearlyRaise(yearlyRaisePercent, payTable.year)}`;
}

export const LUMP_SUM_TAX_ASSUMPTION =
  'Federal tax is withheld at the flat rate for lump sums; your return settles the real amount. No FERS, TSP or insurance comes out.';
