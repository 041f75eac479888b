import type { TownReference } from '../geography/town-reference';
import { memoizeByIdentity } from '../tables/memoize';
import { REST_OF_US_CODE, type Locality, type PayTable } from '../tables/pay-table-schema';

const indexLocalities = memoizeByIdentity(
  (payTable: PayTable) => new Map(payTable.localities.map((locality) => [locality.code, locality])),
);

/** Rest of US when `localityCode` is not in `payTable`; compare the result's `code` to detect that. */
export function getLocality(payTable: PayTable, localityCode: string): Locality {
  const localitiesByCode = indexLocalities(payTable);
  const locality = localitiesByCode.get(localityCode) ?? localitiesByCode.get(REST_OF_US_CODE);
  if (!locality) throw new Error(`The ${payTable.year} pay table has no locality ${REST_OF_US_CODE}.`);
  return locality;
}

export function getLocalityCodeForCounty(payTable: PayTable, countyFips: string): string {
  const stateFips = countyFips.slice(0, 2);
  return payTable.localityByFips[countyFips] ?? payTable.localityByFips[stateFips] ?? REST_OF_US_CODE;
}

/** A listed installation overrides its county. */
export function getLocalityCodeForTown(
  payTable: PayTable,
  { name, countyFips }: Pick<TownReference, 'name' | 'countyFips'>,
): string {
  const facility = payTable.facilityLocalities.find(
    (candidate) => candidate.name === name && candidate.countyFips === countyFips,
  );
  return facility?.localityCode ?? getLocalityCodeForCounty(payTable, countyFips);
}
