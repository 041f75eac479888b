import { StyleSheet } from 'react-native';

import { formatDollars, formatMoney, formatMonthDay, formatPercent } from '@/components/format';
import {
  AdaptiveRow,
  Button,
  Column,
  Divider,
  Notice,
  ProgressBar,
  Row,
  SegmentedControl,
  StepperRow,
  Text,
} from '@/components/ui';
import { changeElectionMode } from '@/domain/benefits/tsp';
import { getTspOutlook, type TspOutlook } from '@/domain/paycheck/tsp-outlook';
import type { TspElection } from '@/domain/profile/deductions';
import { spacing } from '@/theme';

import type { DraftProps } from '../hooks/use-deductions-draft';
import { AmountField } from './amount-field';
import { DeductionCard } from './deduction-card';

const MODE_OPTIONS = [
  { value: 'percent', label: 'Percent of pay' },
  { value: 'amount', label: 'Dollar amount' },
] as const;

function MatchNotice({ outlook }: { outlook: TspOutlook }) {
  const { lostMatch, earlyLimitPayDate, agencyContribution } = outlook;
  if (lostMatch === 0) {
    return (
      <Notice tone="success" message={`You get the full agency 5%: ${formatMoney(agencyContribution)}`} />
    );
  }
  const cause = earlyLimitPayDate
    ? `You reach the limit on ${formatMonthDay(earlyLimitPayDate)}, and the match stops when your contributions do.`
    : 'Contribute at least 5% of your pay to get all of it.';
  return (
    <Notice
      tone="warning"
      title={`You’d lose ${formatMoney(lostMatch)} of match`}
      message={`${cause} Your agency adds ${formatMoney(agencyContribution)} to this paycheck.`}
    />
  );
}

function ElectionFields({
  draft,
  onChange,
}: DraftProps & { onChange: (changes: Partial<TspElection>) => void }) {
  const { tsp } = draft.deductions;
  if (tsp.mode === 'amount') {
    return (
      <AdaptiveRow>
        <AmountField
          draft={draft}
          label="Traditional"
          isInRow
          isInteger
          value={tsp.traditionalAmount}
          onChange={(traditionalAmount) => onChange({ traditionalAmount })}
        />
        <AmountField
          draft={draft}
          label="Roth"
          isInRow
          isInteger
          value={tsp.rothAmount}
          onChange={(rothAmount) => onChange({ rothAmount })}
        />
      </AdaptiveRow>
    );
  }
  return (
    <>
      <StepperRow
        label="Traditional"
        subtitle="Before tax"
        value={tsp.traditionalPercent}
        maximum={100 - tsp.rothPercent}
        formatValue={formatPercent}
        onChange={(traditionalPercent) => onChange({ traditionalPercent })}
      />
      <StepperRow
        label="Roth"
        subtitle="After tax"
        value={tsp.rothPercent}
        maximum={100 - tsp.traditionalPercent}
        formatValue={formatPercent}
        onChange={(rothPercent) => onChange({ rothPercent })}
      />
    </>
  );
}

export function TspCard({ draft }: DraftProps) {
  const { paycheck, payYear } = draft;
  const { tsp } = draft.deductions;
  const outlook = getTspOutlook(draft, payYear, paycheck);
  const { projectedContributions, annualLimit, maximumElection } = outlook;
  const changeTsp = (changes: Partial<TspElection>) =>
    draft.changeDeductions({ tsp: { ...tsp, ...changes } });
  const isMaximized = projectedContributions >= annualLimit && !outlook.earlyLimitPayDate;
  const progressText = `${formatDollars(projectedContributions)} of the ${formatDollars(annualLimit)} limit`;

  return (
    <DeductionCard
      title="Thrift Savings Plan"
      icon="leaf-outline"
      paycheck={paycheck}
      kinds={['tsp_traditional', 'tsp_roth']}
    >
      <SegmentedControl
        accessibilityLabel="Contribute by"
        options={MODE_OPTIONS}
        value={tsp.mode}
        onChange={(mode) => changeTsp(changeElectionMode(tsp, mode, paycheck.retirementBasicPay))}
      />
      <ElectionFields draft={draft} onChange={changeTsp} />
      <MatchNotice outlook={outlook} />
      <Divider />
      <Column gap={spacing.sm}>
        <Row justify="space-between" gap={0} wrap>
          <Text variant="caption" color="textMuted">
            {progressText}
          </Text>
          <Text variant="caption" color="textMuted">
            by the end of {payYear.year}
          </Text>
        </Row>
        <ProgressBar fraction={projectedContributions / annualLimit} accessibilityLabel={progressText} />
      </Column>
      {maximumElection && !isMaximized && (
        <Button
          variant="link"
          icon="trending-up"
          label={`Max out with ${formatDollars(maximumElection.amount)} a paycheck`}
          onPress={() => changeTsp(maximumElection.election)}
          style={styles.link}
        />
      )}
    </DeductionCard>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -spacing.sm } });
