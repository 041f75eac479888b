import { getDefaultGradeInterval, getNextGrade } from '../career/ladder';
import { calculatePromotion } from '../career/promotion';
import type { CivilDate } from '../dates/civil-date';
import type { Job } from '../profile/profile';
import { MAXIMUM_GRADE, REST_OF_US_CODE } from '../tables/pay-table-schema';
import { getPayTable } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';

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
