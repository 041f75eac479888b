import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PeriodSwitcher } from '@/components/calendar/period-switcher';
import { formatDateRange, formatHours, formatShortHours } from '@/components/calendar/schedule-text';
import { Button, Card, Footnote, SectionHeader, StatRow } from '@/components/ui';
import { addDays } from '@/domain/dates/civil-date';
import { DAYS_PER_PAY_PERIOD, getPayPeriod } from '@/domain/dates/pay-periods';
import {
  getExcessHours,
  getPremiumHours,
  hasFirefighterTours,
  MAXIMUM_PREMIUM_SHIFT_HOURS,
} from '@/domain/schedule/premium-hours';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { getFederalRules } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { useTables } from '@/store/tables/active-tables';

export function PremiumHoursCard({ calendar }: { calendar: WorkCalendar }) {
  const navigation = useNavigation();
  const [periodOffset, setPeriodOffset] = useState(0);
  const period = getPayPeriod(addDays(useToday(), periodOffset * DAYS_PER_PAY_PERIOD));
  const rules = getFederalRules(useTables(), period.leaveYear).pay;
  const hours = getPremiumHours(calendar, rules, period.startDate);
  const excessHours = getExcessHours(calendar, rules, period.startDate);
  const isFirefighterPattern = hasFirefighterTours(calendar.pattern);

  return (
    <>
      <SectionHeader title="Night, Sunday and holiday hours" />
      <Card>
        <PeriodSwitcher
          title={`Pay period ${period.number}`}
          subtitle={formatDateRange(period.startDate, period.endDate)}
          unitName="pay period"
          onStep={(direction) => setPeriodOffset(periodOffset + direction)}
        />
        <StatRow
          stats={[
            { label: 'Night', value: formatShortHours(hours.night) },
            { label: 'Sunday', value: formatShortHours(hours.sunday) },
            { label: 'Holiday', value: formatShortHours(hours.holiday) },
          ]}
        />
        <Button
          variant="secondary"
          icon="calculator-outline"
          label="Send to Calculator"
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Calculator',
              params: { extraHours: hours, periodStartDate: period.startDate },
            })
          }
        />
      </Card>
      {excessHours > 0 && !isFirefighterPattern && (
        <Footnote>
          {`This period has ${formatHours(excessHours)} over ${rules.biweeklyHours}. If that’s paid as overtime, add it in the Calculator.`}
        </Footnote>
      )}
      {isFirefighterPattern && (
        <Footnote>
          {`Shifts over ${MAXIMUM_PREMIUM_SHIFT_HOURS} hours are left out: firefighters on 24-hour tours have their own pay rules.`}
        </Footnote>
      )}
    </>
  );
}
