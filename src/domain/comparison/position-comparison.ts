import { projectSalaryPath } from '../career/career-pay';
import type { CareerSettings } from '../career/career-settings';
import { getDefaultGradeInterval, getNextGrade } from '../career/ladder';
import { projectCareer } from '../career/projection';
import { calculatePromotion } from '../career/promotion';
import { calculateEarnings } from '../career/salary-path';
import { addYears, type CivilDate } from '../dates/civil-date';
import type { Cents } from '../money/cents';
import type { Job, Profile } from '../profile/profile';
import { MAXIMUM_GRADE, REST_OF_US_CODE } from '../tables/pay-table-schema';
import { getPayTable } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';

export const EARNINGS_YEARS = 5;

/** A first comparison for someone with no saved position: a promotion, or at the top grade, Rest of US. */
export function suggestSecondJob(tables: Tables, { position, taxLocation }: Job, today: CivilDate): Job {
  if (position.grade === MAXIMUM_GRADE) {
    const restOfUsPosition = {
      ...position,
      localityCode: REST_OF_US_CODE,
      dutyStation: undefined,
      salaryOverride: undefined,
    };
    return { position: restOfUsPosition, taxLocation };
  }
  const grade = getNextGrade(position.grade, getDefaultGradeInterval(tables, position), MAXIMUM_GRADE);
  return { position: calculatePromotion(getPayTable(tables, today), position, grade).to, taxLocation };
}

/** Pay before tax over the next `EARNINGS_YEARS`, with step increases, ladder promotions and yearly raises. */
export function projectEarnings(
  tables: Tables,
  profile: Profile,
  settings: CareerSettings,
  today: CivilDate,
): Cents {
  const endDate = addYears(today, EARNINGS_YEARS);
  return calculateEarnings(
    projectSalaryPath(projectCareer(tables, profile, settings, today), endDate),
    today,
    endDate,
  );
}
