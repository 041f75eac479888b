import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { formatNumber } from '@/components/format';
import { Button, EmptyState, Footnote, HeroCard, Notice, Screen, showToast } from '@/components/ui';
import { hasExtraHours } from '@/domain/pay/extra-hours';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { calculateImbalance, type Statement } from '@/domain/statement/statement';
import { useStatementComparison } from '@/store/statements/comparison';
import { deleteStatement, saveStatement, useStatement } from '@/store/statements/statements';

import { CauseList } from '../components/cause-list';
import { ComparisonSummary } from '../components/comparison-summary';
import { DifferenceTable } from '../components/difference-table';
import { LeaveOffer } from '../components/leave-offer';
import { describeImbalance, describeMatchCount, EXTRA_HOURS_KINDS, joinWithAnd } from '../line-texts';

const TITLE = 'Check a statement';

function describeEstimate({ position, years, extraHours }: Paycheck): string {
  const hoursTexts = EXTRA_HOURS_KINDS.filter(({ kind }) => extraHours[kind] > 0).map(
    ({ kind, noun }) => `${formatNumber(extraHours[kind])} ${noun}`,
  );
  const hoursText = hasExtraHours(extraHours) ? `, with ${joinWithAnd(hoursTexts)} hours` : '';
  return `Estimated for grade ${position.grade} step ${position.step}${hoursText}, on ${years.payTable} pay and ${years.federalTax} federal tax tables.`;
}

export function StatementResultScreen() {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'StatementResult'>>>();
  // Stays on screen during the closing animation.
  const [deletedStatement, setDeletedStatement] = useState<Statement>();
  const statement = useStatement(params.statementId) ?? deletedStatement;
  const comparison = useStatementComparison(statement);

  if (!statement || !comparison) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="receipt-outline"
          title="Statement not found"
          message="It may have been deleted."
          action={{
            label: 'See my statements',
            onPress: () => navigation.navigate('Statements', undefined, { pop: true }),
          }}
        />
      </Screen>
    );
  }

  const { paycheck } = comparison;
  const periodYear = paycheck.payday.period.leaveYear;
  const imbalance = calculateImbalance(statement);
  const openEditor = () => navigation.navigate('StatementEditor', { statementId: statement.id });
  const removeStatement = () => {
    setDeletedStatement(statement);
    deleteStatement(statement.id);
    navigation.goBack();
    showToast('Statement deleted', { label: 'Undo', onPress: () => saveStatement(statement) });
  };

  return (
    <Screen
      title={TITLE}
      actions={<Button variant="link" label="Edit" accessibilityLabel="Edit lines" onPress={openEditor} />}
      summary={{ label: 'Statement and estimate', value: describeMatchCount(comparison) }}
    >
      <HeroCard>
        <ComparisonSummary comparison={comparison} />
      </HeroCard>
      {imbalance !== 0 && (
        <Notice
          tone="warning"
          title="The lines don’t add up to net pay"
          message={`${describeImbalance(imbalance)} Likely causes appear once the lines add up.`}
          action={{ label: 'Fix the lines', onPress: openEditor }}
        />
      )}
      {paycheck.years.payTable !== periodYear && (
        <Notice
          title={`No ${periodYear} pay table on this phone`}
          message={`The estimate uses ${paycheck.years.payTable} rates, so expect gross pay to differ.`}
        />
      )}
      <CauseList statement={statement} comparison={comparison} />
      <DifferenceTable comparison={comparison} net={statement.net} />
      <LeaveOffer statement={statement} />
      <Footnote icon="calculator-outline">{describeEstimate(paycheck)}</Footnote>
      {statement.source === 'pdf' && (
        <Footnote icon="lock-closed-outline">The PDF was read once and not kept.</Footnote>
      )}
      <Button variant="danger" label="Delete statement" onPress={removeStatement} />
    </Screen>
  );
}
