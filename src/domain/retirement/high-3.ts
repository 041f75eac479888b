import { sumRateDays, type SalaryPath } from '../career/salary-path';
import { addDays, addYears, type CivilDate } from '../dates/civil-date';
import { roundCents, type Cents } from '../money/cents';
import { countServiceDays } from './service';

const HIGH_3_YEARS = 3;

/**
 * The time-weighted average rate of the three years that end on `separationDate` (5 U.S.C. 8401(3)).
 * These are the highest three years, because a projected `path` never decreases.
 */
export function calculateHigh3(path: SalaryPath, separationDate: CivilDate): Cents {
  const endDate = addDays(separationDate, 1);
  const startDate = addYears(endDate, -HIGH_3_YEARS);
  return roundCents(
    sumRateDays(path, startDate, endDate, countServiceDays) / countServiceDays(startDate, endDate),
  );
}
