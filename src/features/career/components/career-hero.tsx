import { formatAxisDollars, sampleEvenly, StepChart, useChartSelection } from '@/components/charts';
import { formatDollars, formatMonthYear } from '@/components/format';
import { formatGradeAndStep } from '@/components/position/position-texts';
import { ToolHero } from '@/components/tools';
import type { Career, Milestone } from '@/domain/career/projection';
import { addYears, countDaysBetween, getYear } from '@/domain/dates/civil-date';

/** The chart continues past the last milestone, so that its step has a width. */
const TRAILING_YEARS = 2;
const MAXIMUM_LABEL_COUNT = 4;

function describeMilestone({ kind, position, date }: Milestone): string {
  const gradeAndStep = formatGradeAndStep(position);
  return kind === 'current' ? `Today, at ${gradeAndStep}` : `At ${gradeAndStep}, in ${formatMonthYear(date)}`;
}

export function CareerHero({ career: { milestones, today } }: { career: Career }) {
  const [current] = milestones;
  const last = milestones.at(-1) ?? current;
  const { selectedItem: selected = last, ...selection } = useChartSelection(
    milestones,
    milestones.length - 1,
  );

  const endDate = addYears(last.date, TRAILING_YEARS);
  const getFraction = (date: string) => countDaysBetween(today, date) / countDaysBetween(today, endDate);
  const yearLabels = Array.from({ length: getYear(endDate) - getYear(today) }, (_, index) => ({
    fraction: getFraction(addYears(today, index)),
    text: index === 0 ? 'Now' : String(getYear(today) + index),
  }));

  return (
    <ToolHero caption={describeMilestone(selected)} answer={selected.annualRate}>
      {milestones.length > 1 && (
        <StepChart
          {...selection}
          accessibilityLabel={`Salary chart, from ${formatDollars(current.annualRate)} today to ${formatDollars(last.annualRate)} in ${getYear(last.date)}`}
          selectionText={`${describeMilestone(selected)}, ${formatDollars(selected.annualRate)}`}
          formatValue={formatAxisDollars}
          axisLabels={sampleEvenly(yearLabels, MAXIMUM_LABEL_COUNT)}
          points={milestones.map(({ date, annualRate, kind }) => ({
            fraction: getFraction(date),
            value: annualRate,
            isHighlighted: kind === 'promotion',
          }))}
        />
      )}
    </ToolHero>
  );
}
