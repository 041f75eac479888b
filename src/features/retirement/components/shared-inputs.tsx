import { useState } from 'react';

import { formatDate } from '@/components/format';
import { EQUAL_WIDTH, YearlyRaiseField } from '@/components/tools';
import {
  AdaptiveRow,
  Chip,
  ChipGroup,
  DateField,
  MoneyField,
  NumberField,
  SelectButton,
  Sheet,
} from '@/components/ui';

import type { CivilDate } from '@/domain/dates/civil-date';
import { getAnniversary } from '@/domain/dates/date-bounds';
import { checkSeparationDate } from '@/domain/retirement/date-checks';
import { FULL_RETIREMENT_AGE, type RetirementFacts } from '@/domain/retirement/eligibility';
import type { RetirementOutlook } from '@/domain/retirement/outlook';
import { RETIREMENT_LIMITS } from '@/domain/retirement/retirement-settings';
import { useToday } from '@/store/clock';
import { retirementRecord, updateRetirementSettings } from '@/store/planning/retirement';
import { spacing } from '@/theme';

import { describeDateProblem } from '../retirement-texts';
import { DatesForm } from './dates-form';

const SHORTCUT_AGES = [60, FULL_RETIREMENT_AGE];

interface SeparationDateFieldProps {
  label: string;
  value: CivilDate;
  onChange: (date: CivilDate | undefined) => void;
  facts: Partial<RetirementFacts>;
  /** Those in the past are left out. Choosing a default clears the stored date, so that it follows the profile again. */
  shortcuts: readonly { label: string; date: CivilDate; isDefault?: boolean }[];
}

export function SeparationDateField({ label, value, onChange, facts, shortcuts }: SeparationDateFieldProps) {
  const today = useToday();
  // A shortcut that does not change the date remounts the field, to discard invalid text.
  const [resetCount, setResetCount] = useState(0);
  return (
    <>
      <DateField
        key={resetCount}
        label={label}
        value={value}
        onChange={onChange}
        isRequired
        validate={(date) => describeDateProblem(checkSeparationDate(date, facts, today))}
      />
      <ChipGroup accessibilityLabel={`${label} shortcuts`}>
        {shortcuts
          .filter(
            ({ date }, index) =>
              date >= today && shortcuts.findIndex((other) => other.date === date) === index,
          )
          .map((shortcut) => (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              isSelected={shortcut.date === value}
              onPress={() => {
                if (shortcut.date === value) setResetCount(resetCount + 1);
                onChange(shortcut.isDefault ? undefined : shortcut.date);
              }}
            />
          ))}
      </ChipGroup>
    </>
  );
}

export function RetirementDateField({ outlook }: { outlook: RetirementOutlook }) {
  const { facts, fullEligibility, retirementDate, career } = outlook;
  const isEligible = fullEligibility.date <= career.today;
  return (
    <SeparationDateField
      label="Retirement date"
      value={retirementDate}
      onChange={(date) => updateRetirementSettings({ retirementDate: date })}
      facts={facts}
      shortcuts={[
        {
          label: isEligible ? 'Today' : 'First eligible',
          date: isEligible ? career.today : fullEligibility.date,
          isDefault: true,
        },
        ...SHORTCUT_AGES.map((age) => ({ label: `At ${age}`, date: getAnniversary(facts.birthDate, age) })),
      ]}
    />
  );
}

/** The birth and service dates, beside the yearly raise. */
export function FactsRow({ outlook: { facts } }: { outlook: RetirementOutlook }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <AdaptiveRow gap={spacing.sm}>
      <SelectButton
        label="Service since"
        valueText={formatDate(facts.serviceDate)}
        onPress={() => setIsOpen(true)}
        style={EQUAL_WIDTH}
      />
      <YearlyRaiseField style={EQUAL_WIDTH} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Birth date and service">
        <DatesForm submitLabel="Save" onSaved={() => setIsOpen(false)} />
      </Sheet>
    </AdaptiveRow>
  );
}

export function SocialSecurityField() {
  return (
    <MoneyField
      label="Social Security at 62"
      unit="a month"
      hint="From your statement at ssa.gov. It also sets the FERS supplement."
      value={retirementRecord.useSelector((settings) => settings.monthlyBenefitAt62)}
      onChange={(monthlyBenefitAt62) => updateRetirementSettings({ monthlyBenefitAt62 })}
      maximum={RETIREMENT_LIMITS.monthlyBenefit}
    />
  );
}

export function TspBalanceField() {
  return (
    <MoneyField
      label="TSP balance today"
      value={retirementRecord.useSelector((settings) => settings.tspBalance)}
      onChange={(tspBalance) => updateRetirementSettings({ tspBalance })}
      maximum={RETIREMENT_LIMITS.tspBalance}
    />
  );
}

const PERCENT_LABELS = {
  returnPercent: 'Yearly return',
  inflationPercent: 'Inflation',
  withdrawalPercent: 'TSP withdrawn each year',
};

export function PercentField({ name }: { name: keyof typeof PERCENT_LABELS }) {
  return (
    <NumberField
      label={PERCENT_LABELS[name]}
      unit="%"
      value={retirementRecord.useSelector((settings) => settings[name])}
      onChange={(percent) => updateRetirementSettings({ [name]: percent })}
      maximum={RETIREMENT_LIMITS[name]}
      style={EQUAL_WIDTH}
    />
  );
}
