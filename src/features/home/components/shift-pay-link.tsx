import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { formatMoney } from '@/components/format';
import { ListGroup, ListRow } from '@/components/ui';
import { hasExtraHours } from '@/domain/pay/extra-hours';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { calculatePaycheckInYear } from '@/domain/paycheck/paycheck-sequence';
import { getPremiumHours } from '@/domain/schedule/premium-hours';
import { getFederalRules } from '@/domain/tables/selectors';
import { usePayInputs } from '@/store/profile';
import { useWorkCalendar } from '@/store/schedule/work-calendar';

/** `paycheck` with the night, Sunday and holiday hours that the schedule has in its period, if those add pay. */
export function ShiftPayLink({ paycheck }: { paycheck: Paycheck }) {
  const navigation = useNavigation();
  const inputs = usePayInputs();
  const calendar = useWorkCalendar();
  const { startDate: periodStartDate, leaveYear } = paycheck.payday.period;
  const { net, extraHours } = useMemo(() => {
    const hours = getPremiumHours(calendar, getFederalRules(inputs.tables, leaveYear).pay, periodStartDate);
    return hasExtraHours(hours) ? calculatePaycheckInYear(inputs, paycheck.payday, hours) : paycheck;
  }, [calendar, inputs, paycheck, leaveYear, periodStartDate]);
  if (net <= paycheck.net) return null;

  return (
    <ListGroup>
      <ListRow
        icon="moon-outline"
        tone="violet"
        title="With shift pay"
        subtitle="From your wheel"
        value={formatMoney(net)}
        valueColor="success"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Calculator', params: { extraHours, periodStartDate } })
        }
      />
    </ListGroup>
  );
}
