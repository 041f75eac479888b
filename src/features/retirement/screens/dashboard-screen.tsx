import { useMemo } from 'react';

import { formatDate, formatDollars, formatPercent } from '@/components/format';
import { ArithmeticDisclosure, Assumptions } from '@/components/tools';
import { AdaptiveRow, Card, Deferred, Notice, Screen, SectionHeader } from '@/components/ui';
import { calculateSteadyPay } from '@/domain/comparison/steady-pay';
import { getMonthlyAverage } from '@/domain/paycheck/pay-year';
import type { RetirementOutlook } from '@/domain/retirement/outlook';
import { projectRetirementIncome } from '@/domain/retirement/retirement-income';
import { useRetirementOutlook } from '@/store/planning/retirement';
import { useCurrentPayInputs } from '@/store/profile';
import { spacing } from '@/theme';

import { CountdownHero } from '../components/countdown-hero';
import { DatesSetup } from '../components/dates-setup';
import { EligibilityNotice } from '../components/eligibility-notice';
import { INCOME_PARTS, IncomeCard } from '../components/income-card';
import { MilestoneTable } from '../components/milestone-table';
import {
  FactsRow,
  PercentField,
  RetirementDateField,
  SocialSecurityField,
  TspBalanceField,
} from '../components/shared-inputs';
import { describeVesting } from '../retirement-texts';

const TITLE = 'Retirement dashboard';

function Dashboard({ outlook }: { outlook: RetirementOutlook }) {
  const inputs = useCurrentPayInputs();
  const { career, settings, retirementDate, fullEligibility } = outlook;
  const income = useMemo(() => projectRetirementIncome(outlook, outlook.retirementDate), [outlook]);
  const takeHome = useMemo(
    () => getMonthlyAverage(calculateSteadyPay(inputs, career.today).year.net),
    [inputs, career.today],
  );
  const { annuity } = income;
  const firstIncome = income.incomeByAge[income.startIndex];

  return (
    <Screen
      title={TITLE}
      summary={
        firstIncome && {
          label: `Income a month at ${firstIncome.age}`,
          value: formatDollars(firstIncome.total),
        }
      }
    >
      <CountdownHero outlook={outlook} />
      <SectionHeader title={`Retiring on ${formatDate(retirementDate)}`} />
      {!annuity && <Notice tone="warning" title="No annuity yet" message={describeVesting(outlook)} />}
      {annuity && retirementDate < fullEligibility.date && (
        <EligibilityNotice outlook={outlook} annuity={annuity} />
      )}
      <IncomeCard income={income} takeHome={takeHome} />
      {(settings.tspBalance === 0 || settings.monthlyBenefitAt62 === 0) && (
        <Notice message="This is low until you add both your TSP balance and your Social Security estimate below." />
      )}
      <Card>
        <TspBalanceField />
        <SocialSecurityField />
        <RetirementDateField outlook={outlook} />
        <AdaptiveRow gap={spacing.sm}>
          <PercentField name="returnPercent" />
          <PercentField name="inflationPercent" />
        </AdaptiveRow>
        <PercentField name="withdrawalPercent" />
        <FactsRow outlook={outlook} />
      </Card>
      <Deferred>
        <MilestoneTable outlook={outlook} />
      </Deferred>
      {firstIncome && (
        <ArithmeticDisclosure
          rows={[
            { label: 'TSP at retirement, in today’s dollars', value: formatDollars(income.tspBalance) },
            ...INCOME_PARTS.map(({ key, label }) => ({
              label: key === 'tsp' ? `${formatPercent(settings.withdrawalPercent)} of the TSP ÷ 12` : label,
              value: formatDollars(firstIncome[key]),
            })),
            {
              label: `Income a month at ${firstIncome.age}`,
              value: formatDollars(firstIncome.total),
              isResult: true,
            },
          ]}
          source="5 U.S.C. 8415, 8421 and 8462. The Annuity and TSP tools show each part in full."
        />
      )}
      <Assumptions
        items={[
          'Amounts are in today’s dollars, so the annuity leaves out yearly raises. It follows your Career timeline and the Annuity tool.',
          'The annuity loses ground to inflation until cost-of-living adjustments begin, at 62 for most retirees.',
          'TSP withdrawals rise with prices and never run out. They wait until 60 if you leave before the year you turn 55.',
          'Social Security is your age-62 amount, even if you work longer.',
          'The after-tax figure treats all TSP money as traditional. State tax and health insurance still come out of it.',
        ]}
      />
    </Screen>
  );
}

export function DashboardScreen() {
  const outlook = useRetirementOutlook();
  return outlook ? <Dashboard outlook={outlook} /> : <DatesSetup title={TITLE} icon="speedometer-outline" />;
}
