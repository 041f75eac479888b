import type { Ref } from 'react';
import { View } from 'react-native';

import { formatDate, formatDeduction, formatDollars, formatMoney } from '@/components/format';
import { PaySplitBar } from '@/components/pay-summary/pay-split-bar';
import { formatTableYears } from '@/components/pay-summary/table-years';
import { CATEGORY_TONES, getLineLabel } from '@/components/paycheck';
import { formatGradeAndStep, getLocalityName } from '@/components/position/position-texts';
import { BrandMark, Column, Divider, Dot, MoneyText, Row, StatRow, Text } from '@/components/ui';
import type { DeductionLine } from '@/domain/paycheck/lines';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { createStyles, spacing } from '@/theme';

function DeductionRow({ line }: { line: DeductionLine }) {
  return (
    <Row gap={spacing.sm}>
      <Dot tone={CATEGORY_TONES[line.category]} />
      <Text variant="caption" color="textMuted" style={{ flex: 1 }}>
        {getLineLabel(line)}
      </Text>
      <Text variant="caption" weight="semibold">
        {formatDeduction(line.amount)}
      </Text>
    </Row>
  );
}

interface SummaryCardProps {
  paycheck: Paycheck;
  showsDeductions: boolean;
  ref: Ref<View>;
}

/** The shared image. It is square-cornered and opaque, so the PNG has no transparent pixels. */
export function SummaryCard({ paycheck, showsDeductions, ref }: SummaryCardProps) {
  const styles = useStyles();
  const { position, salary } = paycheck;
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <Row justify="space-between" wrap>
        <Row gap={spacing.sm}>
          <BrandMark size={26} />
          <Text variant="strong">GradeStep</Text>
        </Row>
        <Text variant="caption" color="textMuted">
          Paid {formatDate(paycheck.payday.payDate)}
        </Text>
      </Row>
      <Column gap={0}>
        <Text variant="figure">{formatGradeAndStep(position)}</Text>
        <Text variant="caption" color="textMuted">
          {getLocalityName(salary.locality)}
        </Text>
      </Column>
      <Column gap={0}>
        <MoneyText cents={paycheck.net} />
        <Text variant="caption" color="textMuted">
          take-home every two weeks
        </Text>
      </Column>
      <Column>
        <PaySplitBar split={paycheck} hasLegend={!showsDeductions} />
      </Column>
      <StatRow
        stats={[
          { label: 'Salary', value: formatDollars(salary.annualRate) },
          { label: 'Gross', value: formatMoney(paycheck.gross) },
          { label: 'Hourly', value: formatMoney(paycheck.hourlyRate) },
        ]}
      />
      {showsDeductions && (
        <Column gap={spacing.sm}>
          <Divider color="heroBorder" />
          {paycheck.deductions
            .filter((line) => line.amount > 0)
            .map((line) => (
              <DeductionRow key={line.id} line={line} />
            ))}
        </Column>
      )}
      <Text variant="label" weight="regular" color="textMuted" align="center">
        Estimate · {formatTableYears(paycheck.years)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.lg, padding: 20, backgroundColor: colors.hero },
}));
