import { useMemo } from 'react';

import { ComparisonBars } from '@/components/charts';
import { formatDollars } from '@/components/format';
import { Card } from '@/components/ui';
import { projectEarnings } from '@/domain/career/career-pay';
import type { Career } from '@/domain/career/projection';

const YEAR_COUNTS = [5, 10, 20, 30];

export function EarningsCard({ career }: { career: Career }) {
  const bars = useMemo(
    () =>
      YEAR_COUNTS.map((yearCount) => {
        const earnings = projectEarnings(career, yearCount);
        return { label: `Next ${yearCount} years`, valueText: formatDollars(earnings), values: [earnings] };
      }),
    [career],
  );
  return (
    <Card>
      <ComparisonBars bars={bars} parts={[{ label: 'Earnings', tone: 'success' }]} />
    </Card>
  );
}
