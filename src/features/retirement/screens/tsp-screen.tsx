import { useMemo } from 'react';

import { ComparisonBars } from '@/components/charts';
import { formatDollars, formatDollarsChange, formatMoney, formatPercent } from '@/components/format';
import { ArithmeticDisclosure, Assumptions } from '@/components/tools';
import {
  AdaptiveRow,
  Button,
  Card,
  Notice,
  Screen,
  SectionHeader,
  StepperRow,
  SwitchRow,
} from '@/components/ui';
import type { RetirementOutlook } from '@/domain/retirement/outlook';
import { RETIREMENT_LIMITS } from '@/domain/retirement/retirement-settings';
import { projectTsp, type TspProjection } from '@/domain/retirement/tsp-projection';
import { updateRetirementSettings, useRetirementOutlook } from '@/store/planning/retirement';
import { spacing } from '@/theme';

import { DatesSetup } from '../components/dates-setup';
import { FactsRow, PercentField, RetirementDateField, TspBalanceField } from '../components/shared-inputs';
import { TspHero } from '../components/tsp-hero';
import { describeCareerPath } from '../retirement-texts';

const TITLE = 'TSP projector';
const SCENARIO_LABELS = [
  ['low', 'Low'],
  ['expected', 'Expected'],
  ['high', 'High'],
] as const;

function ExtraPercentNotice({
  projection: { extraPercent, firstYearLosingMatch },
}: {
  projection: TspProjection;
}) {
  if (firstYearLosingMatch !== undefined) {
    return (
      <Notice
        tone="warning"
        title={`You’d reach the limit early in ${firstYearLosingMatch}`}
        message="The match stops when your contributions do. A lower percentage that lasts all year keeps it."
      />
    );
  }
  return (
    extraPercent.balanceIncrease > 0 && (
      <Notice
        tone="success"
        icon="trending-up"
        title={`One more percent adds ${formatDollars(extraPercent.balanceIncrease)}`}
        message={`It costs ${formatMoney(extraPercent.costPerPaycheck)} a paycheck today, before any tax saving.`}
      />
    )
  );
}

function TspProjector({ outlook }: { outlook: RetirementOutlook }) {
  const { settings, career } = outlook;
  const projection = useMemo(() => projectTsp(outlook), [outlook]);
  const { final, scenarios, contribution } = projection;
  const isTrialPercent = settings.contributionPercent !== undefined;

  return (
    <Screen title={TITLE} summary={{ label: `TSP at ${final.age}`, value: formatDollars(final.balance) }}>
      <TspHero projection={projection} showsTodaysDollars={settings.showsTodaysDollars} />
      <ExtraPercentNotice projection={projection} />
      <Card>
        <TspBalanceField />
        <StepperRow
          label="Your contribution"
          subtitle={`${formatMoney(contribution.amount)} a paycheck`}
          value={contribution.percent}
          formatValue={(percent) => formatPercent(percent)}
          onChange={(contributionPercent) => updateRetirementSettings({ contributionPercent })}
          maximum={RETIREMENT_LIMITS.contributionPercent}
        />
        {isTrialPercent && (
          <Button
            variant="link"
            label="Use my paycheck’s contribution"
            onPress={() => updateRetirementSettings({ contributionPercent: undefined })}
          />
        )}
        <RetirementDateField outlook={outlook} />
        <AdaptiveRow gap={spacing.sm}>
          <PercentField name="returnPercent" />
          <PercentField name="inflationPercent" />
        </AdaptiveRow>
        <SwitchRow
          title="Show today’s dollars"
          subtitle="What the balance would buy now."
          isOn={settings.showsTodaysDollars}
          onChange={(showsTodaysDollars) => updateRetirementSettings({ showsTodaysDollars })}
        />
        <FactsRow outlook={outlook} />
      </Card>
      <SectionHeader title="If returns differ" />
      <Card>
        <ComparisonBars
          parts={[{ label: 'Balance', tone: 'accent' }]}
          bars={SCENARIO_LABELS.map(([key, label]) => ({
            label: `${label}, ${formatPercent(scenarios[key].returnPercent)} a year`,
            valueText: formatDollars(scenarios[key].balance),
            values: [scenarios[key].balance],
          }))}
        />
      </Card>
      <ArithmeticDisclosure
        rows={[
          { label: 'Today’s balance', value: formatDollars(final.startingBalance) },
          { label: 'Your contributions', value: formatDollarsChange(final.employee) },
          { label: 'Agency 1% and match', value: formatDollarsChange(final.agency) },
          {
            label: `Growth at ${formatPercent(settings.returnPercent)}, added each pay date`,
            value: formatDollarsChange(final.growth),
          },
          { label: `Balance at ${final.age}`, value: formatDollars(final.balance), isResult: true },
        ]}
        source="Thrift Savings Plan (TSP) match: 5 U.S.C. 8432. Limits: 26 U.S.C. 402(g) and 414(v)."
      />
      <Assumptions
        items={[
          describeCareerPath(career),
          'Contribution limits stay at their latest published amounts, with catch-up from age 50.',
          'The return is the same every year. Real returns vary and can be negative.',
          isTrialPercent && 'The contribution here is a what-if. Your paycheck’s deductions haven’t changed.',
          'The balance is before tax. Traditional money is taxed when you withdraw it.',
        ]}
      />
    </Screen>
  );
}

export function TspScreen() {
  const outlook = useRetirementOutlook();
  return outlook ? <TspProjector outlook={outlook} /> : <DatesSetup title={TITLE} icon="leaf-outline" />;
}
