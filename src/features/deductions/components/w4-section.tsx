import { formatDollars } from '@/components/format';
import { FILING_STATUS_OPTIONS } from '@/components/paycheck';
import { Card, ListGroup, OptionList, SectionHeader, StepperRow, SwitchRow } from '@/components/ui';
import { toCents } from '@/domain/money/cents';
import { MAXIMUM_DEPENDENT_COUNT, type W4 } from '@/domain/profile/deductions';
import { calculateDependentCredits } from '@/domain/tax/federal-tax';

import type { DraftProps } from '../hooks/use-deductions-draft';
import { AmountField } from './amount-field';
import { DeductionCard } from './deduction-card';

interface StepProps extends DraftProps {
  onChange: (changes: Partial<W4>) => void;
}

function DependentsStep({ draft, onChange }: StepProps) {
  const { childCount, otherDependentCount, dependentCredits } = draft.deductions.w4;
  const { perChild, otherDependent } = draft.rules.incomeTax.childTaxCredit;

  function changeCounts(counts: Pick<W4, 'childCount' | 'otherDependentCount'>) {
    onChange({
      ...counts,
      dependentCredits: calculateDependentCredits(draft.rules, counts.childCount, counts.otherDependentCount),
    });
  }

  return (
    <Card>
      <StepperRow
        label="Children under 17"
        subtitle={`${formatDollars(toCents(perChild))} each`}
        value={childCount}
        maximum={MAXIMUM_DEPENDENT_COUNT}
        onChange={(count) => changeCounts({ childCount: count, otherDependentCount })}
      />
      <StepperRow
        label="Other dependents"
        subtitle={`${formatDollars(toCents(otherDependent))} each`}
        value={otherDependentCount}
        maximum={MAXIMUM_DEPENDENT_COUNT}
        onChange={(count) => changeCounts({ childCount, otherDependentCount: count })}
      />
      <AmountField
        draft={draft}
        label="Step 3 total"
        hint="Payroll uses the dollar amount on your form. If yours differs, type it."
        isAnnual
        value={dependentCredits}
        onChange={(amount) => onChange({ dependentCredits: amount })}
      />
    </Card>
  );
}

function AdjustmentsStep({ draft, onChange }: StepProps) {
  const { w4 } = draft.deductions;
  return (
    <Card>
      <AmountField
        draft={draft}
        label="4(a) Other income"
        hint="Interest, dividends or a pension, not other jobs."
        isAnnual
        value={w4.otherIncome}
        onChange={(otherIncome) => onChange({ otherIncome })}
      />
      <AmountField
        draft={draft}
        label="4(b) Deductions"
        hint="Only the part above the standard deduction."
        isAnnual
        value={w4.deductions}
        onChange={(deductions) => onChange({ deductions })}
      />
      <AmountField
        draft={draft}
        label="4(c) Extra withholding"
        unit="a paycheck"
        value={w4.extraWithholding}
        onChange={(extraWithholding) => onChange({ extraWithholding })}
      />
    </Card>
  );
}

export function W4Section({ draft }: DraftProps) {
  const { w4 } = draft.deductions;
  const changeW4 = (changes: Partial<W4>) => draft.changeDeductions({ w4: { ...w4, ...changes } });
  return (
    <>
      <DeductionCard
        title="Federal income tax"
        icon="document-text-outline"
        description="Copy the Form W-4 that you gave payroll. Changes here don’t reach your agency."
        paycheck={draft.paycheck}
        kinds={['federal_tax']}
      />
      <SectionHeader title="Step 1 · Filing status" />
      <OptionList
        options={FILING_STATUS_OPTIONS}
        value={w4.filingStatus}
        onChange={(filingStatus) => changeW4({ filingStatus })}
      />
      {!w4.isExempt && (
        <>
          <SectionHeader title="Step 2 · Multiple jobs or spouse works" />
          <ListGroup>
            <SwitchRow
              title="Box 2(c) is checked"
              subtitle="For two jobs with similar pay"
              isOn={w4.hasMultipleJobs}
              onChange={(hasMultipleJobs) => changeW4({ hasMultipleJobs })}
            />
          </ListGroup>
          <SectionHeader title="Step 3 · Dependents" />
          <DependentsStep draft={draft} onChange={changeW4} />
          <SectionHeader title="Step 4 · Other adjustments" />
          <AdjustmentsStep draft={draft} onChange={changeW4} />
        </>
      )}
      <ListGroup>
        <SwitchRow
          title="Exempt from withholding"
          subtitle="Only if you owed no federal income tax last year and expect none this year"
          isOn={w4.isExempt}
          onChange={(isExempt) => changeW4({ isExempt })}
        />
      </ListGroup>
    </>
  );
}
