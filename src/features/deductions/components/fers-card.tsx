import { formatRate } from '@/components/format';
import { RETIREMENT_PLAN_LABELS } from '@/components/paycheck';
import { Column, Divider, RadioRow, SwitchRow } from '@/components/ui';
import { retirementPlanSchema } from '@/domain/tables/common-schemas';

import type { DraftProps } from '../hooks/use-deductions-draft';
import { DeductionCard } from './deduction-card';

export function FersCard({ draft }: DraftProps) {
  const { retirementPlan, isSpecialCategory } = draft.profile;
  const rates = draft.rules.fersContribution[isSpecialCategory ? 'specialCategory' : 'regular'];
  return (
    <DeductionCard
      title="FERS pension"
      icon="shield-checkmark-outline"
      paycheck={draft.paycheck}
      kinds={['fers']}
    >
      <Column gap={0}>
        <Column gap={0} role="radiogroup" aria-label="Retirement plan">
          {retirementPlanSchema.options.map((plan) => (
            <RadioRow
              key={plan}
              title={RETIREMENT_PLAN_LABELS[plan].hired}
              titleNote={RETIREMENT_PLAN_LABELS[plan].name}
              value={formatRate(rates[plan])}
              isSelected={plan === retirementPlan}
              onSelect={() => draft.changeProfile({ retirementPlan: plan })}
            />
          ))}
        </Column>
        <Divider />
        <SwitchRow
          title="Special category"
          subtitle="Law enforcement, firefighters, air traffic controllers and CBP officers"
          isOn={isSpecialCategory}
          onChange={(isOn) => draft.changeProfile({ isSpecialCategory: isOn })}
        />
      </Column>
    </DeductionCard>
  );
}
