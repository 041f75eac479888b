import { useState } from 'react';

import { TaxLocationEditor } from '@/components/tax-location/tax-location-editor';
import { Notice, SearchSheet, SelectButton } from '@/components/ui';
import { createTextSearch } from '@/domain/input/match-text';
import { taxLocationSchema } from '@/domain/tax/tax-location';
import { useTables } from '@/store/tables/active-tables';

import type { OnboardingStepProps } from '../onboarding-form';

export function HomeStep({ draft, errors, onChange }: OnboardingStepProps) {
  const tables = useTables();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stateOptions = tables.states.map(({ code, name }) => ({ value: code, label: name }));
  return (
    <>
      {draft.taxLocation ? (
        <TaxLocationEditor value={draft.taxLocation} onChange={(taxLocation) => onChange({ taxLocation })} />
      ) : (
        <SelectButton
          variant="card"
          label="Home state"
          valueText="Choose"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {errors.taxLocation?.message && <Notice tone="danger" message={errors.taxLocation.message} />}
      <SearchSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Home state"
        placeholder="State or territory"
        emptyMessage="Check the spelling, or type the two-letter code."
        searchOptions={createTextSearch(stateOptions, ({ value, label }) => `${label} ${value}`)}
        value={undefined}
        onChange={(stateCode) =>
          onChange({
            taxLocation: taxLocationSchema.parse({ homeStateCode: stateCode, workStateCode: stateCode }),
          })
        }
      />
    </>
  );
}
