import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui';
import { getUpcomingStep } from '@/domain/career/upcoming-step';
import { useServices } from '@/services/services';
import { useToday } from '@/store/clock';
import { profileRecord } from '@/store/profile';
import { reminderSettingsRecord } from '@/store/reminders';
import { useTables } from '@/store/tables/active-tables';

import { syncReminders } from '../sync-reminders';

/** Reschedules the step reminders at launch, and whenever the step date or a switch changes. */
export function useReminderSync(): void {
  const { notifications, clock, openSystemSettings } = useServices();
  const tables = useTables();
  const today = useToday();
  const profile = profileRecord.useValue();
  const { remindsInAdvance, remindsOnDay } = reminderSettingsRecord.useValue();
  const syncQueue = useRef(Promise.resolve());

  const upcomingStep = profile && getUpcomingStep(tables, profile, today);
  const scheduledStep = upcomingStep?.status === 'scheduled' ? upcomingStep : undefined;
  const { nextStep, eligibleDate, effectiveDate } = scheduledStep ?? {};

  useEffect(() => {
    const step =
      nextStep && eligibleDate && effectiveDate ? { nextStep, eligibleDate, effectiveDate } : undefined;
    syncQueue.current = syncQueue.current
      .then(async () => {
        if ((await syncReminders(notifications, step, clock.getNow())) === 'denied') {
          showToast('Notifications aren’t allowed, so step reminders are off.', {
            label: 'Allow',
            onPress: () => void openSystemSettings(),
          });
        }
      })
      .catch(() => showToast('Step reminders couldn’t be set. They’ll be tried again at the next launch.'));
  }, [
    notifications,
    clock,
    openSystemSettings,
    nextStep,
    eligibleDate,
    effectiveDate,
    remindsInAdvance,
    remindsOnDay,
  ]);
}
