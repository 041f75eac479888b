import { formatCount, formatMoney } from '@/components/format';
import { Icon, Notice, Row, Text } from '@/components/ui';
import type { StatementLayout } from '@/domain/statement/parser/labels';
import type { ParsedStatement } from '@/domain/statement/parser/parse-statement';
import { calculateImbalance, calculateNet, type StatementAmounts } from '@/domain/statement/statement';
import { spacing } from '@/theme';

import { describeImbalance } from '../line-texts';

const LAYOUT_NAMES: Record<StatementLayout, string> = {
  dfas: 'DFAS statement',
  nfc: 'NFC statement',
  employee_express: 'Employee Express statement',
  unknown: 'PDF',
};

export function ImportNotice({
  statement: { layout, lines, hasMoreStatements },
}: {
  statement: ParsedStatement;
}) {
  const isKnownLayout = layout !== 'unknown';
  const sentences = [
    isKnownLayout ? 'Check each amount, then compare.' : 'The layout is unfamiliar, so check each amount.',
    hasMoreStatements && 'The file has several pay periods, and only the first was read.',
    'The PDF was not kept.',
  ];
  return (
    <Notice
      tone={isKnownLayout ? 'success' : 'warning'}
      title={`Read ${formatCount(lines.length, 'deduction')} from your ${LAYOUT_NAMES[layout]}`}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

function describeSum(amounts: StatementAmounts) {
  const imbalance = calculateImbalance(amounts);
  if (amounts.gross === 0) {
    return {
      icon: 'information-circle-outline',
      color: 'textMuted',
      text: 'Use this period’s amounts, not year to date.',
    } as const;
  }
  if (amounts.net === 0) {
    return {
      icon: 'calculator-outline',
      color: 'textMuted',
      text: `Gross pay less deductions is ${formatMoney(calculateNet(amounts))}.`,
    } as const;
  }
  return imbalance === 0
    ? ({ icon: 'checkmark-circle', color: 'success', text: 'The lines add up to net pay.' } as const)
    : ({ icon: 'alert-circle', color: 'warning', text: describeImbalance(imbalance) } as const);
}

/** Says whether gross pay less the deductions equals net pay. */
export function SumCheck({ amounts }: { amounts: StatementAmounts }) {
  const { icon, color, text } = describeSum(amounts);
  return (
    <Row gap={spacing.sm}>
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        accessibilityLiveRegion="polite"
        style={{ flex: 1 }}
      >
        {text}
      </Text>
    </Row>
  );
}
