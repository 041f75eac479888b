import type { LocalTaxGroup } from '../tables/local-tax-schema';
import { memoizeByIdentity } from '../tables/memoize';
import type { Tables } from '../tables/tables-schema';

export type LocalJurisdiction = LocalTaxGroup['jurisdictions'][number] & { group: LocalTaxGroup };

export type LocationSide = 'home' | 'work';

/** Each state is indexed on first use, so that launch does not pay for Pennsylvania's 2,619 rows. */
const getIndexesByState = memoizeByIdentity(
  (_localTax: Tables['localTax']) => new Map<string, Map<string, LocalJurisdiction>>(),
);

function indexJurisdictions(tables: Tables, stateCode: string): Map<string, LocalJurisdiction> {
  const indexesByState = getIndexesByState(tables.localTax);
  let jurisdictionsByCode = indexesByState.get(stateCode);
  if (!jurisdictionsByCode) {
    jurisdictionsByCode = new Map();
    for (const group of tables.localTax.groups.filter((candidate) => candidate.stateCode === stateCode)) {
      for (const { code, name, schoolDistrict, countyFips, rates } of group.jurisdictions) {
        jurisdictionsByCode.set(code, { code, name, schoolDistrict, countyFips, rates, group });
      }
    }
    indexesByState.set(stateCode, jurisdictionsByCode);
  }
  return jurisdictionsByCode;
}

/** The jurisdictions of `stateCode` among `codes`. A code of another state, or an unknown code, is left out. */
export function findJurisdictions(
  tables: Tables,
  stateCode: string,
  codes: readonly string[],
): LocalJurisdiction[] {
  const jurisdictions: LocalJurisdiction[] = [];
  for (const code of codes) {
    const jurisdiction = indexJurisdictions(tables, stateCode).get(code);
    if (jurisdiction) jurisdictions.push(jurisdiction);
  }
  return jurisdictions;
}

/** The jurisdictions of `stateCode` that can matter for a home or for a work address. */
export function listJurisdictions(
  tables: Tables,
  stateCode: string,
  side: LocationSide,
): LocalJurisdiction[] {
  return [...indexJurisdictions(tables, stateCode).values()].filter(({ group, rates }) =>
    side === 'work'
      ? group.liabilityBasis !== 'residence'
      : group.liabilityBasis !== 'work_location' || rates.some((row) => row.resident !== row.nonresident),
  );
}

/** The jurisdictions of which one address lies in at most one. */
export interface JurisdictionLevel {
  type: LocalTaxGroup['type'];
  jurisdictions: LocalJurisdiction[];
}

export function listJurisdictionLevels(
  tables: Tables,
  stateCode: string,
  side: LocationSide,
): JurisdictionLevel[] {
  // Philadelphia is a `city`, but it excludes every other Pennsylvania municipality.
  const getType = ({ group }: LocalJurisdiction) => (stateCode === 'PA' ? 'municipality' : group.type);
  const jurisdictions = listJurisdictions(tables, stateCode, side);
  return [...new Set(jurisdictions.map(getType))].map((type) => ({
    type,
    jurisdictions: jurisdictions.filter((jurisdiction) => getType(jurisdiction) === type),
  }));
}
