import { addYears, type CivilDate } from '../dates/civil-date';

export const MINIMUM_WORKING_AGE = 14;
export const MAXIMUM_WORKING_AGE = 90;

export type DateProblem =
  | 'too_young'
  | 'too_old'
  | 'service_before_working_age'
  | 'separation_before_service'
  | 'separation_in_past'
  | 'separation_too_late';

export function checkBirthDate(birthDate: CivilDate, today: CivilDate): DateProblem | undefined {
  if (addYears(birthDate, MINIMUM_WORKING_AGE) > today) return 'too_young';
  return addYears(birthDate, MAXIMUM_WORKING_AGE) < today ? 'too_old' : undefined;
}

export function checkServiceDate(serviceDate: CivilDate, birthDate: CivilDate): DateProblem | undefined {
  return serviceDate < addYears(birthDate, MINIMUM_WORKING_AGE) ? 'service_before_working_age' : undefined;
}

export function checkSeparationDate(
  separationDate: CivilDate,
  { birthDate, serviceDate }: { birthDate?: CivilDate; serviceDate?: CivilDate },
  today: CivilDate,
): DateProblem | undefined {
  if (serviceDate && separationDate < serviceDate) return 'separation_before_service';
  if (separationDate < today) return 'separation_in_past';
  const earliestWorkerBirthDate = addYears(today, -MINIMUM_WORKING_AGE);
  const latestDate = addYears(birthDate ?? earliestWorkerBirthDate, MAXIMUM_WORKING_AGE);
  return separationDate > latestDate ? 'separation_too_late' : undefined;
}
