import { formatCount, formatDate, formatMoney } from '@/components/format';
import { Badge, Column, Row, Text, useChangeAnnouncement } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';
import type { StatementComparison } from '@/domain/statement/compare-statement';
import { spacing } from '@/theme';

import { describeMatchCount } from '../line-texts';

export function describeOutcome({
  differingRows,
  isNetDifferent,
  netDifference,
  paycheck,
}: StatementComparison) {
  const lineCount = differingRows.length === 1 ? 'one line' : formatCount(differingRows.length, 'line');
  if (isNetDifferent) {
    return {
      headline: `You were paid ${formatMoney(Math.abs(netDifference) as Cents)} ${netDifference < 0 ? 'less' : 'more'}`,
      detail: `than the estimate, ${differingRows.length > 0 ? `because of ${lineCount}` : 'though each line matches'}.`,
    };
  }
  if (differingRows.length > 0) {
    return { headline: 'Your net pay matches', detail: `but the estimate differs on ${lineCount}.` };
  }
  return {
    headline: 'Your statement matches',
    detail: `the estimate of ${formatMoney(paycheck.net)}, ${netDifference === 0 ? 'to the cent' : 'within a dollar'}.`,
  };
}

/** The content of the hero card. */
export function ComparisonSummary({ comparison }: { comparison: StatementComparison }) {
  const { headline, detail } = describeOutcome(comparison);
  useChangeAnnouncement(headline);
  const areMostLinesMatching = comparison.differingRows.length * 2 < comparison.rows.length;
  return (
    <Column gap={spacing.xs}>
      <Row justify="space-between" gap={spacing.xs} wrap>
        <Text variant="caption" color="textMuted">
          {`Period ending ${formatDate(comparison.paycheck.payday.period.endDate)}`}
        </Text>
        <Badge label={describeMatchCount(comparison)} tone={areMostLinesMatching ? 'success' : 'warning'} />
      </Row>
      <Text variant="figure" role="heading">
        {headline}
      </Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Column>
  );
}
