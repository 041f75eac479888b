import type { ReactNode } from 'react';

import { ListGroup, Notice, SwitchRow } from '@/components/ui';
import { ADVANCE_NOTICE_DAYS } from '@/domain/reminders/plan-reminders';
import { useServices } from '@/services/services';
import { reminderSettingsRecord, updateReminderSettings } from '@/store/reminders';

/** `children` is a first row above the switches. */
export function ReminderSwitches({ children }: { children?: ReactNode }) {
  const { notifications, openSystemSettings } = useServices();
  const settings = reminderSettingsRecord.useValue();

  async function changeSwitch(name: 'remindsInAdvance' | 'remindsOnDay', isOn: boolean) {
    if (!isOn) return updateReminderSettings({ [name]: false });
    const isGranted = await notifications.requestPermission().catch(() => false);
    updateReminderSettings({ [name]: isGranted, wasPermissionDenied: !isGranted });
  }

  return (
    <>
      <ListGroup>
        {children}
        <SwitchRow
          title={`Remind me ${ADVANCE_NOTICE_DAYS} days before`}
          isOn={settings.remindsInAdvance}
          onChange={(isOn) => void changeSwitch('remindsInAdvance', isOn)}
        />
        <SwitchRow
          title="Remind me on the day"
          isOn={settings.remindsOnDay}
          onChange={(isOn) => void changeSwitch('remindsOnDay', isOn)}
        />
      </ListGroup>
      {settings.wasPermissionDenied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title="Notifications are off for GradeStep"
          message="Allow them in your phone’s Settings, then turn the reminders back on here."
          action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
        />
      )}
    </>
  );
}
