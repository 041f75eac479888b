import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AdaptiveRow, Button, Column, Notice, NumberField } from '@/components/ui';
import {
  findJurisdictions,
  listJurisdictionLevels,
  type LocationSide,
} from '@/domain/tax/local-jurisdictions';
import { findLocalTaxGaps, type LocalTaxGap } from '@/domain/tax/local-tax-gaps';
import { moveTaxLocation } from '@/domain/tax/suggest-tax-location';
import { MAXIMUM_TYPED_LOCAL_PERCENT, type TaxLocation } from '@/domain/tax/tax-location';
import { useTables } from '@/store/tables/active-tables';
import { spacing } from '@/theme';

import { describeLocalTaxGap } from './gap-messages';
import { HomeTownSelect } from './home-town-select';
import { JurisdictionSelect } from './jurisdiction-select';
import { StateRelationNote } from './state-relation-note';
import { StateSelect } from './state-select';

interface TaxLocationEditorProps {
  value: TaxLocation;
  onChange: (value: TaxLocation) => void;
  /** Reports invalid text in the typed rate. */
  onErrorChange?: (error: string | undefined) => void;
}

function LocalTaxFields({ side, value, onChange }: TaxLocationEditorProps & { side: LocationSide }) {
  const tables = useTables();
  const stateCode = value[`${side}StateCode`];
  const levels = useMemo(() => listJurisdictionLevels(tables, stateCode, side), [tables, stateCode, side]);
  // An Indiana resident pays the home county wherever in the state the job is.
  if (side === 'work' && stateCode === 'IN' && value.homeStateCode === 'IN') return null;

  const codesKey = `${side}LocalCodes` as const;
  const knownCodes = findJurisdictions(tables, stateCode, value[codesKey]).map(({ code }) => code);
  return levels.map((level) => (
    <JurisdictionSelect
      key={`${stateCode}:${level.type}`}
      level={level}
      side={side}
      countyFips={value[`${side}Town`]?.countyFips}
      codes={knownCodes}
      onChange={(codes) => onChange({ ...value, [codesKey]: codes })}
    />
  ));
}

/** The fields are inset: place the editor in a card or on a sheet. */
export function TaxLocationEditor({ value, onChange, onErrorChange }: TaxLocationEditorProps) {
  const tables = useTables();
  const [isRateRequested, setIsRateRequested] = useState(false);
  // Someone who lives and works in one unlisted town is asked once.
  const gaps = findLocalTaxGaps(tables, value).filter(
    (gap, index, allGaps) => index === 0 || gap.code !== allGaps[0]?.code,
  );
  const isOhioGap = (gap: LocalTaxGap) => gap.code === 'unlisted_ohio_town';
  const isRateShown = isRateRequested || value.typedLocalPercent !== undefined || gaps.some(isOhioGap);
  const moveSide = (side: LocationSide, destination: Parameters<typeof moveTaxLocation>[3]) =>
    onChange(moveTaxLocation(tables, value, side, destination));

  return (
    <Column gap={spacing.sm}>
      <HomeTownSelect town={value.homeTown} onChange={(town) => moveSide('home', town)} />
      <AdaptiveRow gap={spacing.sm}>
        <StateSelect
          isInRow
          label="Home state"
          stateCode={value.homeStateCode}
          onChange={(stateCode) => moveSide('home', { stateCode })}
        />
        <StateSelect
          isInRow
          label="Work state"
          stateCode={value.workStateCode}
          onChange={(stateCode) => moveSide('work', { stateCode })}
        />
      </AdaptiveRow>
      <StateRelationNote value={value} onChange={onChange} />
      <LocalTaxFields side="home" value={value} onChange={onChange} />
      <LocalTaxFields side="work" value={value} onChange={onChange} />
      {gaps.map((gap) => (
        <Notice
          key={gap.side}
          tone="warning"
          {...describeLocalTaxGap(gap, value)}
          action={
            isOhioGap(gap)
              ? { label: 'It has no income tax', onPress: () => onChange({ ...value, typedLocalPercent: 0 }) }
              : undefined
          }
        />
      ))}
      {isRateShown ? (
        <NumberField
          label="Other local tax rate"
          hint="For a city or district that isn’t listed, less any credit for tax paid where you work."
          unit="%"
          maximum={MAXIMUM_TYPED_LOCAL_PERCENT}
          value={value.typedLocalPercent ?? 0}
          onChange={(typedLocalPercent) => onChange({ ...value, typedLocalPercent })}
          onErrorChange={onErrorChange}
        />
      ) : (
        <Button
          variant="link"
          icon="add"
          label="Type a local tax rate"
          onPress={() => setIsRateRequested(true)}
          style={styles.link}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
