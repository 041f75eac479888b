import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { TaxLocationEditor } from '@/components/tax-location/tax-location-editor';
import { Button, SelectButton, Sheet, SheetScrollView } from '@/components/ui';
import { getStateName } from '@/domain/tables/selectors';
import { findLocalTaxGaps } from '@/domain/tax/local-tax-gaps';
import type { TaxLocation } from '@/domain/tax/tax-location';
import { useTables } from '@/store/tables/active-tables';

interface TaxLocationFieldProps {
  value: TaxLocation;
  onChange: (location: TaxLocation) => void;
  style?: StyleProp<ViewStyle>;
}

export function TaxLocationField({ value, onChange, style }: TaxLocationFieldProps) {
  const tables = useTables();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const stateName = getStateName(tables, value.homeStateCode);
  const hasGap = findLocalTaxGaps(tables, value).length > 0;
  return (
    <>
      <SelectButton
        label="Home, for taxes"
        valueText={hasGap ? `${stateName} · add local tax` : stateName}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title="State and local tax" isFullHeight>
        <SheetScrollView>
          <TaxLocationEditor value={value} onChange={onChange} />
          <Button label="Done" onPress={closeSheet} />
        </SheetScrollView>
      </Sheet>
    </>
  );
}
