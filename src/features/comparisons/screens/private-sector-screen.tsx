import { useNavigation } from '@react-navigation/native';

import { ComparisonBars } from '@/components/charts';
import { formatCount, formatDollars, formatDollarsChange, formatPercent } from '@/components/format';
import {
  ArithmeticDisclosure,
  Assumptions,
  ComparisonTable,
  ToolHero,
  type TableRow,
} from '@/components/tools';
import { Card, Notice, Screen, SectionHeader, StatRow, StepperRow } from '@/components/ui';
import { COMPARISON_LIMITS, type PrivateOffer } from '@/domain/comparison/comparison-settings';
import { compareAmounts } from '@/domain/comparison/difference';
import type { Compensation, PrivateSectorComparison } from '@/domain/comparison/private-sector';
import { subtractCents, ZERO_CENTS, type Cents } from '@/domain/money/cents';
import { updateComparisonSettings, usePrivateSectorComparison } from '@/store/planning/comparisons';

import { JobField } from '../components/job-field';
import { OfferCard } from '../components/offer-card';
import { createDifferenceRow } from '../table-rows';

const COLUMNS = ['GS', 'Private'];

const BAR_PARTS = [
  { label: 'Pay', tone: 'success' },
  { label: 'Retirement', tone: 'accent' },
  { label: 'Days off', tone: 'neutral' },
] as const;

function createBar(label: string, { total, employerSavings, pensionValue, leaveValue }: Compensation) {
  const retirementValue = employerSavings + pensionValue;
  return {
    label,
    valueText: formatDollars(total),
    values: [total - retirementValue - leaveValue, retirementValue, leaveValue],
  };
}

function listRows(comparison: PrivateSectorComparison): Record<'total' | 'takeHome', TableRow[]> {
  const compareSides = (getAmount: (side: Compensation) => Cents) =>
    compareAmounts(getAmount(comparison.federal), getAmount(comparison.private));
  const createCostRow = (label: string, key: 'pensionContribution' | 'healthPremium' | 'savings' | 'taxes') =>
    createDifferenceRow(
      label,
      compareSides((side) => subtractCents(ZERO_CENTS, side[key])),
    );
  const payRows = [
    createDifferenceRow(
      'Salary',
      compareSides((side) => side.salary),
    ),
    createDifferenceRow(
      'Bonus',
      compareSides((side) => side.bonus),
    ),
  ];
  const costRows = [
    createCostRow('FERS contribution', 'pensionContribution'),
    createCostRow('Health premium', 'healthPremium'),
  ];
  return {
    total: [
      ...payRows,
      createDifferenceRow(
        'TSP or 401(k) match',
        compareSides((side) => side.employerSavings),
      ),
      createDifferenceRow(
        'Pension earned',
        compareSides((side) => side.pensionValue),
      ),
      createDifferenceRow(
        'Paid days off',
        compareSides((side) => side.leaveValue),
      ),
      ...costRows,
      createDifferenceRow(
        'Total compensation',
        compareSides((side) => side.total),
        { isTotal: true },
      ),
    ],
    takeHome: [
      ...payRows,
      createCostRow('Taxes', 'taxes'),
      createCostRow('Your TSP or 401(k)', 'savings'),
      ...costRows,
      createDifferenceRow(
        'Take-home',
        compareSides((side) => side.takeHome),
        { isTotal: true },
      ),
    ],
  };
}

export function PrivateSectorScreen() {
  const navigation = useNavigation();
  const { job, offer, comparison } = usePrivateSectorComparison();
  const { federal, private: privateJob, breakEven } = comparison;
  const changeOffer = (changes: Partial<PrivateOffer>) =>
    updateComparisonSettings({ privateOffer: { ...offer, ...changes } });
  const rows = listRows(comparison);
  const totalChange = subtractCents(privateJob.total, federal.total);
  const takeHomeChange = subtractCents(privateJob.takeHome, federal.takeHome);

  return (
    <Screen
      title="Private sector"
      summary={{ label: 'Offer against GS, with benefits', value: formatDollarsChange(totalChange) }}
    >
      <ToolHero
        caption="The private salary that matches this GS job"
        answer={breakEven.total}
        note={`with benefits, or ${formatDollars(breakEven.takeHome)} on take-home alone`}
      >
        <ComparisonBars
          parts={BAR_PARTS}
          bars={[createBar('GS, with benefits', federal), createBar('Offer, with benefits', privateJob)]}
        />
        <StatRow
          stats={[
            {
              label: 'Offer vs. GS, in total',
              value: formatDollarsChange(totalChange),
              color: totalChange < 0 ? 'danger' : 'success',
            },
            {
              label: 'Offer vs. GS, take-home',
              value: formatDollarsChange(takeHomeChange),
              color: takeHomeChange < 0 ? 'danger' : 'success',
            },
          ]}
        />
      </ToolHero>
      <JobField label="GS position" slot="federalJob" job={job} />
      <OfferCard offer={offer} comparison={comparison} onChange={changeOffer} />
      {privateJob.healthPremium > 0 && federal.healthPremium === 0 && (
        <Notice
          tone="warning"
          message="The GS job has no health premium yet, which makes it look better than it is."
          action={{
            label: 'Add a federal health plan',
            onPress: () => navigation.navigate('Deductions', { section: 'insurance' }),
          }}
        />
      )}
      <SectionHeader title="Total compensation a year" />
      <ComparisonTable columns={COLUMNS} rows={rows.total} />
      <Card>
        <StepperRow
          label="Years of pension to count"
          subtitle="Set 0 if you’d leave before the five years it takes to vest."
          value={offer.pensionYears}
          onChange={(pensionYears) => changeOffer({ pensionYears })}
          maximum={COMPARISON_LIMITS.pensionYears}
          increment={5}
        />
      </Card>
      <SectionHeader title="Take-home a year" />
      <ComparisonTable columns={COLUMNS} rows={rows.takeHome} />
      <ArithmeticDisclosure
        rows={[
          {
            label: 'Agency TSP: 1% plus the match',
            value: formatDollars(federal.employerSavings),
            isResult: true,
          },
          { label: 'Yearly pension that one year earns', value: formatDollars(federal.pensionAccrual) },
          {
            label: `× ${formatCount(offer.pensionYears, 'year')} of payments`,
            value: formatDollars(federal.pensionValue),
            isResult: true,
          },
          {
            label: `GS: ${formatCount(federal.paidDaysOff, 'day')} off × daily pay`,
            value: formatDollars(federal.leaveValue),
          },
          {
            label: `Offer: ${formatCount(privateJob.paidDaysOff, 'day')} off × daily pay`,
            value: formatDollars(privateJob.leaveValue),
          },
          { label: 'GS total compensation', value: formatDollars(federal.total) },
          {
            label: 'Salary at which the offer equals it',
            value: formatDollars(breakEven.total),
            isResult: true,
          },
        ]}
        source="5 U.S.C. 6103, 6303, 8415 and 8432"
      />
      <Assumptions
        items={[
          'The offer starts from your GS salary and health premium, with an example match and days off. Replace them with its terms.',
          `You save ${formatPercent(comparison.savingsRate * 100, 1)} of salary in both jobs, and the 401(k) matches dollar for dollar.`,
          'Taxes are what you’d owe for a year in the same places, with the standard deduction. Paychecks withhold a little more or less.',
          'GS days off are annual leave and federal holidays. Sick leave, retiree health coverage and job security are not valued.',
        ]}
      />
    </Screen>
  );
}
