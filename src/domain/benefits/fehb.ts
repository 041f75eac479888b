import { toCents, type Cents } from '../money/cents';
import type { FehbPlan } from '../tables/federal-rules-schema';
import { memoizeByIdentity } from '../tables/memoize';
import { getFehbPlans, selectRow } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';

export const FEHB_ENROLLMENT_TYPES = ['self', 'selfPlusOne', 'family'] as const;

export type FehbEnrollmentType = (typeof FEHB_ENROLLMENT_TYPES)[number];

export interface FehbEnrollment {
  plan: FehbPlan;
  type: FehbEnrollmentType;
  /** The plan year of `premium`. */
  year: number;
  premium: Cents;
}

const indexEnrollments = memoizeByIdentity((fehbYears: Tables['fehbYears']) => {
  const enrollmentsByCode = new Map<string, [FehbEnrollment, ...FehbEnrollment[]]>();
  for (const { year, plans } of fehbYears) {
    for (const plan of plans) {
      for (const type of FEHB_ENROLLMENT_TYPES) {
        const enrollment = { plan, type, year, premium: toCents(plan[type].biweeklyPremium) };
        const earlierEnrollments = enrollmentsByCode.get(plan[type].code);
        if (earlierEnrollments) earlierEnrollments.push(enrollment);
        else enrollmentsByCode.set(plan[type].code, [enrollment]);
      }
    }
  }
  return enrollmentsByCode;
});

/** A plan that `year` lacks keeps its latest earlier premium. Undefined for a code that no year has. */
export function findFehbEnrollment(
  tables: Tables,
  enrollmentCode: string | undefined,
  year: number,
): FehbEnrollment | undefined {
  const enrollments = indexEnrollments(tables.fehbYears).get(enrollmentCode ?? '');
  return enrollments && selectRow(enrollments, 'year', year);
}

/** Whether the plan list of `year` no longer has the plan of `enrollment`. */
export function isFehbPlanDiscontinued(tables: Tables, enrollment: FehbEnrollment, year: number): boolean {
  return enrollment.year < getFehbPlans(tables, year).year;
}
