import { formatRate } from '@/components/format';
import { FILING_STATUS_OPTIONS, RETIREMENT_PLAN_LABELS } from '@/components/paycheck';
import { PayrollProviderField } from '@/components/position/payroll-provider-field';
import { Footnote, OptionList, SectionHeader } from '@/components/ui';
import { getYear } from '@/domain/dates/civil-date';
import { DEFAULT_DEDUCTIONS } from '@/domain/profile/deductions';
import { retirementPlanSchema } from '@/domain/tables/common-schemas';
import { getFederalRules } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { useTables } from '@/store/tables/active-tables';

import type { OnboardingStepProps } from '../onboarding-form';

export function WithholdingStep({ draft, onChange }: OnboardingStepProps) {
  const rules = getFederalRules(useTables(), getYear(useToday()));
  return (
    <>
      <SectionHeader title="Filing status on your W-4" />
      <OptionList
        options={FILING_STATUS_OPTIONS}
        value={draft.filingStatus}
        onChange={(filingStatus) => onChange({ filingStatus })}
      />
      <SectionHeader title="Pension (Federal Employees Retirement System)" />
      <OptionList
        options={retirementPlanSchema.options.map((plan) => ({
          value: plan,
          label: RETIREMENT_PLAN_LABELS[plan].hired,
          labelNote: RETIREMENT_PLAN_LABELS[plan].name,
          detail: formatRate(rules.fersContribution.regular[plan]),
        }))}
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
