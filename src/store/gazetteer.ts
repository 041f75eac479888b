import type { Gazetteer, Place } from '@/domain/geography/gazetteer';
import { createPlaceSearch } from '@/domain/geography/search-places';

interface LoadedGazetteer {
  searchPlaces: (query: string) => Place[];
}

let loadedGazetteer: LoadedGazetteer | undefined;

/** Evaluates the bundled gazetteer on the first call, so that it adds nothing to the launch. */
export function loadGazetteer(): LoadedGazetteer {
  // An import statement would be evaluated at launch.
  loadedGazetteer ??= { searchPlaces: createPlaceSearch(require('@generated/gazetteer.json') as Gazetteer) };
  return loadedGazetteer;
}
