// Validates data/towns and writes generated/gazetteer.json in the format of src/domain/geography/gazetteer.ts.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { FIELD_SEPARATOR, type Gazetteer, type PlaceKind } from '@/domain/geography/gazetteer';

import { listNameVariants } from './gazetteer/name-variants';
import { readSources } from './gazetteer/read-sources';

const OUTPUT_PATH = path.join(__dirname, '../generated/gazetteer.json');

// A place is ranked by its population, adjusted for how likely it is to be a federal duty station.
const MINIMUM_POPULATION = 50;
const INSTALLATION_POPULATION = 40_000;
const COUNTY_POPULATION_FACTOR = 0.2;
const CAPITAL_REGION_FACTOR = 4;
const CAPITAL_REGION_FIPS = ['11001', '24031', '24033', '51013', '51059', '51107', '51153', '51510', '51600'];

const { states, counties, towns, zipCodes } = readSources();
const countiesByFips = new Map(counties.map((county) => [county.fips, county]));

let places = '\n';
const indexRecords: { name: string; stateCode: string; rank: number; placeOffset: number }[] = [];

/** Returns the record's offset in `places`. */
function appendPlace(
  zipCode: string,
  kind: PlaceKind,
  name: string,
  stateCode: string,
  fips: string[],
): number {
  const placeOffset = places.length;
  const asciiName = name.replace(/[^ -~]|%/gu, encodeURIComponent);
  places += `${[zipCode, kind, asciiName, stateCode, ...fips].join(FIELD_SEPARATOR)}\n`;
  return placeOffset;
}

function indexPlace(placeOffset: number, names: string[], stateCode: string, population: number): void {
  const rank = Math.round(100 * Math.log10(Math.max(population, MINIMUM_POPULATION)));
  for (const name of new Set(names.flatMap(listNameVariants))) {
    indexRecords.push({ name, stateCode, rank, placeOffset });
  }
}

// The search reads ZIP codes with a common prefix as consecutive records.
for (const row of zipCodes.sort((left, right) => left.zip_code.localeCompare(right.zip_code))) {
  const { name = '', state = '' } = countiesByFips.get(row.county_fips) ?? {};
  appendPlace(row.zip_code, 'zip_code', row.postal_name || name, state, [
    row.county_fips,
    ...row.other_county_fips,
  ]);
}

const populationsByFips = new Map<string, number>();
for (const town of towns) {
  const [primaryFips = ''] = town.county_fips;
  const kind = town.place_type === 'installation' ? 'installation' : 'town';
  const population =
    kind === 'installation'
      ? INSTALLATION_POPULATION + town.population
      : town.population * (CAPITAL_REGION_FIPS.includes(primaryFips) ? CAPITAL_REGION_FACTOR : 1);
  const placeOffset = appendPlace('', kind, town.name, town.state_code, town.county_fips);
  indexPlace(placeOffset, [town.name, ...town.alternate_names], town.state_code, population);
  populationsByFips.set(primaryFips, (populationsByFips.get(primaryFips) ?? 0) + population);
}

for (const { fips, name, state } of counties) {
  const population = (populationsByFips.get(fips) ?? 0) * COUNTY_POPULATION_FACTOR;
  indexPlace(appendPlace('', 'county', name, state, [fips]), [name], state, population);
}

const nameIndex = indexRecords
  .sort((left, right) => right.rank - left.rank)
  .map(({ name, stateCode, rank, placeOffset }) =>
    [` ${name}`, stateCode, rank, placeOffset].join(FIELD_SEPARATOR),
  );

const gazetteer: Gazetteer = {
  stateNames: Object.fromEntries(states.map((state) => [state.code, state.name])),
  countyNames: Object.fromEntries(counties.map((county) => [county.fips, county.name])),
  places,
  nameIndex: `\n${nameIndex.join('\n')}\n`,
};

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(gazetteer));
