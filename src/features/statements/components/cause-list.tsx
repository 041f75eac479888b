import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { formatMoneyChange } from '@/components/format';
import type { DeductionSection } from '@/components/paycheck';
import { Button, Icon, Notice, Row, showToast, Text, type Action } from '@/components/ui';
import type { PayInputs } from '@/domain/paycheck/paycheck';
import type { ComparisonRow, RowCode, StatementComparison } from '@/domain/statement/compare-statement';
import { findCauses, type Cause } from '@/domain/statement/find-causes';
import { applySettingChange } from '@/domain/statement/setting-change';
import type { Statement } from '@/domain/statement/statement';
import { playSuccessHaptic } from '@/services/haptics';
import { deductionsRecord, profileRecord, usePayInputs } from '@/store/profile';
import { useLatestStatement } from '@/store/statements/statements';
import { createStyles, radii, spacing } from '@/theme';

import { describeAmounts, describeChange, getUnexplainedHint } from '../cause-texts';
import { getRowLabel, joinWithAnd } from '../line-texts';

/** The lines whose settings are not in the Insurance section. */
const DEDUCTION_SECTIONS: Partial<Record<RowCode, DeductionSection>> = {
  federal_tax: 'w4',
  state_tax: 'state',
  local_tax: 'state',
  fers: 'savings',
  tsp_traditional: 'savings',
  tsp_roth: 'savings',
};

function saveInputs({ profile, deductions }: PayInputs) {
  profileRecord.setValue(profile);
  deductionsRecord.setValue(deductions);
}

interface DifferenceCardProps {
  label: string;
  row: ComparisonRow;
  explanation: string;
  action: Action;
}

function DifferenceCard({ label, row, explanation, action }: DifferenceCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Row gap={spacing.sm} justify="space-between" wrap>
        <Row gap={spacing.sm} style={styles.title}>
          <Icon name="alert-circle" color="warning" />
          <Text variant="strong" role="heading" style={styles.title}>
            {label}
          </Text>
        </Row>
        <Text variant="strong" color="warning">
          {formatMoneyChange(row.difference)}
        </Text>
      </Row>
      <Text variant="caption">{`${describeAmounts(row)} ${explanation}`}</Text>
      <Button variant="link" {...action} style={styles.action} />
    </View>
  );
}

export function CauseList({
  statement,
  comparison,
}: {
  statement: Statement;
  comparison: StatementComparison;
}) {
  const navigation = useNavigation();
  const inputs = usePayInputs();
  const isLatestPeriod = useLatestStatement()?.periodEnd === statement.periodEnd;
  const { causes, dependentRows, unexplainedRows } = useMemo(
    () => findCauses({ inputs, statement, comparison }),
    [inputs, statement, comparison],
  );
  const getLabel = (code: RowCode) => getRowLabel(code, comparison);

  function renderCause({ row, change, otherResolvedCodes }: Cause) {
    const { explanation, actionLabel } = describeChange(change);
    const otherLines =
      otherResolvedCodes.length > 0 && `It also explains ${joinWithAnd(otherResolvedCodes.map(getLabel))}.`;
    function applyChange() {
      saveInputs(applySettingChange(inputs, change));
      playSuccessHaptic();
      showToast('Your estimate is updated', { label: 'Undo', onPress: () => saveInputs(inputs) });
    }
    return (
      <DifferenceCard
        key={row.code}
        label={getLabel(row.code)}
        row={row}
        explanation={otherLines ? `${explanation} ${otherLines}` : explanation}
        action={{ label: actionLabel, onPress: applyChange }}
      />
    );
  }

  function getReviewAction(code: RowCode): Action {
    if (code === 'gross')
      return { label: 'Review my position', onPress: () => navigation.navigate('Profile') };
    const section = DEDUCTION_SECTIONS[code] ?? 'insurance';
    return { label: 'Review my deductions', onPress: () => navigation.navigate('Deductions', { section }) };
  }

  return (
    <>
      {causes.length > 0 && !isLatestPeriod && (
        <Notice message="You have a newer statement. A change made here also applies to your coming paychecks." />
      )}
      {causes.map(renderCause)}
      {unexplainedRows.map((row) => (
        <DifferenceCard
          key={row.code}
          label={getLabel(row.code)}
          row={row}
          explanation={getUnexplainedHint(row.code)}
          action={getReviewAction(row.code)}
        />
      ))}
      {dependentRows.length > 0 && (
        <Notice
          title="Taxes follow your taxable pay"
          message={`Settle the lines above first. That may also fix ${joinWithAnd(dependentRows.map(({ code }) => getLabel(code)))}.`}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  title: { flexShrink: 1 },
  action: { alignSelf: 'flex-start', marginVertical: -10 },
}));
