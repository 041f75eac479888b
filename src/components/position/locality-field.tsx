import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatPercent } from '@/components/format';
import { SelectButton, Sheet, SheetScrollView } from '@/components/ui';
import { getLocality } from '@/domain/pay/locality';
import type { Position } from '@/domain/pay/position';
import type { Workplace } from '@/domain/profile/edit-job';
import type { PayTable } from '@/domain/tables/pay-table-schema';

import { LocalitySearch } from './locality-search';
import { getWorkplaceName } from './position-texts';

interface LocalityFieldProps {
  payTable: PayTable;
  position: Position;
  onSelect: (workplace: Workplace) => void;
  style?: StyleProp<ViewStyle>;
}

function LocalitySheetContent({ payTable, position, onSelect }: LocalityFieldProps) {
  const [query, setQuery] = useState('');
  return (
    <LocalitySearch
      payTable={payTable}
      query={query}
      onChangeQuery={setQuery}
      selectedPosition={position}
      onSelect={onSelect}
    />
  );
}

export function LocalityField({ payTable, position, onSelect, style }: LocalityFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        label={`Locality · ${formatPercent(getLocality(payTable, position.localityCode).percent)}`}
        valueText={getWorkplaceName(payTable, position)}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Duty station"
        subtitle="Locality pay follows where you work."
        isFullHeight
      >
        <SheetScrollView>
          <LocalitySheetContent
            payTable={payTable}
            position={position}
            onSelect={(workplace) => {
              setIsOpen(false);
              onSelect(workplace);
            }}
          />
        </SheetScrollView>
      </Sheet>
    </>
  );
}
