import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { createContext, Fragment, useContext, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Deferred, ROWS_ABOVE_KEYBOARD } from './deferred';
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

/** Carries the rows above the keyboard past the deferred list, so that a keystroke renders only those. */
const FirstRowsContext = createContext<ReactNode>(null);

function FirstRows() {
  return useContext(FirstRowsContext);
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
  const options = searchOptions(query);

  const renderRow = (option: SelectOption<Value>, index: number) => (
    // Index keys let a keystroke update the rows instead of replacing them.
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <OptionRow option={option} value={value} onChange={onChange} />
    </Fragment>
  );
  const firstRows =
    options.length > 0 ? (
      options.slice(0, ROWS_ABOVE_KEYBOARD).map(renderRow)
    ) : (
      <EmptyState icon="search-outline" title="No match" message={emptyMessage} />
    );

  return (
    <>
      <SearchField
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={setQuery}
      />
      <FirstRowsContext value={firstRows}>
        <Deferred>
          <BottomSheetFlatList<SelectOption<Value>>
            ListHeaderComponent={FirstRows}
            data={options.slice(ROWS_ABOVE_KEYBOARD)}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item, index }) => renderRow(item, ROWS_ABOVE_KEYBOARD + index)}
            initialNumToRender={6}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          />
        </Deferred>
      </FirstRowsContext>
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
