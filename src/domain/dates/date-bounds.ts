import { createCivilDate, getMonth, getYear, type CivilDate } from './civil-date';

export function getLaterDate(left: CivilDate, right: CivilDate): CivilDate {
  return left > right ? left : right;
}

export function getStartOfNextMonth(date: CivilDate): CivilDate {
  return createCivilDate(getYear(date), getMonth(date) + 1, 1);
}
