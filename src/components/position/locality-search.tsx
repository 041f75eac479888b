import { useDeferredValue, useState, type ReactNode } from 'react';

import { formatPercent } from '@/components/format';
import {
  Button,
  Chip,
  ChipGroup,
  Deferred,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  ROWS_ABOVE_KEYBOARD,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { getLocality } from '@/domain/pay/locality';
import type { Position } from '@/domain/pay/position';
import type { Workplace } from '@/domain/profile/edit-job';
import { REST_OF_US_CODE, type PayTable } from '@/domain/tables/pay-table-schema';
import { playSelectionHaptic } from '@/services/haptics';
import { useGazetteerPreload } from '@/store/gazetteer';

import { listAreaOptions, searchWorkplaces, type WorkplaceOption } from './search-workplaces';

const EXAMPLE_QUERIES = [
  'Washington, DC',
  'Fort Meade',
  'San Antonio',
  'Wright-Patterson',
  'Fairfax County',
  '92101',
];

/** A row of search results. One that the keyboard covers is deferred. */
function SearchResult({ index, children }: { index: number; children: ReactNode }) {
  return index < ROWS_ABOVE_KEYBOARD ? children : <Deferred>{children}</Deferred>;
}

interface LocalitySearchProps {
  payTable: PayTable;
  query: string;
  onChangeQuery: (query: string) => void;
  /** The position whose workplace is marked as selected. */
  selectedPosition: Pick<Position, 'localityCode' | 'dutyStation'> | undefined;
  onSelect: (workplace: Workplace) => void;
  error?: string;
}

export function LocalitySearch({
  payTable,
  query,
  onChangeQuery,
  selectedPosition,
  onSelect,
  error,
}: LocalitySearchProps) {
  useGazetteerPreload();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const options = isBrowsing ? listAreaOptions(payTable) : searchWorkplaces(payTable, query);
  // New rows that the keyboard covers mount at low priority.
  const rowCount = Math.max(ROWS_ABOVE_KEYBOARD, useDeferredValue(options.length));
  const isQueryBlank = query.trim() === '';

  function isSelected({ locality, town }: WorkplaceOption): boolean {
    const station = selectedPosition?.dutyStation;
    return (
      locality.code === selectedPosition?.localityCode &&
      town?.name === station?.name &&
      town?.countyFips === station?.countyFips
    );
  }

  return (
    <>
      <SearchField
        accessibilityLabel="Town, base, county or ZIP code"
        placeholder="Town, base, county or ZIP"
        value={query}
        onChangeText={(text) => {
          setIsBrowsing(false);
          onChangeQuery(text);
        }}
      />
      {error && <Notice tone="danger" message={error} />}
      {options.length > 0 && (
        <ListGroup>
          {options.slice(0, rowCount).map((option, index) => (
            <SearchResult key={index} index={index}>
              <ListRow
                title={option.title}
                subtitle={option.subtitle}
                value={formatPercent(option.locality.percent)}
                valueColor="accent"
                hasChevron={false}
                leading={
                  isSelected(option) ? (
                    <Icon name="checkmark-circle" size={22} />
                  ) : (
                    <Icon
                      name={option.town ? 'location-outline' : 'map-outline'}
                      size={22}
                      color="textMuted"
                    />
                  )
                }
                onPress={() => {
                  playSelectionHaptic();
                  onSelect({ locality: option.locality, town: option.town });
                }}
              />
            </SearchResult>
          ))}
        </ListGroup>
      )}
      {options.length === 0 &&
        (isQueryBlank ? (
          <>
            <SectionHeader title="For example" />
            <ChipGroup>
              {EXAMPLE_QUERIES.map((example) => (
                <Chip
                  key={example}
                  icon="location-outline"
                  label={example}
                  onPress={() => onChangeQuery(example)}
                />
              ))}
            </ChipGroup>
          </>
        ) : (
          <Notice
            icon="map"
            title="Rest of US will be used"
            message="No place matches that. Check the spelling, or try the county or ZIP code."
            action={{
              label: 'Use Rest of US',
              onPress: () => onSelect({ locality: getLocality(payTable, REST_OF_US_CODE) }),
            }}
          />
        ))}
      {!isBrowsing && (
        <Button
          variant="link"
          label={`Browse all ${payTable.localities.length} areas`}
          onPress={() => setIsBrowsing(true)}
        />
      )}
    </>
  );
}
