import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { unavailableBillingService } from './billing.device';
import { createDeviceCalendarService } from './calendar.device';
import { deviceClock } from './clock.device';
import { DeviceDatePicker } from './date-picker.device';
import { deviceDocumentService } from './documents.device';
import { deviceIdleScheduler } from './idle-scheduler.device';
import { createDeviceNetworkService } from './network.device';
import { createDeviceNotificationService } from './notifications.device';
import type { Services } from './services';
import { createDeviceSharingService } from './sharing.device';
import { deviceSystemUiService } from './system-ui.device';
import { createSecureTableSource } from './table-source.http';
import { createDeviceWidgetService } from './widget/widget.device';

/** A service in `replacements` is used instead of the device's, whose native module is then never loaded. */
export function createDeviceServices(replacements: Partial<Services> = {}): Services {
  return {
    billing: unavailableBillingService,
    calendar: replacements.calendar ?? createDeviceCalendarService(),
    clock: deviceClock,
    documents: deviceDocumentService,
    idleScheduler: deviceIdleScheduler,
    network: createDeviceNetworkService(),
    notifications: replacements.notifications ?? createDeviceNotificationService(),
    sharing: replacements.sharing ?? createDeviceSharingService(),
    storage: AsyncStorage,
    systemUi: deviceSystemUiService,
    tableSource: createSecureTableSource(process.env.EXPO_PUBLIC_TABLES_URL),
    widget: replacements.widget ?? createDeviceWidgetService(),
    openSystemSettings: () => Linking.openSettings(),
    DatePicker: DeviceDatePicker,
    ...replacements,
  };
}
