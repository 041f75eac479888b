import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ShortfallNotice } from '@/components/paycheck';
import { formatGradeAndStep } from '@/components/position/position-texts';
import { TaxLocationSheet } from '@/components/position/tax-location-field';
import { describeLocalTaxGap } from '@/components/tax-location';
import { Notice } from '@/components/ui';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import type { Job } from '@/domain/profile/profile';
import { findLocalTaxGaps } from '@/domain/tax/local-tax-gaps';
import type { TaxLocation } from '@/domain/tax/tax-location';
import { useTables } from '@/store/tables/active-tables';

interface PaycheckNoticesProps {
  job: Job;
  paycheck: Paycheck;
  onChangeTaxLocation: (location: TaxLocation) => void;
}

/** Whatever makes the take-home figure differ from what the user would expect. */
export function PaycheckNotices({ job, paycheck, onChangeTaxLocation }: PaycheckNoticesProps) {
  const navigation = useNavigation();
  const tables = useTables();
  const [isEditingTaxLocation, setIsEditingTaxLocation] = useState(false);
  const [gap] = findLocalTaxGaps(tables, job.taxLocation);
  const paidStepText = formatGradeAndStep(paycheck.position);
  return (
    <>
      {paidStepText !== formatGradeAndStep(job.position) && (
        <Notice message={`This paycheck covers a pay period at ${paidStepText}.`} />
      )}
      {gap && (
        <Notice
          tone="warning"
          {...describeLocalTaxGap(gap, job.taxLocation)}
          action={{ label: 'Add local tax', onPress: () => setIsEditingTaxLocation(true) }}
        />
      )}
      <ShortfallNotice
        shortfall={paycheck.shortfall}
        action={{ label: 'Edit deductions', onPress: () => navigation.navigate('Deductions') }}
      />
      <TaxLocationSheet
        isOpen={isEditingTaxLocation}
        onClose={() => setIsEditingTaxLocation(false)}
        value={job.taxLocation}
        onChange={onChangeTaxLocation}
      />
    </>
  );
}
