import type { Clock } from '@/services/clock';

import { createFakeBillingService } from './billing.fake';
import { createFakeCalendarService } from './calendar.fake';
import { createFakeClock } from './clock.fake';
import type { DevSettingsStore } from './dev-settings';
import { createFakeDocumentService } from './documents.fake';
import { createFakeIdleScheduler } from './idle-scheduler.fake';
import { createFakeNotificationService } from './notifications.fake';
import { createFakeSharingService } from './sharing.fake';
import { createFakeSystemUiService } from './system-ui.fake';
import { createFakeWidgetService } from './widget.fake';

const EVENTS_BEFORE_FAILURE = 5;

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The fakes that the dev entry point and the tests share, all driven by `settings`. */
export function createFakeServices(settings: DevSettingsStore, baseClock: Clock) {
  const clock = createFakeClock(settings, baseClock);
  const calendar = createFakeCalendarService();

  function applyCalendarSwitches() {
    const { isCalendarDenied, calendarFailsMidway } = settings.getState();
    calendar.isPermissionGranted = !isCalendarDenied;
    calendar.failAfterEventCount = calendarFailsMidway ? EVENTS_BEFORE_FAILURE : null;
  }
  applyCalendarSwitches();
  settings.subscribe(applyCalendarSwitches);

  return {
    clock,
    calendar,
    billing: createFakeBillingService(settings, clock),
    documents: createFakeDocumentService(),
    idleScheduler: createFakeIdleScheduler(),
    notifications: createFakeNotificationService(settings),
    sharing: createFakeSharingService(),
    systemUi: createFakeSystemUiService(),
    widget: createFakeWidgetService(),
  };
}
