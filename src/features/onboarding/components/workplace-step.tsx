import { Keyboard } from 'react-native';

import { LocalitySearch } from '@/components/position/locality-search';
import { searchWorkplaces } from '@/components/position/search-workplaces';
import { listLocalityStateCodes, type Workplace } from '@/domain/profile/edit-job';
import { REST_OF_US_CODE } from '@/domain/tables/pay-table-schema';
import type { Tables } from '@/domain/tables/tables-schema';
import { suggestTaxLocation } from '@/domain/tax/suggest-tax-location';
import { taxLocationSchema, type TaxLocation } from '@/domain/tax/tax-location';
import { useTables } from '@/store/tables/active-tables';

import type { OnboardingStepProps } from '../onboarding-form';

/** Assumes that the user lives at the workplace. Null for an area that spans several states. */
function getInitialTaxLocation(tables: Tables, { locality, town }: Workplace): TaxLocation | null {
  if (town) return suggestTaxLocation(tables, { home: town, work: town });
  const [stateCode, ...otherStateCodes] = listLocalityStateCodes(locality);
  if (!stateCode || otherStateCodes.length > 0) return null;
  return taxLocationSchema.parse({ homeStateCode: stateCode, workStateCode: stateCode });
}

export function WorkplaceStep({ draft, errors, payTable, onChange }: OnboardingStepProps) {
  const tables = useTables();

  /** A new search clears the choice. A search without a match chooses Rest of US, as its notice says. */
  function changeQuery(workplaceQuery: string) {
    onChange({
      workplaceQuery,
      hasChosenWorkplace:
        workplaceQuery.trim() !== '' && searchWorkplaces(payTable, workplaceQuery).length === 0,
      position: { ...draft.position, localityCode: REST_OF_US_CODE, dutyStation: undefined },
      taxLocation: null,
    });
  }

  function selectWorkplace(workplace: Workplace) {
    Keyboard.dismiss();
    onChange({
      hasChosenWorkplace: true,
      position: { ...draft.position, localityCode: workplace.locality.code, dutyStation: workplace.town },
      taxLocation: getInitialTaxLocation(tables, workplace),
    });
  }

  return (
    <LocalitySearch
      payTable={payTable}
      query={draft.workplaceQuery}
      onChangeQuery={changeQuery}
      selectedPosition={draft.hasChosenWorkplace ? draft.position : undefined}
      onSelect={selectWorkplace}
      error={errors.hasChosenWorkplace?.message}
    />
  );
}
