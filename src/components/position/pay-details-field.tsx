import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  Button,
  ListGroup,
  MoneyField,
  SectionHeader,
  SelectButton,
  Sheet,
  SwitchRow,
} from '@/components/ui';
import {
  AVAILABILITY_PAY_SERIES,
  MAXIMUM_SALARY_OVERRIDE_CENTS,
  MINIMUM_SALARY_OVERRIDE_CENTS,
  type Position,
} from '@/domain/pay/position';
import type { Cents } from '@/domain/money/cents';
import { calculateSalary, listSpecialRateOffers } from '@/domain/pay/salary';
import type { PayTable } from '@/domain/tables/pay-table-schema';

import { AgencyField } from './catalog-fields';
import { SpecialRateOffers } from './special-rate-offers';

interface PayDetailsProps {
  payTable: PayTable;
  position: Position;
  onChange: (position: Position) => void;
}

function summarizePayDetails(payTable: PayTable, position: Position): string {
  const salary = calculateSalary(payTable, position);
  if (salary.source === 'override') return 'SF-50 salary';
  if (salary.source === 'special_rate') return 'Special rate';
  if (listSpecialRateOffers(payTable, position).length > 0) return 'Special rate may apply';
  return position.isLawEnforcementOfficer ? 'Law enforcement' : 'Standard GS';
}

function PayDetailsForm({ payTable, position, onChange }: PayDetailsProps) {
  const updatePosition = (changes: Partial<Position>) => onChange({ ...position, ...changes });
  return (
    <>
      <AgencyField value={position.agencyCode} onChange={(agencyCode) => updatePosition({ agencyCode })} />
      <SpecialRateOffers payTable={payTable} position={position} onChange={onChange} />
      <SectionHeader title="Your salary" />
      <ListGroup variant="inset">
        <SwitchRow
          title="Law enforcement officer"
          subtitle="Higher base rates at grades 3 to 10."
          isOn={position.isLawEnforcementOfficer}
          onChange={(isLawEnforcementOfficer) => updatePosition({ isLawEnforcementOfficer })}
        />
        {AVAILABILITY_PAY_SERIES.includes(position.series ?? '') && (
          <SwitchRow
            title="Availability pay (LEAP)"
            subtitle="For criminal investigators."
            isOn={position.hasAvailabilityPay}
            onChange={(hasAvailabilityPay) => updatePosition({ hasAvailabilityPay })}
          />
        )}
        <SwitchRow
          title="Use the salary on my SF-50"
          subtitle="For a special or retained rate that isn’t listed."
          isOn={position.salaryOverride !== undefined}
          onChange={(isOn) =>
            updatePosition({
              salaryOverride: isOn ? calculateSalary(payTable, position).annualRate : undefined,
            })
          }
        />
      </ListGroup>
      {position.salaryOverride !== undefined && (
        <MoneyField
          label="Adjusted basic pay"
          hint="Block 20C of your SF-50."
          unit="a year"
          value={position.salaryOverride}
          minimum={MINIMUM_SALARY_OVERRIDE_CENTS as Cents}
          maximum={MAXIMUM_SALARY_OVERRIDE_CENTS as Cents}
          onChange={(salaryOverride) => updatePosition({ salaryOverride })}
        />
      )}
      <SectionHeader title="Overtime rules" />
      <OvertimeRuleSwitches position={position} onChange={onChange} />
    </>
  );
}

export function OvertimeRuleSwitches({ position, onChange }: Omit<PayDetailsProps, 'payTable'>) {
  return (
    <ListGroup variant="inset">
      <SwitchRow
        title="FLSA non-exempt"
        subtitle="Block 35 of your SF-50 shows N. Your overtime rate has no cap."
        isOn={position.flsaStatus === 'non_exempt'}
        onChange={(isOn) => onChange({ ...position, flsaStatus: isOn ? 'non_exempt' : 'exempt' })}
      />
      <SwitchRow
        title="Designated emergency work"
        subtitle="The premium pay cap applies to the year, not to each paycheck."
        isOn={position.premiumCapBasis === 'annual'}
        onChange={(isOn) => onChange({ ...position, premiumCapBasis: isOn ? 'annual' : 'biweekly' })}
      />
    </ListGroup>
  );
}

export function PayDetailsField({ style, ...props }: PayDetailsProps & { style?: StyleProp<ViewStyle> }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <SelectButton
        label="Pay rate"
        valueText={summarizePayDetails(props.payTable, props.position)}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title="Pay rate">
        <PayDetailsForm {...props} />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
