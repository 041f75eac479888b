export const FIELD_SEPARATOR = '\t';

export type PlaceKind = 'town' | 'installation' | 'county' | 'zip_code';

export interface County {
  fips: string;
  name: string;
}

export interface Place {
  /** For a ZIP code, the name of its post office. */
  name: string;
  stateCode: string;
  kind: PlaceKind;
  /** The primary county is first. */
  counties: [County, ...County[]];
  zipCode?: string;
}

/**
 * The output of scripts/build-gazetteer.ts. The large members are strings of newline-delimited, tab-separated records:
 * they load without allocating an object per place, and `indexOf` scans them in native code.
 */
export interface Gazetteer {
  stateNames: Record<string, string>;
  countyNames: Record<string, string>;
  /**
   * Records of ZIP code (or empty), kind, name, state code and the FIPS code of each county. Names are percent-encoded,
   * because one non-ASCII character would double the size of the whole string in bytecode.
   */
  places: string;
  /** Records of a space and a normalized name, state code, rank and offset in `places`, by descending rank. */
  nameIndex: string;
}

/** The fields of the record that starts at `startOffset`. */
export function readRecord(records: string, startOffset: number): string[] {
  return records.slice(startOffset, records.indexOf('\n', startOffset)).split(FIELD_SEPARATOR);
}

export function readPlace(gazetteer: Gazetteer, startOffset: number): Place {
  const [zipCode, kind, name = '', stateCode = '', primaryFips = '', ...otherFips] = readRecord(
    gazetteer.places,
    startOffset,
  );
  const toCounty = (fips: string): County => ({ fips, name: gazetteer.countyNames[fips] ?? fips });
  return {
    name: decodeURIComponent(name),
    stateCode,
    kind: kind as PlaceKind,
    counties: [toCounty(primaryFips), ...otherFips.map(toCounty)],
    ...(zipCode ? { zipCode } : {}),
  };
}
