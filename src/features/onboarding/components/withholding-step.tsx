import { PayrollProviderField } from '@/components/position/payroll-provider-field';
import { listRetirementPlanOptions } from '@/components/position/position-texts';
import { Footnote, OptionList, SectionHeader, SegmentedControl } from '@/components/ui';
import { getYear } from '@/domain/dates/civil-date';
import { DEFAULT_DEDUCTIONS } from '@/domain/profile/deductions';
import { getFederalRules } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { useTables } from '@/store/tables/active-tables';

import type { OnboardingStepProps } from '../onboarding-form';

const FILING_STATUS_OPTIONS = [
  { value: 'single', label: 'Single' },
  { value: 'married_joint', label: 'Married, joint' },
  { value: 'head_household', label: 'Head of household' },
] as const;

export function WithholdingStep({ draft, onChange }: OnboardingStepProps) {
  const rules = getFederalRules(useTables(), getYear(useToday()));
  return (
    <>
      <SectionHeader title="Filing status on your W-4" />
      <SegmentedControl
        accessibilityLabel="Filing status"
        options={FILING_STATUS_OPTIONS}
        value={draft.filingStatus}
        onChange={(filingStatus) => onChange({ filingStatus })}
      />
      <SectionHeader title="Pension (Federal Employees Retirement System)" />
      <OptionList
        options={listRetirementPlanOptions(rules.fers.regular)}
        value={draft.retirementPlan}
        onChange={(retirementPlan) => onChange({ retirementPlan })}
      />
      <PayrollProviderField
        value={draft.payrollProvider}
        onChange={(payrollProvider) => onChange({ payrollProvider })}
      />
      <Footnote icon="leaf-outline">
        This starts with the automatic {DEFAULT_DEDUCTIONS.tsp.traditionalPercent}% to your Thrift Savings
        Plan (TSP). You can change it and add insurance next.
      </Footnote>
    </>
  );
}
