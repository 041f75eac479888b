import { formatDollars, formatMonthDay } from '@/components/format';
import { LINE_KIND_LABELS } from '@/components/paycheck';
import { AdaptiveRow, SegmentedControl } from '@/components/ui';
import { getAccountLimit, type PretaxAccount } from '@/domain/benefits/pretax-accounts';
import { getAgeAtYearEnd } from '@/domain/benefits/tsp';
import type { AccountLine } from '@/domain/paycheck/lines';
import { findLine } from '@/domain/paycheck/paycheck';

import type { DraftProps } from '../hooks/use-deductions-draft';
import { AmountField } from './amount-field';
import { DeductionCard } from './deduction-card';

const HSA_COVERAGE_OPTIONS = [
  { value: 'self', label: 'Self-only HSA' },
  { value: 'family', label: 'Family HSA' },
] as const;

export function DentalVisionCard({ draft }: DraftProps) {
  const { deductions, changeDeductions } = draft;
  return (
    <DeductionCard
      title="Dental and vision"
      icon="glasses-outline"
      description="Your FEDVIP premiums, each paycheck."
      paycheck={draft.paycheck}
      kinds={['dental', 'vision']}
    >
      <AdaptiveRow>
        <AmountField
          draft={draft}
          label="Dental"
          isInRow
          value={deductions.dentalPremium}
          onChange={(dentalPremium) => changeDeductions({ dentalPremium })}
        />
        <AmountField
          draft={draft}
          label="Vision"
          isInRow
          value={deductions.visionPremium}
          onChange={(visionPremium) => changeDeductions({ visionPremium })}
        />
      </AdaptiveRow>
    </DeductionCard>
  );
}

function AccountField({
  draft,
  account,
  kind,
}: DraftProps & { account: PretaxAccount; kind: AccountLine['kind'] }) {
  const { deductions, payYear } = draft;
  const age = getAgeAtYearEnd(draft.profile.birthDate, payYear.year);
  const limit = formatDollars(getAccountLimit(draft.rules, account, deductions.hsaCoverage, age));
  const yearlyAmount = payYear.deductions.find(({ line }) => line.kind === kind)?.amount;
  const limitedPaycheck = payYear.paychecks.find((paycheck) => {
    const line = findLine(paycheck, kind);
    return line && line.yearToDateContributions + line.elected > line.annualLimit;
  });

  let hint = `Up to ${limit} a year`;
  if (limitedPaycheck)
    hint = `Reaches the ${limit} limit on ${formatMonthDay(limitedPaycheck.payday.payDate)}`;
  else if (yearlyAmount) hint = `${formatDollars(yearlyAmount)} a year, of the ${limit} limit`;
  return (
    <AmountField
      draft={draft}
      label={LINE_KIND_LABELS[kind]}
      hint={hint}
      value={deductions[account]}
      onChange={(amount) => draft.changeDeductions({ [account]: amount })}
    />
  );
}

export function SpendingAccountsCard({ draft }: DraftProps) {
  const { hsa, hsaCoverage } = draft.deductions;
  return (
    <DeductionCard
      title="FSA and HSA"
      icon="card-outline"
      description="What goes into flexible spending and health savings accounts each paycheck, before tax."
      paycheck={draft.paycheck}
      kinds={['health_care_fsa', 'dependent_care_fsa', 'hsa']}
    >
      <AccountField draft={draft} account="healthCareFsa" kind="health_care_fsa" />
      <AccountField draft={draft} account="dependentCareFsa" kind="dependent_care_fsa" />
      <AccountField draft={draft} account="hsa" kind="hsa" />
      {hsa > 0 && (
        <SegmentedControl
          accessibilityLabel="HSA coverage"
          options={HSA_COVERAGE_OPTIONS}
          value={hsaCoverage}
          onChange={(coverage) => draft.changeDeductions({ hsaCoverage: coverage })}
        />
      )}
    </DeductionCard>
  );
}
