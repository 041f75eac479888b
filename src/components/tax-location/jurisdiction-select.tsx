import { useMemo, useState } from 'react';

import { formatRate } from '@/components/format';
import { SearchSheet, SelectButton } from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import { createTextSearch } from '@/domain/input/match-text';
import { selectRow } from '@/domain/tables/selectors';
import type { JurisdictionLevel, LocalJurisdiction, LocationSide } from '@/domain/tax/local-jurisdictions';
import { useToday } from '@/store/clock';

const NONE_OPTION = { value: 'none', label: 'None of these' };

const LEVEL_NAMES: Record<JurisdictionLevel['type'], string> = {
  county: 'county',
  city: 'city',
  municipality: 'municipality',
  school_district: 'school district',
  district: 'tax district',
};

function getRateText(jurisdiction: LocalJurisdiction, side: LocationSide, date: CivilDate): string {
  const rates = selectRow(jurisdiction.rates, 'from', date);
  if (rates.brackets) return 'By income';
  if (side === 'home' && rates.stateTaxSurcharge)
    return `${formatRate(rates.stateTaxSurcharge)} of state tax`;
  return formatRate((side === 'home' ? rates.resident : rates.nonresident) ?? 0);
}

/** Normalizes the names on the first search, not when the field renders. Those in `countyFips` come first. */
function createLazySearch(jurisdictions: LocalJurisdiction[], countyFips: string | undefined) {
  let search: ((query: string) => LocalJurisdiction[]) | undefined;
  const isInCounty = (jurisdiction: LocalJurisdiction) => jurisdiction.countyFips.includes(countyFips ?? '');
  return (query: string) => {
    search ??= createTextSearch(
      [
        ...jurisdictions.filter(isInCounty),
        ...jurisdictions.filter((jurisdiction) => !isInCounty(jurisdiction)),
      ],
      ({ name, schoolDistrict = '', code }) => `${name} ${schoolDistrict} ${code}`,
    );
    return search(query);
  };
}

interface JurisdictionSelectProps {
  level: JurisdictionLevel;
  side: LocationSide;
  countyFips: string | undefined;
  /** Every code of this side; the field replaces only the one at its level. */
  codes: string[];
  onChange: (codes: string[]) => void;
}

export function JurisdictionSelect({ level, side, countyFips, codes, onChange }: JurisdictionSelectProps) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const search = useMemo(() => createLazySearch(level.jurisdictions, countyFips), [level, countyFips]);
  const selected = level.jurisdictions.find(({ code }) => codes.includes(code));
  const levelName = LEVEL_NAMES[level.type];
  const label = `${side === 'home' ? 'Home' : 'Work'} ${levelName}`;

  function searchOptions(query: string) {
    const options = search(query).map((jurisdiction) => ({
      value: jurisdiction.code,
      label: jurisdiction.name,
      description: jurisdiction.schoolDistrict,
      detail: getRateText(jurisdiction, side, today),
    }));
    return query.trim() === '' ? [NONE_OPTION, ...options] : options;
  }

  function selectCode(code: string) {
    const otherCodes = codes.filter((otherCode) => otherCode !== selected?.code);
    onChange(code === NONE_OPTION.value ? otherCodes : [...otherCodes, code]);
  }

  return (
    <>
      <SelectButton
        label={label}
        valueText={selected ? `${selected.name} · ${getRateText(selected, side, today)}` : 'None'}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        subtitle="Only places with an income tax are listed."
        placeholder={`Search by ${levelName}`}
        searchOptions={searchOptions}
        value={selected?.code ?? NONE_OPTION.value}
        onChange={selectCode}
        emptyMessage="If yours has an income tax and isn’t listed, close this and type its rate."
      />
    </>
  );
}
