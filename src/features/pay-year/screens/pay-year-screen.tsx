import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { z } from 'zod';

import {
  formatCount,
  formatDollars,
  formatMoney,
  formatMoneyChange,
  formatMonthDay,
  formatWeekdayDate,
} from '@/components/format';
import { PaySplitBar } from '@/components/pay-summary/pay-split-bar';
import { formatGradeAndStep } from '@/components/position/position-texts';
import {
  Badge,
  CardHeader,
  Footnote,
  HeroCard,
  ListGroup,
  ListRow,
  MoneyText,
  Notice,
  Screen,
  SectionHeader,
  SegmentedControl,
  StatRow,
} from '@/components/ui';
import { civilDateSchema, getYear } from '@/domain/dates/civil-date';
import { getNextPayday } from '@/domain/dates/pay-dates';
import { extraHoursSchema } from '@/domain/pay/extra-hours';
import { calculatePayYear, type PayYear } from '@/domain/paycheck/pay-year';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { applyJob, jobSchema } from '@/domain/profile/profile';
import { yearSchema } from '@/domain/tables/common-schemas';
import { useToday } from '@/store/clock';
import { usePayInputs } from '@/store/profile';

import { describeChange } from '../change-texts';
import { NetPayChart } from '../components/net-pay-chart';
import { PaycheckSheet } from '../components/paycheck-sheet';

/** A deep link can carry anything, so a parameter that does not parse is left out. */
const paramsSchema = z.object({
  year: yearSchema.optional().catch(undefined),
  job: jobSchema.optional().catch(undefined),
  extraHours: z.object({ payDate: civilDateSchema, hours: extraHoursSchema }).optional().catch(undefined),
});

interface ListProps {
  payYear: PayYear;
  onSelect: (paycheck: Paycheck) => void;
}

function ChangeList({ payYear, onSelect }: ListProps) {
  const rows = payYear.paychecks.flatMap((paycheck, index) => {
    const change = payYear.changes[index];
    if (!change) return [];
    const isIncrease = change.difference > 0;
    return (
      <ListRow
        key={paycheck.payday.payDate}
        icon={isIncrease ? 'arrow-up' : 'arrow-down'}
        tone={isIncrease ? 'success' : 'warning'}
        title={formatMonthDay(paycheck.payday.payDate)}
        subtitle={describeChange(change, paycheck)}
        value={formatMoneyChange(change.difference)}
        valueColor={isIncrease ? 'success' : 'warning'}
        onPress={() => onSelect(paycheck)}
      />
    );
  });
  if (rows.length === 0) return <Notice tone="success" message="Your take-home stays the same all year." />;
  return <ListGroup>{rows}</ListGroup>;
}

export function PayYearScreen() {
  const route = useRoute();
  const params = useMemo(() => paramsSchema.parse(route.params ?? {}), [route.params]);
  const inputs = usePayInputs();
  const { profile } = inputs;
  const nextPayDate = getNextPayday(useToday(), profile.payrollProvider).payDate;
  const initialYear = params.year ?? getYear(nextPayDate);
  const [year, setYear] = useState(initialYear);
  const [selectedPaycheck, setSelectedPaycheck] = useState<Paycheck>();

  const { job = profile, extraHours } = params;
  const payYear = useMemo(
    () => calculatePayYear({ ...inputs, profile: applyJob(inputs.profile, job) }, year, extraHours),
    [inputs, job, year, extraHours],
  );
  const { paychecks } = payYear;
  const years = [...new Set([inputs.tables.year, getYear(nextPayDate), initialYear])].sort();
  const nextIndex = paychecks.findIndex(({ payday }) => payday.payDate === nextPayDate);
  const heading = `Take-home in ${year}`;

  return (
    <Screen title="Paychecks through the year" summary={{ label: heading, value: formatMoney(payYear.net) }}>
      {years.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Year"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setYear}
        />
      )}
      <HeroCard>
        <CardHeader title={heading} trailing={<Badge label={formatCount(paychecks.length, 'paycheck')} />} />
        <MoneyText cents={payYear.net} />
        <PaySplitBar split={payYear} hasLegend />
        <StatRow
          stats={[
            { label: 'Gross', value: formatDollars(payYear.gross) },
            { label: 'Taxes', value: formatDollars(payYear.totals.tax) },
            { label: 'Agency TSP', value: formatDollars(payYear.agencyTsp) },
          ]}
        />
      </HeroCard>
      <NetPayChart key={year} payYear={payYear} initialIndex={Math.max(0, nextIndex)} />
      <SectionHeader title="What changes" />
      <ChangeList payYear={payYear} onSelect={setSelectedPaycheck} />
      <SectionHeader title="Every pay date" />
      <ListGroup>
        {paychecks.map((paycheck, index) => (
          <ListRow
            key={paycheck.payday.payDate}
            title={formatWeekdayDate(paycheck.payday.payDate)}
            titleNote={index === nextIndex ? 'next' : undefined}
            emphasis={paycheck.payday.payDate < nextPayDate ? 'muted' : 'plain'}
            value={formatMoney(paycheck.net)}
            onPress={() => setSelectedPaycheck(paycheck)}
          />
        ))}
      </ListGroup>
      <Footnote>
        For a {formatGradeAndStep(job.position)} with today’s deductions all year. Extra hours count in one
        paycheck only.
      </Footnote>
      <PaycheckSheet paycheck={selectedPaycheck} onClose={() => setSelectedPaycheck(undefined)} />
    </Screen>
  );
}
