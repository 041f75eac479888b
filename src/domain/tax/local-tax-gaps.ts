import type { Tables } from '../tables/tables-schema';
import { findJurisdictions, type LocalJurisdiction, type LocationSide } from './local-jurisdictions';
import type { TaxLocation } from './tax-location';

export interface LocalTaxGap {
  code:
    | 'county_required'
    | 'unlisted_ohio_town'
    | 'pennsylvania_municipality_required'
    /** A saved jurisdiction is no longer in the tables. */
    | 'unknown_jurisdiction';
  side: LocationSide;
  stateCode: string;
}

function findGapCode(
  location: TaxLocation,
  side: LocationSide,
  stateCode: string,
  jurisdictions: LocalJurisdiction[],
): LocalTaxGap['code'] | undefined {
  const { typedLocalPercent } = location;
  const needsCounty =
    side === 'home'
      ? stateCode === 'MD' || stateCode === 'IN'
      : stateCode === 'IN' && location.homeStateCode !== 'IN';
  // Every county of these states has a tax, so a typed 0 does not close the gap.
  if (needsCounty && jurisdictions.length === 0 && !typedLocalPercent) return 'county_required';
  if (typedLocalPercent !== undefined) return undefined;
  if (stateCode === 'OH' && !jurisdictions.some(({ group }) => group.type === 'city'))
    return 'unlisted_ohio_town';
  if (stateCode === 'PA' && jurisdictions.length === 0) return 'pennsylvania_municipality_required';
  return undefined;
}

/** The local taxes that are probably owed but that `location` does not identify. */
export function findLocalTaxGaps(tables: Tables, location: TaxLocation): LocalTaxGap[] {
  const sides = [
    ['home', location.homeStateCode, location.homeLocalCodes],
    ['work', location.workStateCode, location.workLocalCodes],
  ] as const;
  return sides.flatMap(([side, stateCode, codes]) => {
    const jurisdictions = findJurisdictions(tables, stateCode, codes);
    const code =
      jurisdictions.length < codes.length
        ? 'unknown_jurisdiction'
        : findGapCode(location, side, stateCode, jurisdictions);
    return code ? [{ code, side, stateCode }] : [];
  });
}
