import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { MonthCalendar } from '@/components/calendar/month-calendar';
import { usePremiumAction } from '@/components/premium/use-premium-action';
import { Button, IconButton, ListGroup, ListRow, Notice, Screen, useSheetDraft } from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import { getMonthStart } from '@/domain/schedule/calendar-days';
import { useToday } from '@/store/clock';
import { usePremiumStatus } from '@/store/entitlement';
import { useProfile } from '@/store/profile';
import { useWorkCalendar } from '@/store/schedule/work-calendar';
import { spacing } from '@/theme';

import { ComingUpList } from '../components/coming-up-list';
import { DaySheet, type DayDraft } from '../components/day-sheet';
import { PatternChooser } from '../components/pattern-chooser';
import { PatternOptions } from '../components/pattern-options';
import { PremiumHoursCard } from '../components/premium-hours-card';

export function ScheduleScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const calendar = useWorkCalendar();
  const provider = useProfile().payrollProvider;
  const hasLapsed = usePremiumStatus() === 'lapsed';
  const runPremiumAction = usePremiumAction();
  const daySheet = useSheetDraft<DayDraft>();
  // Null follows the current month.
  const [selectedMonthStart, setSelectedMonthStart] = useState<CivilDate | null>(null);
  const monthStart = selectedMonthStart ?? getMonthStart(today);
  const isWheel = calendar.pattern.type === 'wheel';

  // Stable, so that typing in the day sheet does not render the calendar again.
  const { open: openDaySheet } = daySheet;
  const openDay = useCallback(
    (date: CivilDate) => openDaySheet(date, { date, request: null }),
    [openDaySheet],
  );
  const openExport = () => runPremiumAction(() => navigation.navigate('CalendarExport'));

  const actions = (
    <>
      {monthStart !== getMonthStart(today) && (
        <Button
          variant="link"
          label="Today"
          onPress={() => setSelectedMonthStart(null)}
          style={{ marginRight: spacing.sm }}
        />
      )}
      <IconButton icon="download-outline" accessibilityLabel="Export to calendar" onPress={openExport} />
    </>
  );

  return (
    <Screen title="Schedule" actions={actions}>
      {hasLapsed && (
        <Notice
          icon="lock-closed"
          message="Premium has ended, so this shows 5/8. Your schedule, wheels and marks are saved and come back when you renew."
          action={{ label: 'Renew Premium', onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <PatternChooser type={calendar.pattern.type} />
      <PatternOptions pattern={calendar.pattern} />
      <MonthCalendar
        calendar={calendar}
        provider={provider}
        today={today}
        monthStart={monthStart}
        onChangeMonth={setSelectedMonthStart}
        onSelectDay={openDay}
      />
      <ComingUpList calendar={calendar} provider={provider} onSelectDay={openDay} />
      {isWheel ? (
        <PremiumHoursCard calendar={calendar} />
      ) : (
        <ListGroup>
          <ListRow
            icon="sync-outline"
            title="Rotating wheels"
            subtitle="Build a rotation and compare crews"
            onPress={() => runPremiumAction(() => navigation.navigate('Wheels'))}
          />
        </ListGroup>
      )}
      <DaySheet sheet={daySheet} calendar={calendar} provider={provider} />
    </Screen>
  );
}
