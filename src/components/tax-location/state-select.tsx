import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchSheet, SelectButton } from '@/components/ui';
import { createTextSearch } from '@/domain/input/match-text';
import { getStateName } from '@/domain/tables/selectors';
import { useTables } from '@/store/tables/active-tables';
import { useIsLargeText } from '@/theme';

interface StateSelectProps {
  label: string;
  stateCode: string | undefined;
  onChange: (stateCode: string) => void;
  variant?: 'inset' | 'card';
  /** Shares an `AdaptiveRow` with another field. */
  isInRow?: boolean;
}

export function StateSelect({ label, stateCode, onChange, variant, isInRow }: StateSelectProps) {
  const tables = useTables();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);

  function searchStates(query: string) {
    const matches = createTextSearch(tables.states, (state) => `${state.name} ${state.code}`)(query);
    return matches.map((state) => ({ value: state.code, label: state.name, detail: state.code }));
  }

  return (
    <>
      <SelectButton
        label={label}
        variant={variant}
        valueText={stateCode ? getStateName(tables, stateCode) : 'Choose'}
        onPress={() => setIsOpen(true)}
        style={isInRow && !isLargeText && styles.half}
      />
      <SearchSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        placeholder="Search states and territories"
        searchOptions={searchStates}
        value={stateCode}
        onChange={(code) => code !== stateCode && onChange(code)}
        emptyMessage="Type the state’s name or its two-letter code."
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
