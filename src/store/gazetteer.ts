import { useEffect } from 'react';

import type { Gazetteer, Place } from '@/domain/geography/gazetteer';
import { createPlaceSearch } from '@/domain/geography/search-places';
import { useServices } from '@/services/services';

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

/** For an open town search: loads the gazetteer before the first keystroke needs it. */
export function useGazetteerPreload(): void {
  const { idleScheduler } = useServices();
  useEffect(() => idleScheduler.scheduleTask(loadGazetteer), [idleScheduler]);
}
