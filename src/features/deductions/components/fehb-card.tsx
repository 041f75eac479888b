import { formatMoney, formatMonthDay } from '@/components/format';
import { FEHB_ENROLLMENT_LABELS } from '@/components/paycheck';
import { Notice, SegmentedControl, SelectField, Text } from '@/components/ui';
import { FEHB_ENROLLMENT_TYPES, findFehbEnrollment, isFehbPlanDiscontinued } from '@/domain/benefits/fehb';
import { getPayPeriod } from '@/domain/dates/pay-periods';
import { toCents } from '@/domain/money/cents';
import { findLine } from '@/domain/paycheck/paycheck';
import type { FehbElection } from '@/domain/profile/deductions';
import { getFehbPlans } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';

import type { DraftProps } from '../hooks/use-deductions-draft';
import { AmountField } from './amount-field';
import { DeductionCard } from './deduction-card';

const SOURCE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'plan', label: 'Pick a plan' },
  { value: 'typed', label: 'Type cost' },
] as const;

const ENROLLMENT_OPTIONS = FEHB_ENROLLMENT_TYPES.map((value) => ({
  value,
  label: FEHB_ENROLLMENT_LABELS[value],
}));

function PlanFields({
  draft,
  onChange,
}: DraftProps & { onChange: (enrollmentCode: string | undefined) => void }) {
  const { tables, paycheck } = draft;
  const planYear = getPayPeriod(useToday()).leaveYear;
  const { year, plans } = getFehbPlans(tables, planYear);
  const enrollment = findFehbEnrollment(tables, draft.deductions.fehb.enrollmentCode, planYear);
  const type = enrollment?.type ?? 'self';
  const planNames = [...new Set(plans.map(({ name }) => name))];
  const chargedEnrollment = findLine(paycheck, 'fehb')?.enrollment;
  const error = draft.errors.deductions?.fehb?.enrollmentCode?.message;

  return (
    <>
      <SelectField
        label="Plan"
        description={`Nationwide plans for ${year}. For a regional plan or an HMO, type the premium instead.`}
        options={planNames.map((name) => ({ value: name, label: name }))}
        value={enrollment?.plan.name}
        onChange={(name) =>
          name !== enrollment?.plan.name && onChange(plans.find((plan) => plan.name === name)?.[type].code)
        }
      />
      {error && <Notice tone="danger" message={error} />}
      {enrollment && (
        <>
          <SelectField
            label="Option"
            description="Your share each paycheck."
            placeholder={enrollment.plan.option}
            options={plans
              .filter(({ name }) => name === enrollment.plan.name)
              .map((plan) => ({
                value: plan[type].code,
                label: plan.option,
                description: `Enrollment code ${plan[type].code}`,
                detail: formatMoney(toCents(plan[type].biweeklyPremium)),
              }))}
            value={enrollment.plan[type].code}
            onChange={onChange}
          />
          <SegmentedControl
            accessibilityLabel="Enrollment"
            options={ENROLLMENT_OPTIONS}
            value={type}
            onChange={(nextType) => onChange(enrollment.plan[nextType].code)}
          />
          {isFehbPlanDiscontinued(tables, enrollment, planYear) && (
            <Notice
              tone="warning"
              message={`This option isn’t in the ${year} list, so its ${enrollment.year} premium is used. Choose your new plan.`}
            />
          )}
          {chargedEnrollment && chargedEnrollment.premium !== enrollment.premium && (
            <Text variant="caption" color="textMuted">
              Your {formatMonthDay(paycheck.payday.payDate)} paycheck still has the {chargedEnrollment.year}{' '}
              premium. After it you pay {formatMoney(enrollment.premium)}.
            </Text>
          )}
        </>
      )}
    </>
  );
}

export function FehbCard({ draft }: DraftProps) {
  const { fehb } = draft.deductions;
  const changeFehb = (changes: Partial<FehbElection>) =>
    draft.changeDeductions({ fehb: { ...fehb, ...changes } });
  return (
    <DeductionCard
      title="Health plan (FEHB)"
      icon="medkit-outline"
      paycheck={draft.paycheck}
      kinds={['fehb']}
    >
      <SegmentedControl
        accessibilityLabel="Health plan"
        options={SOURCE_OPTIONS}
        value={fehb.source}
        onChange={(source) => changeFehb({ source })}
      />
      {fehb.source === 'plan' && (
        <PlanFields draft={draft} onChange={(enrollmentCode) => changeFehb({ enrollmentCode })} />
      )}
      {fehb.source === 'typed' && (
        <AmountField
          draft={draft}
          label="Premium each paycheck"
          hint="Your share, from the FEHB line of your statement."
          value={fehb.typedPremium}
          onChange={(typedPremium) => changeFehb({ typedPremium })}
        />
      )}
    </DeductionCard>
  );
}
