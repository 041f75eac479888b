import { useState, type ComponentProps } from 'react';

import { SearchSheet, SelectButton, type SelectOption } from '@/components/ui';
import { createTextSearch } from '@/domain/input/match-text';
import { memoizeByIdentity } from '@/domain/tables/memoize';
import { findAgency, findSeries } from '@/domain/tables/selectors';
import type { Tables } from '@/domain/tables/tables-schema';
import { useTables } from '@/store/tables/active-tables';

import { getSeriesSearch } from './search-series';

const NO_CODE = '';

/** "Environmental Protection Agency" gives "EPA", and "Department of Defense" gives "DD DOD". */
function getAcronyms(name: string): string {
  const getInitials = (words: string[]) => words.map((word) => word[0]).join('');
  const words = name.split(' ').filter((word) => word !== 'the');
  const capitalisedWords = words.filter((word) => /^[A-Z]/.test(word) && word !== 'U.S.');
  return [words, capitalisedWords, capitalisedWords.slice(1)].map(getInitials).join(' ');
}

/** Departments, then independent agencies, then subelements, each in name order. */
function getAgencySortKey({ label, description }: SelectOption<string>): string {
  if (description !== undefined) return `3 ${label}`;
  return label.startsWith('Department of') ? `1 ${label.replace('of the ', 'of ')}` : `2 ${label}`;
}

const getAgencySearch = memoizeByIdentity((tables: Tables) => {
  const namesByCode = new Map(tables.agencies.map(({ code, name }) => [code, name]));
  const options = tables.agencies
    .map(({ code, name, parentCode }) => ({
      value: code,
      label: name,
      description: namesByCode.get(parentCode ?? ''),
    }))
    .filter(({ label, description }) => label !== description)
    .sort((left, right) => (getAgencySortKey(left) < getAgencySortKey(right) ? -1 : 1));
  return createTextSearch(options, ({ label }) => `${label} ${getAcronyms(label)}`);
});

interface CodeFieldProps extends Pick<ComponentProps<typeof SelectButton>, 'variant' | 'style'> {
  value: string | undefined;
  onChange: (code: string | undefined) => void;
}

interface CatalogFieldProps extends CodeFieldProps {
  label: string;
  valueText: string;
  subtitle: string;
  placeholder: string;
  searchOptions: (query: string) => SelectOption<string>[];
}

function CatalogField({
  value,
  onChange,
  searchOptions,
  subtitle,
  placeholder,
  ...buttonProps
}: CatalogFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton {...buttonProps} onPress={() => setIsOpen(true)} />
      <SearchSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={buttonProps.label}
        subtitle={subtitle}
        placeholder={placeholder}
        emptyMessage="Try fewer words. You can leave this unset: it only affects special rates."
        searchOptions={(query) =>
          query.trim() === ''
            ? [{ value: NO_CODE, label: 'Not sure' }, ...searchOptions(query)]
            : searchOptions(query)
        }
        value={value ?? NO_CODE}
        onChange={(code) => onChange(code === NO_CODE ? undefined : code)}
      />
    </>
  );
}

export function SeriesField({ showsTitle, ...props }: CodeFieldProps & { showsTitle?: boolean }) {
  const tables = useTables();
  const title = showsTitle ? findSeries(tables, props.value)?.title : undefined;
  return (
    <CatalogField
      {...props}
      label="Series"
      valueText={[props.value ?? 'Not set', title].filter(Boolean).join(' ')}
      subtitle="The four-digit code in block 17 of your SF-50."
      placeholder="Code or title"
      searchOptions={(query) => getSeriesSearch(tables)(query)}
    />
  );
}

export function AgencyField(props: CodeFieldProps) {
  const tables = useTables();
  return (
    <CatalogField
      {...props}
      label="Agency"
      valueText={findAgency(tables, props.value)?.name ?? props.value ?? 'Not set'}
      subtitle="Some special rates apply only at certain agencies."
      placeholder="Agency name or initials"
      searchOptions={(query) => getAgencySearch(tables)(query)}
    />
  );
}
