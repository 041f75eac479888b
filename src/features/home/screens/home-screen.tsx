import { useMemo } from 'react';

import { formatMoney } from '@/components/format';
import { PaycheckNotices } from '@/components/pay-summary/paycheck-notices';
import { formatTableYears } from '@/components/pay-summary/table-years';
import { TableFallbackNotice } from '@/components/position/table-fallback-notice';
import { Screen, Text } from '@/components/ui';
import { getUpcomingStep } from '@/domain/career/upcoming-step';
import { getNextPayday } from '@/domain/dates/pay-dates';
import { calculatePaycheckInYear } from '@/domain/paycheck/paycheck-sequence';
import { getPayTable } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { useIsPremium } from '@/store/entitlement';
import { updateProfile, usePayInputs } from '@/store/profile';

import { CalculatorLink } from '../components/calculator-link';
import { HomeHeader } from '../components/home-header';
import { LeaveTiles } from '../components/leave-tiles';
import { LockedTrackers } from '../components/locked-trackers';
import { NextPaycheckCard } from '../components/next-paycheck-card';
import { PayPeriodCard } from '../components/pay-period-card';
import { SetupSuggestions } from '../components/setup-suggestions';
import { ShiftPayLink } from '../components/shift-pay-link';
import { StepCard } from '../components/step-card';
import { StepConfirmation } from '../components/step-confirmation';
import { TableUpdateNote } from '../components/table-update-note';

export function HomeScreen() {
  const today = useToday();
  const isPremium = useIsPremium();
  const inputs = usePayInputs();
  const { tables, profile } = inputs;
  const paycheck = useMemo(
    () => calculatePaycheckInYear(inputs, getNextPayday(today, inputs.profile.payrollProvider)),
    [inputs, today],
  );
  const step = getUpcomingStep(tables, profile, today);
  const isStepDue = step.status === 'scheduled' && step.eligibleDate <= today;

  return (
    <Screen header={<HomeHeader />} summary={{ label: 'Next paycheck', value: formatMoney(paycheck.net) }}>
      <TableUpdateNote />
      <NextPaycheckCard paycheck={paycheck} />
      {isPremium && <ShiftPayLink paycheck={paycheck} />}
      <TableFallbackNotice payTable={getPayTable(tables, today)} position={profile.position} />
      <PaycheckNotices
        job={profile}
        paycheck={paycheck}
        onChangeTaxLocation={(taxLocation) => updateProfile({ taxLocation })}
      />
      {isStepDue && <StepConfirmation step={step} />}
      {isPremium && (
        <>
          <PayPeriodCard />
          {!isStepDue && <StepCard step={step} />}
          <LeaveTiles />
        </>
      )}
      <CalculatorLink />
      <SetupSuggestions suggestsReminders={!isPremium && step.status === 'date_missing'} />
      {!isPremium && <LockedTrackers />}
      <Text variant="label" weight="regular" color="textMuted" align="center" testID="table-years">
        {formatTableYears(paycheck.years)}
      </Text>
    </Screen>
  );
}
