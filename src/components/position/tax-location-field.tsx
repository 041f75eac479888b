import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { TaxLocationEditor } from '@/components/tax-location';
import { Button, SelectButton, Sheet } from '@/components/ui';
import { getStateName } from '@/domain/tables/selectors';
import { findLocalTaxGaps } from '@/domain/tax/local-tax-gaps';
import type { TaxLocation } from '@/domain/tax/tax-location';
import { useTables } from '@/store/tables/active-tables';

interface TaxLocationProps {
  value: TaxLocation;
  onChange: (location: TaxLocation) => void;
}

export function TaxLocationSheet({
  isOpen,
  onClose,
  ...editorProps
}: TaxLocationProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="State and local tax">
      <TaxLocationEditor {...editorProps} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

export function TaxLocationField({
  style,
  ...editorProps
}: TaxLocationProps & { style?: StyleProp<ViewStyle> }) {
  const tables = useTables();
  const [isOpen, setIsOpen] = useState(false);
  const stateName = getStateName(tables, editorProps.value.homeStateCode);
  const hasGap = findLocalTaxGaps(tables, editorProps.value).length > 0;
  return (
    <>
      <SelectButton
        label="Home, for taxes"
        valueText={hasGap ? `${stateName} · add local tax` : stateName}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <TaxLocationSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...editorProps} />
    </>
  );
}
