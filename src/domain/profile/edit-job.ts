import type { TownReference } from '../geography/town-reference';
import { AVAILABILITY_PAY_SERIES, type Position } from '../pay/position';
import { REST_OF_US_CODE, type Locality } from '../tables/pay-table-schema';
import type { Tables } from '../tables/tables-schema';
import { moveTaxLocation } from '../tax/suggest-tax-location';
import { jobSchema, type Job } from './profile';

/** A locality pay area, with the town through which it was found, if any. */
export interface Workplace {
  locality: Locality;
  town?: TownReference;
}

const STATEWIDE_LOCALITY_CODES = ['AK', 'HI'];

/** The states in an area's name, principal state first. Empty for Rest of US. */
export function listLocalityStateCodes({ code, name }: Locality): string[] {
  if (STATEWIDE_LOCALITY_CODES.includes(code)) return [code];
  return name.split(', ')[1]?.split('-') ?? [];
}

/** An SF-50 salary belongs to one grade and step, so it does not carry over. */
export function setGradeAndStep(position: Position, grade: number, step: number): Position {
  const isUnchanged = grade === position.grade && step === position.step;
  return isUnchanged ? position : { ...position, grade, step, salaryOverride: undefined };
}

export function setSeries(position: Position, series: string | undefined): Position {
  const hasAvailabilityPay = position.hasAvailabilityPay && AVAILABILITY_PAY_SERIES.includes(series ?? '');
  return { ...position, series, hasAvailabilityPay };
}

/** The job at `workplace`. The home moves along, unless the new duty station is in the same metropolitan area. */
export function moveJob(tables: Tables, { position, taxLocation }: Job, { locality, town }: Workplace): Job {
  const isSameLocality = locality.code === position.localityCode;
  const movedPosition = {
    ...position,
    localityCode: locality.code,
    dutyStation: town,
    salaryOverride: isSameLocality ? position.salaryOverride : undefined,
  };
  const stateCodes = listLocalityStateCodes(locality);
  if (!town && (isSameLocality || stateCodes.length === 0)) return { position: movedPosition, taxLocation };

  const destination = town ?? {
    stateCode:
      stateCodes.find((code) => code === taxLocation.workStateCode) ??
      stateCodes[0] ??
      taxLocation.workStateCode,
  };
  const atNewWork = moveTaxLocation(tables, taxLocation, 'work', destination);
  const keepsHome = isSameLocality && locality.code !== REST_OF_US_CODE;
  return {
    position: movedPosition,
    taxLocation: keepsHome ? atNewWork : moveTaxLocation(tables, atNewWork, 'home', destination),
  };
}

/** A key that is equal for equal jobs. Parsing puts the fields in one order and drops any others. */
export function getJobKey(job: Job): string {
  return JSON.stringify(jobSchema.parse(job));
}
