import { useState } from 'react';

import { SearchSheet, SelectButton } from '@/components/ui';
import type { TownReference } from '@/domain/geography/town-reference';
import { loadGazetteer } from '@/store/gazetteer';

const KEY_SEPARATOR = '|';

function toKey({ name, stateCode, countyFips }: TownReference): string {
  return [name, stateCode, countyFips].join(KEY_SEPARATOR);
}

function fromKey(key: string): TownReference {
  const [name = '', stateCode = '', countyFips = ''] = key.split(KEY_SEPARATOR);
  return { name, stateCode, countyFips };
}

/** A town that spans counties is listed once for each, because the county decides the tax. */
function searchTowns(query: string) {
  const options = loadGazetteer()
    .searchPlaces(query)
    .flatMap(({ name, stateCode, counties }) =>
      counties.map((county) => ({
        value: toKey({ name, stateCode, countyFips: county.fips }),
        label: `${name}, ${stateCode}`,
        description: county.name,
      })),
    );
  return [...new Map(options.map((option) => [option.value, option])).values()];
}

interface HomeTownSelectProps {
  town: TownReference | undefined;
  onChange: (town: TownReference) => void;
}

export function HomeTownSelect({ town, onChange }: HomeTownSelectProps) {
  const [isOpen, setIsOpen] = useState(false);
  const currentQuery = town ? `${town.name}, ${town.stateCode}` : undefined;
  return (
    <>
      <SelectButton
        label="Home town"
        valueText={currentQuery ?? 'Find your town'}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Where do you live?"
        subtitle="Your town sets your state and local tax. It stays on this phone."
        placeholder="Town, county or ZIP code"
        searchOptions={(query) => searchTowns(query.trim() || (currentQuery ?? 'Washington'))}
        value={town && toKey(town)}
        onChange={(key) => onChange(fromKey(key))}
        emptyMessage="Try your ZIP code or your county, or close this and choose your state."
      />
    </>
  );
}
