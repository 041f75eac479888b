import { createCivilDate, getDayOfMonth, getMonth, getYear, type CivilDate } from './civil-date';

export function getLaterDate(left: CivilDate, right: CivilDate): CivilDate {
  return left > right ? left : right;
}

export function getStartOfNextMonth(date: CivilDate): CivilDate {
  return createCivilDate(getYear(date), getMonth(date) + 1, 1);
}

/** The first date on which `yearCount` full years have passed: March 1 for February 29 in a common year. */
export function getAnniversary(date: CivilDate, yearCount: number): CivilDate {
  return createCivilDate(getYear(date) + yearCount, getMonth(date), getDayOfMonth(date));
}
