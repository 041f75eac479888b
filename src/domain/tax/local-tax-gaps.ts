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
  // Nearly every address in these states is taxed, so a typed 0 does not close the gap.
  if (jurisdictions.length === 0 && !typedLocalPercent) {
    if (needsCounty) return 'county_required';
    if (stateCode === 'PA') return 'pennsylvania_municipality_required';
  }
  const hasCity = jurisdictions.some(({ group }) => group.type === 'city');
  return stateCode === 'OH' && !hasCity && typedLocalPercent === undefined ? 'unlisted_ohio_town' : undefined;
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
