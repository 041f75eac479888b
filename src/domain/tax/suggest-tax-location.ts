import type { TownReference } from '../geography/town-reference';
import { normalizeText } from '../input/match-text';
import type { Tables } from '../tables/tables-schema';
import { listJurisdictions, type LocalJurisdiction, type LocationSide } from './local-jurisdictions';
import type { TaxLocation } from './tax-location';

/** New York City, Philadelphia, St. Louis and Lexington fill their counties, whatever the neighborhood is called. */
const COUNTYWIDE_CITY_CODES = ['NY-51000', 'PA-510101', 'MO-65000', 'KY-46027'];

const MUNICIPALITY_SUFFIX_PATTERN = / (city|borough|town|township|municipality)$/;

function normalizeTownName(name: string): string {
  return normalizeText(name)
    .replace(/\bsaint\b/, 'st')
    .replace(/\bmount\b/, 'mt')
    .replace(/\bfort\b/, 'ft');
}

/** The rows of the municipality that `townName` names. "Bethlehem" is the city, not Bethlehem Township. */
function matchMunicipality(jurisdictions: LocalJurisdiction[], townName: string): LocalJurisdiction[] {
  const name = normalizeTownName(townName);
  const matches = jurisdictions.filter((jurisdiction) => {
    const fullName = normalizeTownName(jurisdiction.name);
    return fullName === name || fullName.replace(MUNICIPALITY_SUFFIX_PATTERN, '') === name;
  });
  const incorporatedMatches = matches.filter((jurisdiction) => !jurisdiction.name.endsWith(' Township'));
  return incorporatedMatches.length > 0 ? incorporatedMatches : matches;
}

function describeRates({ rates }: LocalJurisdiction, side: LocationSide): string {
  return JSON.stringify(
    rates.map((row) => (side === 'home' ? row.resident : [row.nonresident, row.flatTax])),
  );
}

/** The jurisdictions that certainly contain `town`. A town that spans rows with different rates gets none of them. */
function suggestLocalCodes(tables: Tables, town: TownReference, side: LocationSide): string[] {
  const inCounty = listJurisdictions(tables, town.stateCode, side).filter((jurisdiction) =>
    jurisdiction.countyFips.includes(town.countyFips),
  );
  const countywide = inCounty.filter(
    ({ code, group }) => group.type === 'county' || COUNTYWIDE_CITY_CODES.includes(code),
  );
  const municipalities = matchMunicipality(
    inCounty.filter(({ group }) => group.type === 'city' || group.type === 'municipality'),
    town.name,
  );
  const isUnambiguous = new Set(municipalities.map((row) => describeRates(row, side))).size === 1;
  const suggestions = [...countywide, ...(isUnambiguous ? municipalities.slice(0, 1) : [])];
  return [...new Set(suggestions.map(({ code }) => code))];
}

export function suggestTaxLocation(
  tables: Tables,
  { home, work }: { home: TownReference; work: TownReference },
): TaxLocation {
  return {
    homeStateCode: home.stateCode,
    workStateCode: work.stateCode,
    homeTown: home,
    workTown: work,
    homeLocalCodes: suggestLocalCodes(tables, home, 'home'),
    workLocalCodes: suggestLocalCodes(tables, work, 'work'),
    withholdsForHomeState: true,
  };
}

/** `location` with one side moved to a town, or to a state without a town. A typed rate does not move along. */
export function moveTaxLocation(
  tables: Tables,
  location: TaxLocation,
  side: LocationSide,
  destination: TownReference | { stateCode: string },
): TaxLocation {
  const town = 'countyFips' in destination ? destination : undefined;
  const codes = town ? suggestLocalCodes(tables, town, side) : [];
  const sideFields =
    side === 'home'
      ? { homeStateCode: destination.stateCode, homeTown: town, homeLocalCodes: codes }
      : { workStateCode: destination.stateCode, workTown: town, workLocalCodes: codes };
  return { ...location, ...sideFields, typedLocalPercent: undefined };
}
