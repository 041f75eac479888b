import { formatDollars, formatMoney } from '@/components/format';
import { Column, Divider, StepperRow, SwitchRow, Text } from '@/components/ui';
import { toCents } from '@/domain/money/cents';
import type { FegliLine } from '@/domain/paycheck/lines';
import { findLine } from '@/domain/paycheck/paycheck';
import { MAXIMUM_FEGLI_MULTIPLE, type FegliElection } from '@/domain/profile/deductions';
import { spacing } from '@/theme';

import { hasFegliOptions } from '../form-schema';
import type { DraftProps } from '../hooks/use-deductions-draft';
import { DraftBirthDateField } from './draft-birth-date-field';
import { DeductionCard } from './deduction-card';

const KINDS: FegliLine['kind'][] = ['fegli_basic', 'fegli_option_a', 'fegli_option_b', 'fegli_option_c'];

function formatMultiple(multiple: number): string {
  return multiple === 0 ? 'No' : `${multiple}×`;
}

interface MultipleRowProps {
  label: string;
  description: string;
  value: number;
  onChange: (multiple: number) => void;
}

/** The description runs below the stepper, because it is too long to sit beside it. */
function MultipleRow({ description, ...stepperProps }: MultipleRowProps) {
  return (
    <Column gap={spacing.xs} style={{ paddingVertical: spacing.md }}>
      <StepperRow {...stepperProps} maximum={MAXIMUM_FEGLI_MULTIPLE} formatValue={formatMultiple} />
      <Text variant="caption" color="textMuted">
        {description}
      </Text>
    </Column>
  );
}

export function FegliCard({ draft }: DraftProps) {
  const { fegli } = draft.deductions;
  const rules = draft.rules.fegli;
  const changeFegli = (changes: Partial<FegliElection>) =>
    draft.changeDeductions({ fegli: { ...fegli, ...changes } });
  const formatRuleAmount = (dollars: number) => formatDollars(toCents(dollars));

  /** The coverage and cost of an elected part, or else `description`. */
  function describeCoverage(kind: FegliLine['kind'], description: string) {
    const cost = findLine(draft.paycheck, kind)?.cost;
    if (!cost) return description;
    const coverage =
      cost.childCoverage === undefined
        ? `${formatDollars(cost.coverage)} of coverage`
        : `${formatDollars(cost.coverage)} for a spouse, ${formatDollars(cost.childCoverage)} for each child`;
    return `${coverage} · ${formatMoney(cost.premium)}`;
  }

  return (
    <DeductionCard
      title="Life insurance (FEGLI)"
      icon="umbrella-outline"
      paycheck={draft.paycheck}
      kinds={KINDS}
    >
      <Column gap={0}>
        <SwitchRow
          title="Basic"
          subtitle={describeCoverage('fegli_basic', 'About a year’s salary. Options A, B and C need it.')}
          isOn={fegli.hasBasic}
          onChange={(hasBasic) => changeFegli({ hasBasic })}
        />
        {fegli.hasBasic && (
          <>
            <Divider />
            <SwitchRow
              title="Option A"
              emphasis="plain"
              subtitle={describeCoverage('fegli_option_a', `Adds ${formatRuleAmount(rules.optionACoverage)}`)}
              isOn={fegli.hasOptionA}
              onChange={(hasOptionA) => changeFegli({ hasOptionA })}
            />
            <Divider />
            <MultipleRow
              label="Option B"
              description={describeCoverage('fegli_option_b', 'Multiples of your salary')}
              value={fegli.optionBMultiple}
              onChange={(optionBMultiple) => changeFegli({ optionBMultiple })}
            />
            <Divider />
            <MultipleRow
              label="Option C"
              description={describeCoverage('fegli_option_c', 'For your spouse and children')}
              value={fegli.optionCMultiple}
              onChange={(optionCMultiple) => changeFegli({ optionCMultiple })}
            />
          </>
        )}
      </Column>
      {hasFegliOptions(fegli) && <DraftBirthDateField draft={draft} />}
    </DeductionCard>
  );
}
