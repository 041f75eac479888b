import { useMemo } from 'react';

import { ComparisonBars } from '@/components/charts';
import { formatDollars } from '@/components/format';
import { EQUAL_WIDTH, FullPerformanceField, YearlyRaiseField } from '@/components/tools';
import { AdaptiveRow, Card, CardHeader } from '@/components/ui';
import { projectEarnings } from '@/domain/career/career-pay';
import { projectCareer } from '@/domain/career/projection';
import { roundCents, type Cents } from '@/domain/money/cents';
import { useToday } from '@/store/clock';
import { careerRecord } from '@/store/planning/career';
import { updateComparisonSettings, type ComparedJob } from '@/store/planning/comparisons';
import { spacing } from '@/theme';

const YEAR_COUNT = 5;

function useEarnings({ inputs, choice }: ComparedJob): Cents {
  const settings = careerRecord.useValue();
  const today = useToday();
  const isCurrent = choice.source.kind === 'current';
  return useMemo(() => {
    // The promotion date and the grade interval on the Career tab describe the current job only.
    const jobSettings = isCurrent
      ? settings
      : { ...settings, nextPromotion: undefined, gradeInterval: undefined };
    return projectEarnings(projectCareer(inputs.tables, inputs.profile, jobSettings, today), YEAR_COUNT);
  }, [inputs, isCurrent, settings, today]);
}

export function FiveYearCard({ first, second }: { first: ComparedJob; second: ComparedJob }) {
  const firstEarnings = useEarnings(first);
  const secondEarnings = useEarnings(second);
  const lead = secondEarnings - firstEarnings;
  const sides = [
    { name: 'A', slot: 'firstJob', job: first, earnings: firstEarnings },
    { name: 'B', slot: 'secondJob', job: second, earnings: secondEarnings },
  ] as const;
  return (
    <Card>
      <CardHeader
        title="Five-year earnings"
        trailing={
          lead === 0
            ? 'The same'
            : `${lead > 0 ? 'B' : 'A'} leads by ${formatDollars(roundCents(Math.abs(lead)))}`
        }
      />
      <ComparisonBars
        parts={[{ label: 'Earnings', tone: 'success' }]}
        bars={sides.map(({ name, earnings }) => ({
          label: `Position ${name}, before tax`,
          valueText: formatDollars(earnings),
          values: [earnings],
        }))}
      />
      <AdaptiveRow gap={spacing.sm}>
        {sides.map(({ name, slot, job }) => (
          <FullPerformanceField
            key={slot}
            label={`${name} goes up to`}
            profile={job.inputs.profile}
            onChange={(fullPerformanceGrade) =>
              updateComparisonSettings({ [slot]: { ...job.choice, fullPerformanceGrade } })
            }
            style={EQUAL_WIDTH}
          />
        ))}
      </AdaptiveRow>
      <YearlyRaiseField />
    </Card>
  );
}
