import type { Place } from '@/domain/geography/gazetteer';
import { hasWordPrefixes, normalizeText, splitWords } from '@/domain/input/match-text';
import { getLocality, getLocalityCodeForTown } from '@/domain/pay/locality';
import type { Workplace } from '@/domain/profile/edit-job';
import { REST_OF_US_CODE, type Locality, type PayTable } from '@/domain/tables/pay-table-schema';
import { loadGazetteer } from '@/store/gazetteer';

import { getLocalityName } from './position-texts';

const MAXIMUM_PLACE_COUNT = 10;
const MINIMUM_AREA_QUERY_LENGTH = 3;

export interface WorkplaceOption extends Workplace {
  title: string;
  subtitle: string;
}

/** One option for each locality pay area that the place lies in. */
function listPlaceOptions(payTable: PayTable, place: Place, hasNamesake: boolean): WorkplaceOption[] {
  const { name, stateCode, kind, zipCode } = place;
  const candidates = place.counties.map((county) => {
    const town = { name, stateCode, countyFips: county.fips };
    return { town, county, locality: getLocality(payTable, getLocalityCodeForTown(payTable, town)) };
  });
  const distinctCandidates = candidates.filter(
    ({ locality }, index) => candidates.findIndex((other) => other.locality === locality) === index,
  );
  const showsCounty = kind !== 'county' && (hasNamesake || distinctCandidates.length > 1);
  return distinctCandidates.map(({ town, county, locality }) => ({
    title: [`${name}, ${stateCode}`, zipCode].filter(Boolean).join(' '),
    subtitle: [showsCounty && county.name, getLocalityName(locality)].filter(Boolean).join(' · '),
    locality,
    town,
  }));
}

function toAreaOption(locality: Locality): WorkplaceOption {
  const subtitle =
    locality.code === REST_OF_US_CODE
      ? 'Everywhere outside the other areas'
      : (locality.name.split(', ')[1] ?? 'Whole state');
  return { title: getLocalityName(locality), subtitle, locality };
}

/** Every locality pay area: Rest of US first, then by name. */
export function listAreaOptions(payTable: PayTable): WorkplaceOption[] {
  const getSortKey = (option: WorkplaceOption) =>
    option.locality.code === REST_OF_US_CODE ? '' : option.title;
  return payTable.localities
    .map(toAreaOption)
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** The towns, installations, counties and ZIP codes that match `query`, followed by the areas that do. */
export function searchWorkplaces(payTable: PayTable, query: string): WorkplaceOption[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];

  const places = loadGazetteer().searchPlaces(query).slice(0, MAXIMUM_PLACE_COUNT);
  const placeOptions = places.flatMap((place) => {
    const hasNamesake = places.some(
      (other) => other !== place && other.name === place.name && other.stateCode === place.stateCode,
    );
    return listPlaceOptions(payTable, place, hasNamesake);
  });
  if (query.trim().length < MINIMUM_AREA_QUERY_LENGTH) return placeOptions;

  const areaOptions = payTable.localities
    .filter((locality) => hasWordPrefixes(normalizeText(getLocalityName(locality)), queryWords))
    .map(toAreaOption);
  return [...placeOptions, ...areaOptions];
}
