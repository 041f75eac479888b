import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { SearchResult } from './deferred';
import { EmptyState } from './empty-state';
import { Divider } from './layout';
import { OptionRow, type SelectOption } from './select-field';
import { Sheet } from './sheet';
import { SearchField } from './text-field';

interface SearchListProps<Value> {
  /** The search field's placeholder and accessibility label. */
  placeholder: string;
  /** Called only while the sheet is open. An empty `query` asks for the initial list. */
  searchOptions: (query: string) => readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Says what to do when nothing matches. */
  emptyMessage: string;
}

function SearchList<Value>({
  placeholder,
  searchOptions,
  value,
  onChange,
  emptyMessage,
}: SearchListProps<Value>) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={setQuery}
      />
      <BottomSheetFlatList<SelectOption<Value>>
        data={searchOptions(query)}
        // Index keys let a keystroke update the rows instead of replacing them.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item: option, index }) => (
          <SearchResult index={index}>
            <OptionRow option={option} value={value} onChange={onChange} />
          </SearchResult>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="search-outline" title="No match" message={emptyMessage} />}
        initialNumToRender={12}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      />
    </>
  );
}

interface SearchSheetProps<Value> extends SearchListProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

/** A choice among a long, searchable, virtualised list. It closes on selection. */
export function SearchSheet<Value extends string | number>({
  isOpen,
  onClose,
  title,
  subtitle,
  onChange,
  ...listProps
}: SearchSheetProps<Value>) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle} isFullHeight>
      <SearchList
        {...listProps}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
