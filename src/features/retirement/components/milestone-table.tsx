import { useMemo } from 'react';

import { formatCompactDollars, formatDate, formatDollars } from '@/components/format';
import { ComparisonTable } from '@/components/tools';
import { SectionHeader } from '@/components/ui';
import type { RetirementOutlook } from '@/domain/retirement/outlook';
import { listRetirementMilestones, type RetirementMilestone } from '@/domain/retirement/retirement-income';

import { INCOME_PARTS } from './income-card';

function describeAnnuityType({ annuity }: RetirementMilestone): string {
  if (!annuity) return 'Not vested';
  if (annuity.ageAtStart > annuity.ageAtSeparation) return `From ${annuity.ageAtStart}`;
  return annuity.ageReduction > 0 ? 'Reduced' : 'Full';
}

function getColumnTitle({ age }: RetirementMilestone): string {
  if (age === 'now') return 'Now';
  return age === 'mra' ? 'Minimum age' : `Age ${age}`;
}

export function MilestoneTable({ outlook }: { outlook: RetirementOutlook }) {
  const milestones = useMemo(() => listRetirementMilestones(outlook), [outlook]);
  if (milestones.length === 0) return null;

  const createRow = (label: string, formatValue: (milestone: RetirementMilestone) => string) => ({
    label,
    values: milestones.map(formatValue),
  });
  return (
    <>
      <SectionHeader title="If you retire" />
      <ComparisonTable
        columns={milestones.map(getColumnTitle)}
        rows={[
          createRow('Last day', ({ date }) => formatDate(date)),
          createRow('Type of annuity', describeAnnuityType),
          createRow('TSP balance, in today’s dollars', ({ tspBalance }) => formatCompactDollars(tspBalance)),
          ...INCOME_PARTS.filter(({ key }) => milestones.some(({ income }) => income[key] > 0)).map(
            ({ key, label }) =>
              createRow(label, ({ income }) => (income[key] > 0 ? formatDollars(income[key]) : 'None')),
          ),
          { ...createRow('Income a month', ({ income }) => formatDollars(income.total)), isTotal: true },
        ]}
      />
    </>
  );
}
