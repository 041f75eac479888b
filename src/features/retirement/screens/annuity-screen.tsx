import { useMemo } from 'react';

import {
  formatCount,
  formatDate,
  formatDollars,
  formatMoney,
  formatMonthYear,
  formatNumber,
  formatRate,
} from '@/components/format';
import {
  createMinusRow,
  createMoneyRow,
  createResultRow,
  type Arithmetic,
} from '@/components/paycheck/explanation';
import { ArithmeticDisclosure, Assumptions, ToolHero } from '@/components/tools';
import { Deferred, ListGroup, ListRow, Screen, SectionHeader } from '@/components/ui';
import { getYear } from '@/domain/dates/civil-date';
import type { Annuity } from '@/domain/retirement/annuity';
import { getDateAtAge, getMinimumRetirementAge } from '@/domain/retirement/eligibility';
import { estimateAnnuity, type RetirementOutlook } from '@/domain/retirement/outlook';
import type { ServiceLength } from '@/domain/retirement/service';
import { useRetirementOutlook } from '@/store/planning/retirement';

import { AnnuityHero } from '../components/annuity-hero';
import { AnnuityInputs } from '../components/annuity-inputs';
import { DatesSetup } from '../components/dates-setup';
import { EligibilityNotice } from '../components/eligibility-notice';
import {
  describeCareerPath,
  describeFullEligibility,
  describeVesting,
  formatYearsAndMonths,
} from '../retirement-texts';

const TITLE = 'Annuity';

function formatService({ years, months, days }: ServiceLength): string {
  return `${years} yr ${months} mo ${formatCount(days, 'day')}`;
}

function listAnnuityRows(annuity: Annuity, { settings, career }: RetirementOutlook): Arithmetic['rows'] {
  const { supplement } = annuity;
  return [
    { label: 'Service', value: formatService(annuity.service) },
    { label: 'Sick leave credit', value: formatService(annuity.sickLeaveCredit) },
    { label: 'Total counted', value: formatYearsAndMonths(annuity.creditedService) },
    createMoneyRow('High-3 salary', annuity.high3),
    ...annuity.tiers.map(({ multiplier, serviceYears, amount }) =>
      createMoneyRow(`× ${formatRate(multiplier)} × ${formatNumber(serviceYears, 4)} years`, amount),
    ),
    createMinusRow(
      `Starts ${formatCount(annuity.ageReductionMonths, 'month')} before 62`,
      annuity.ageReduction,
    ),
    createMinusRow('Survivor annuity', annuity.survivorReduction),
    createResultRow('Annuity a year', annuity.annualAmount),
    { label: '÷ 12, rounded down', value: formatDollars(annuity.monthlyAmount), isResult: true },
    supplement &&
      supplement.monthlyAmount > 0 &&
      createMoneyRow(
        `Supplement: ${formatDollars(settings.monthlyBenefitAt62)} × ${supplement.countedYears} ÷ ${career.rules.retirement.supplementServiceDivisor}`,
        supplement.monthlyAmount,
      ),
  ];
}

function AnnuityDetails({ outlook, annuity }: { outlook: RetirementOutlook; annuity: Annuity | undefined }) {
  const { facts, career } = outlook;
  const supplement = annuity?.supplement;
  return (
    <ListGroup>
      <ListRow
        icon="flag-outline"
        title="Minimum retirement age (MRA)"
        subtitle={`${formatYearsAndMonths(getMinimumRetirementAge(getYear(facts.birthDate), career.rules))}, on ${formatDate(getDateAtAge(facts.birthDate, 'mra', career.rules))}`}
      />
      {supplement && (
        <ListRow
          icon="add-circle-outline"

          title="FERS supplement"
          subtitle={
            supplement.monthlyAmount > 0
              ? `${formatMonthYear(supplement.startDate)} until age 62`
              : 'Enter your Social Security at 62 to estimate it'
          }
          value={supplement.monthlyAmount > 0 ? formatDollars(supplement.monthlyAmount) : undefined}
          valueNote={supplement.monthlyAmount > 0 ? 'a month' : undefined}
        />
      )}
      {annuity && annuity.survivorMonthlyAmount > 0 && (
        <ListRow
          icon="heart-outline"
          tone="success"
          title="Your spouse would get"
          subtitle={`It costs you ${formatMoney(annuity.survivorReduction)} a year`}
          value={formatDollars(annuity.survivorMonthlyAmount)}
          valueNote="a month"
        />
      )}
    </ListGroup>
  );
}

function AnnuityTool({ outlook }: { outlook: RetirementOutlook }) {
  const { career, facts, settings } = outlook;
  const annuity = useMemo(() => estimateAnnuity(outlook, outlook.retirementDate), [outlook]);
  return (
    <Screen
      title={TITLE}
      summary={annuity && { label: 'Annuity a month', value: formatDollars(annuity.monthlyAmount) }}
    >
      {annuity ? (
        <>
          <AnnuityHero outlook={outlook} annuity={annuity} />
          <EligibilityNotice outlook={outlook} annuity={annuity} />
        </>
      ) : (
        <ToolHero
          caption={`Leaving on ${formatDate(outlook.retirementDate)}`}
          answer="No annuity yet"
          note={`${describeVesting(outlook)} ${describeFullEligibility(outlook)}`}
        />
      )}
      <AnnuityInputs outlook={outlook} annuity={annuity} />
      <Deferred>
        <SectionHeader title="Good to know" />
        <AnnuityDetails outlook={outlook} annuity={annuity} />
        {annuity && (
          <ArithmeticDisclosure
            rows={listAnnuityRows(annuity, outlook)}
            source="5 U.S.C. 8412, 8415, 8419 and 8421"
          />
        )}
      </Deferred>
      <Assumptions
        items={[
          'You work full time under the Federal Employees Retirement System (FERS), without a break in service.',
          settings.high3 ? 'The high-3 is the one you typed.' : describeCareerPath(career),
          facts.isSpecialCategory &&
            'All your service is in a special category position. Mandatory retirement comes at 57, or 56 for controllers.',
          annuity?.supplement &&
            'OPM bases the supplement on federal pay only, so it’s often lower. Wages after you retire can reduce it.',
          'Taxes and health insurance still come out of the annuity. Only OPM can give you the official amount.',
        ]}
      />
    </Screen>
  );
}

export function AnnuityScreen() {
  const outlook = useRetirementOutlook();
  return outlook ? (
    <AnnuityTool outlook={outlook} />
  ) : (
    <DatesSetup title={TITLE} icon="shield-checkmark-outline" />
  );
}
