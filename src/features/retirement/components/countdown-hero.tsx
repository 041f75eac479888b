import { clamp } from '@/components/charts';
import { formatCount, formatDate } from '@/components/format';
import { ToolHero } from '@/components/tools';
import { ProgressBar, Row, Text } from '@/components/ui';
import { countDaysBetween, countFullMonthsBetween, MONTHS_PER_YEAR } from '@/domain/dates/civil-date';
import type { RetirementOutlook } from '@/domain/retirement/outlook';
import { getServiceLength } from '@/domain/retirement/service';

import { describeRequirement, formatYearsAndMonths } from '../retirement-texts';

function formatTimeUntil(today: string, date: string): string {
  const monthCount = countFullMonthsBetween(today, date);
  return monthCount === 0
    ? formatCount(countDaysBetween(today, date), 'day')
    : formatYearsAndMonths({
        years: Math.floor(monthCount / MONTHS_PER_YEAR),
        months: monthCount % MONTHS_PER_YEAR,
      });
}

export function CountdownHero({
  outlook: { facts, fullEligibility, career },
}: {
  outlook: RetirementOutlook;
}) {
  const { date } = fullEligibility;
  const isEligible = date <= career.today;
  const fraction = clamp(
    countDaysBetween(facts.serviceDate, career.today) / countDaysBetween(facts.serviceDate, date),
    0,
    1,
  );
  return (
    <ToolHero
      caption={isEligible ? 'Full retirement' : 'Until you can retire in full'}
      answer={isEligible ? 'You’re eligible now' : formatTimeUntil(career.today, date)}
      note={`${isEligible ? 'Since' : 'On'} ${formatDate(date)}, at ${describeRequirement(fullEligibility)} or more`}
    >
      <ProgressBar
        fraction={fraction}
        tone={isEligible ? 'success' : 'accent'}
        accessibilityLabel="Progress to full retirement"
      />
      <Row justify="space-between" wrap>
        <Text variant="label" color="textMuted">
          {`${formatYearsAndMonths(getServiceLength(facts.serviceDate, career.today))} served`}
        </Text>
        <Text variant="label" color="textMuted">{`${Math.floor(fraction * 100)}%`}</Text>
      </Row>
    </ToolHero>
  );
}
