import type { SelectOption } from '@/components/ui';
import type { PayrollProvider } from '@/domain/dates/pay-dates';
import { getLocality } from '@/domain/pay/locality';
import type { Position } from '@/domain/pay/position';
import { REST_OF_US_CODE, type Locality, type PayTable } from '@/domain/tables/pay-table-schema';

/** "GS-12 step 4" */
export function formatGradeAndStep({ grade, step }: Pick<Position, 'grade' | 'step'>): string {
  return `GS-${grade} step ${step}`;
}

/** The area's name without its list of states. */
export function getLocalityName({ code, name }: Locality): string {
  if (code === REST_OF_US_CODE) return 'Rest of US';
  return (name.split(',')[0] ?? name).replace('State of ', '').replaceAll('--', '–');
}

/** The duty station, or the locality pay area when no town was chosen. */
export function getWorkplaceName(payTable: PayTable, { dutyStation, localityCode }: Position): string {
  if (dutyStation) return `${dutyStation.name}, ${dutyStation.stateCode}`;
  return getLocalityName(getLocality(payTable, localityCode));
}

/** "GS-12 step 4 · Arlington, VA" */
export function formatPosition(payTable: PayTable, position: Position): string {
  return `${formatGradeAndStep(position)} · ${getWorkplaceName(payTable, position)}`;
}

export const PAYROLL_PROVIDER_OPTIONS: readonly SelectOption<PayrollProvider>[] = [
  { value: 'dfas_friday', label: 'DFAS, Friday', description: 'VA, HHS and much of Defense' },
  { value: 'dfas_thursday', label: 'DFAS, Thursday', description: 'Much of the Army' },
  { value: 'nfc', label: 'NFC, Monday', description: 'USDA, DHS, Justice, Treasury and Commerce' },
  { value: 'ibc_tuesday', label: 'Interior Business Center, Tuesday', description: 'Pay groups 1 and 4' },
  { value: 'ibc_friday', label: 'Interior Business Center, Friday', description: 'Pay groups 2 and 3' },
  { value: 'gsa', label: 'GSA, Friday', description: 'GSA and the agencies it serves' },
];
