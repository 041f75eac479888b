import { useNavigation } from '@react-navigation/native';

import { formatDollars, formatDollarsChange, formatMoney, formatPercent } from '@/components/format';
import {
  explainLine,
  explainLineTotal,
  explainSalary,
  LineRow,
  type Explanation,
  type SalaryPart,
} from '@/components/paycheck';
import { Button, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { listSalaryAdjustments, type SalaryAdjustment } from '@/domain/pay/salary-adjustments';

import { explainNetPay, explainYearlyGross } from '../explain-totals';
import type { Calculation } from '../hooks/use-calculation';
import { getPeriodSplit, PERIOD_TEXTS, scaleYearlyAmount, type Period } from '../period';

const ADJUSTMENT_TEXTS: Record<SalaryAdjustment['kind'], { title: string; titleNote?: string }> = {
  special_rate: { title: 'Special rate', titleNote: 'above locality' },
  pay_cap: { title: 'Federal pay cap' },
  override: { title: 'Your SF-50', titleNote: 'against the table' },
};

interface PayBreakdownProps {
  calculation: Calculation;
  period: Period;
  onExplain: (explanation: Explanation) => void;
}

export function PayBreakdown({ calculation, period, onExplain }: PayBreakdownProps) {
  const navigation = useNavigation();
  const { paycheck, payYear } = calculation;
  const { salary } = paycheck;
  const { gross, net } = getPeriodSplit(calculation, period);
  const explainPart = (part: SalaryPart) => () => onExplain(explainSalary(part, paycheck));

  function renderLines(group: 'earnings' | 'deductions') {
    if (period === 'paycheck') {
      return paycheck[group].map((line) => (
        <LineRow key={line.id} line={line} onPress={() => onExplain(explainLine(line, paycheck))} />
      ));
    }
    return payYear[group].map((total) => (
      <LineRow
        key={total.line.id}
        line={total.line}
        total={scaleYearlyAmount(total.amount, period)}
        onPress={() => onExplain(explainLineTotal(total, payYear, period))}
      />
    ));
  }

  const earningsRows = renderLines('earnings');
  return (
    <>
      <SectionHeader title="Earnings" />
      <ListGroup>
        <ListRow
          title="Base pay"
          value={formatDollars(salary.tableRate.baseRate)}
          onPress={explainPart('base')}
        />
        <ListRow
          title="Locality"
          titleNote={formatPercent(salary.locality.percent)}
          value={formatDollarsChange(salary.tableRate.localityAdjustment)}
          onPress={explainPart('locality')}
        />
        {listSalaryAdjustments(salary).map(({ kind, amount }) => (
          <ListRow
            key={kind}
            {...ADJUSTMENT_TEXTS[kind]}
            value={formatDollarsChange(amount)}
            onPress={explainPart('salary')}
          />
        ))}
        <ListRow
          title="Salary"
          titleNote={`${formatMoney(paycheck.hourlyRate)} an hour`}
          emphasis="plain"
          value={formatDollars(salary.annualRate)}
          onPress={explainPart('salary')}
        />
        {earningsRows.length > 1 && earningsRows}
        <ListRow
          title={PERIOD_TEXTS[period].gross}
          emphasis="strong"
          value={formatMoney(gross)}
          onPress={
            period === 'paycheck'
              ? explainPart('gross')
              : () => onExplain(explainYearlyGross(payYear, period))
          }
        />
      </ListGroup>
      <SectionHeader
        title="Deductions"
        trailing={
          <Button
            variant="link"
            label="Edit"
            accessibilityLabel="Edit deductions"
            onPress={() => navigation.navigate('Deductions')}
            style={{ marginVertical: -13 }}
          />
        }
      />
      <ListGroup>
        {renderLines('deductions')}
        <ListRow
          title="Take-home"
          emphasis="strong"
          value={formatMoney(net)}
          valueColor="success"
          onPress={() => onExplain(explainNetPay(getPeriodSplit(calculation, period), period))}
        />
      </ListGroup>
    </>
  );
}
