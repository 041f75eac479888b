import { memoizeByIdentity } from '../tables/memoize';
import { WILDCARD_CODE, type PayTable, type SpecialRateTable } from '../tables/pay-table-schema';
import { getLocality, getLocalityCodeForCounty } from './locality';
import type { Position } from './position';

/** A table last seen before this year is offered, never applied automatically. */
const MINIMUM_EVIDENCE_YEAR = 2024;

const TERRITORY_CODES = ['AS', 'GU', 'MP', 'PR', 'VI'];

type Coverage = 'covered' | 'uncertain' | 'excluded';

/** What the employee must confirm before a table applies. */
export type SpecialRateCondition = 'restriction' | 'agency' | 'location' | 'outdated';

export interface SpecialRateMatch {
  table: SpecialRateTable;
  /** Empty when the table applies automatically. */
  conditions: SpecialRateCondition[];
  /** Applies automatically, or is the position's confirmed table. */
  isApplied: boolean;
}

const indexTablesBySeries = memoizeByIdentity((payTable: PayTable) => {
  const seriesCodes = new Set(payTable.specialRates.flatMap((table) => table.series));
  return new Map(
    [...seriesCodes].map((series) => [
      series,
      payTable.specialRates.filter(
        (table) => table.series.includes(series) || table.series.includes(WILDCARD_CODE),
      ),
    ]),
  );
});

function getAgencyCoverage(table: SpecialRateTable, agencyCode: string | undefined): Coverage {
  if (table.agencyCodes.includes(WILDCARD_CODE)) return 'covered';
  if (agencyCode === undefined) return 'uncertain';
  if (table.agencyCodes.some((code) => agencyCode.startsWith(code))) return 'covered';
  const coversSubelement = table.agencyCodes.some((code) => code.startsWith(agencyCode));
  return coversSubelement || !table.isAgencyListComplete ? 'uncertain' : 'excluded';
}

function getLocationCoverage(table: SpecialRateTable, payTable: PayTable, position: Position): Coverage {
  const { dutyStation } = position;
  if (dutyStation && TERRITORY_CODES.includes(dutyStation.stateCode)) {
    const isCovered =
      table.territoryCodes.includes(dutyStation.stateCode) || !!table.lawEnforcementPercentByLocality;
    return isCovered ? 'covered' : 'excluded';
  }
  const localityCode = getLocality(payTable, position.localityCode).code;
  if (table.localityCodes.includes(localityCode)) return 'covered';

  const stationCounties = table.dutyStations.map((station) => station.countyFips);
  if (!dutyStation) {
    const isInLocality = [...table.countyFips, ...stationCounties].some(
      (countyFips) => getLocalityCodeForCounty(payTable, countyFips) === localityCode,
    );
    return isInLocality ? 'uncertain' : 'excluded';
  }
  if (table.countyFips.includes(dutyStation.countyFips)) return 'covered';
  if (!stationCounties.includes(dutyStation.countyFips)) return 'excluded';
  return table.dutyStations.some((station) => dutyStation.name.includes(station.name))
    ? 'covered'
    : 'uncertain';
}

function listSeriesTables(payTable: PayTable, { series }: Position): SpecialRateTable[] {
  const tablesBySeries = indexTablesBySeries(payTable);
  return tablesBySeries.get(series ?? WILDCARD_CODE) ?? tablesBySeries.get(WILDCARD_CODE) ?? [];
}

/** Undefined when `table` excludes the position's location or agency. */
function matchTable(
  table: SpecialRateTable,
  payTable: PayTable,
  position: Position,
): SpecialRateMatch | undefined {
  const locationCoverage = getLocationCoverage(table, payTable, position);
  const agencyCoverage = getAgencyCoverage(table, position.agencyCode);
  if (locationCoverage === 'excluded' || agencyCoverage === 'excluded') return undefined;

  const conditions: SpecialRateCondition[] = [];
  if (table.restriction) conditions.push('restriction');
  if (agencyCoverage === 'uncertain') conditions.push('agency');
  if (locationCoverage === 'uncertain') conditions.push('location');
  if (table.evidenceYear < MINIMUM_EVIDENCE_YEAR) conditions.push('outdated');
  const isApplied = conditions.length === 0 || table.tableNo === position.confirmedSpecialRateTable;
  return { table, conditions, isApplied };
}

/** The tables that cover, or may cover, the position's series, location and agency, at any grade. */
export function matchSpecialRates(payTable: PayTable, position: Position): SpecialRateMatch[] {
  return listSeriesTables(payTable, position).flatMap((table) => matchTable(table, payTable, position) ?? []);
}

/** The tables that pay the position. Every paycheck calls this, so it skips restricted tables before matching. */
export function listAppliedSpecialRates(payTable: PayTable, position: Position): SpecialRateTable[] {
  return listSeriesTables(payTable, position).filter(
    (table) =>
      (!table.restriction || table.tableNo === position.confirmedSpecialRateTable) &&
      matchTable(table, payTable, position)?.isApplied,
  );
}
