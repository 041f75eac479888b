import { useMemo } from 'react';

import { formatCount, formatDate, formatDollars, formatNumber } from '@/components/format';
import { createMoneyRow, createPlusRow, createResultRow } from '@/components/paycheck/explanation';
import { ArithmeticDisclosure, Assumptions, ToolHero } from '@/components/tools';
import { Card, Deferred, MoneyField, Notice, Screen, SectionHeader, StatRow } from '@/components/ui';
import { createCivilDate, getYear } from '@/domain/dates/civil-date';
import { estimateEarlyRetirement, type EarlyRetirement } from '@/domain/retirement/early-retirement';
import type { RetirementOutlook } from '@/domain/retirement/outlook';
import { RETIREMENT_LIMITS } from '@/domain/retirement/retirement-settings';
import { updateRetirementSettings, useRetirementOutlook } from '@/store/planning/retirement';

import { BreakEvenCard } from '../components/break-even-card';
import { DatesSetup } from '../components/dates-setup';
import { LumpSumBar, LumpSumLines } from '../components/lump-sum-taxes';
import { FactsRow, SeparationDateField, SocialSecurityField } from '../components/shared-inputs';
import {
  describeCareerPath,
  describeFullEligibility,
  describeRequirement,
  describeVesting,
  LUMP_SUM_TAX_ASSUMPTION,
} from '../retirement-texts';

const TITLE = 'Early retirement';

function describeEarlyEligibility({ earlyEligibility }: EarlyRetirement, outlook: RetirementOutlook) {
  const { today } = outlook.career;
  if (outlook.fullEligibility.date <= today) {
    return {
      answer: 'You can already retire',
      note: 'You qualify for a full annuity without VERA, and can still take an incentive.',
    };
  }
  if (!earlyEligibility) {
    return {
      answer: 'VERA won’t apply',
      note: `It needs age 50 with 20 years, or any age with 25, and you can retire without it by then. ${describeFullEligibility(outlook)}`,
    };
  }
  const requirement = describeRequirement(earlyEligibility);
  return earlyEligibility.date <= today
    ? {
        answer: 'You qualify now',
        note: `You’ve met the rule of ${requirement}. It’s open only while your agency offers it.`,
      }
    : {
        answer: `From ${formatDate(earlyEligibility.date)}`,
        note: `That’s when you meet the rule of ${requirement}. It’s open only while your agency offers it.`,
      };
}

/** Why the chosen last day brings no immediate, unreduced annuity, if it does not. */
function describeShortfall(
  { annuity, earlyEligibility }: EarlyRetirement,
  outlook: RetirementOutlook,
): string | undefined {
  if (!annuity) return describeVesting(outlook);
  if (annuity.type !== 'deferred' && annuity.type !== 'mra_10') return undefined;
  const annuityText = `You’d get ${annuity.ageReduction > 0 ? 'a reduced' : 'an'} annuity from age ${annuity.ageAtStart}, with no supplement.`;
  return earlyEligibility
    ? `${annuityText} VERA needs a last day of ${formatDate(earlyEligibility.date)} or later.`
    : annuityText;
}

function EarlyRetirementTool({ outlook }: { outlook: RetirementOutlook }) {
  const { facts, career } = outlook;
  const result = useMemo(() => estimateEarlyRetirement(outlook), [outlook]);
  const { earlyEligibility, separationDate, annuity, offer, incentive, incentiveTax, alternative } = result;
  const shortfall = describeShortfall(result, outlook);

  return (
    <Screen
      title={TITLE}
      summary={{ label: 'Incentive after tax', value: formatDollars(incentiveTax.netAmount) }}
    >
      <ToolHero caption="Voluntary early retirement (VERA)" {...describeEarlyEligibility(result, outlook)}>
        <StatRow
          stats={[
            {
              label: annuity ? `A month from age ${annuity.ageAtStart}` : 'Annuity',
              value: annuity ? formatDollars(annuity.monthlyAmount) : 'None yet',
            },
            {
              label: 'Incentive after tax',
              value: incentive.amount > 0 ? formatDollars(incentiveTax.netAmount) : 'None',
            },
          ]}
        />
      </ToolHero>
      {shortfall && (
        <Notice
          tone="warning"
          title={`No early retirement on ${formatDate(separationDate)}`}
          message={shortfall}
        />
      )}
      <Card>
        <SeparationDateField
          label="Last day"
          value={separationDate}
          onChange={(earlySeparationDate) => updateRetirementSettings({ earlySeparationDate })}
          facts={facts}
          shortcuts={[
            { label: 'Today', date: career.today },
            { label: 'Year end', date: createCivilDate(getYear(career.today), 12, 31) },
            ...(earlyEligibility
              ? [{ label: 'First VERA date', date: earlyEligibility.date, isDefault: true }]
              : []),
          ]}
        />
        <MoneyField
          label="Incentive offered (VSIP)"
          hint="The most your agency pays for leaving. Enter 0 if it offers none."
          value={offer}
          onChange={(incentiveOffer) => updateRetirementSettings({ incentiveOffer })}
          maximum={RETIREMENT_LIMITS.incentive}
        />
        <SocialSecurityField />
        <FactsRow outlook={outlook} />
      </Card>
      <Deferred>
        {annuity && alternative && (
          <>
            <SectionHeader title="Leave early, or wait for full eligibility" />
            <BreakEvenCard earlyAnnuity={annuity} alternative={alternative} />
          </>
        )}
        {incentive.amount > 0 && (
          <>
            <SectionHeader title="Separation incentive" />
            <Card>
              <LumpSumBar tax={incentiveTax} />
            </Card>
            <LumpSumLines grossAmount={incentive.amount} tax={incentiveTax} />
          </>
        )}
      </Deferred>
      <ArithmeticDisclosure
        rows={[
          createMoneyRow('Weekly pay', incentive.weeklyRate),
          createMoneyRow(
            `× ${formatCount(incentive.weekCount, 'week')} for your service`,
            incentive.basicAllowance,
          ),
          createPlusRow(`× ${formatNumber(incentive.ageFactor, 3)} for age over 40`, incentive.ageAdjustment),
          createMoneyRow(
            `Severance pay, at most ${career.rules.retirement.severanceMaximumWeeks} weeks`,
            incentive.severance,
          ),
          createMoneyRow('Your agency’s offer', offer),
          createResultRow('Incentive: the lower of the two', incentive.amount),
        ]}
        source="5 U.S.C. 3523, 5595(c) and 8414(b)"
      />
      <Assumptions
        items={[
          'Your agency offers both VERA and a voluntary separation incentive payment (VSIP). You repay the incentive if you return within five years.',
          'Sick leave, high-3 and the survivor annuity follow the Annuity tool. Totals are before tax and cost-of-living adjustments.',
          describeCareerPath(career),
          LUMP_SUM_TAX_ASSUMPTION,
        ]}
      />
    </Screen>
  );
}

export function EarlyRetirementScreen() {
  const outlook = useRetirementOutlook();
  return outlook ? (
    <EarlyRetirementTool outlook={outlook} />
  ) : (
    <DatesSetup title={TITLE} icon="exit-outline" />
  );
}
