import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { unavailableBillingService } from './billing.device';
import { createDeviceCalendarService } from './calendar.device';
import { deviceClock } from './clock.device';
import { DeviceDatePicker } from './date-picker.device';
import { deviceDocumentService } from './documents.device';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    billing: unavailableBillingService,
    calendar: createDeviceCalendarService(),
    clock: deviceClock,
    documents: deviceDocumentService,
    storage: AsyncStorage,
    openSystemSettings: () => Linking.openSettings(),
    DatePicker: DeviceDatePicker,
  };
}
