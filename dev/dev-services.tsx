import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { showToast } from '@/components/ui';
import { deviceClock } from '@/services/clock.device';
import type { Services } from '@/services/services';
import { createDeviceServices } from '@/services/services.device';
import type { KeyValueStorage } from '@/services/storage';
import { createHttpTableSource } from '@/services/table-source.http';

import { TABLE_SERVER_PORT } from '../server/port';
import { BrowserDatePicker } from './browser/date-picker';
import { browserDocumentService } from './browser/documents';
import { timerIdleScheduler } from './browser/idle-scheduler';
import { browserSharingService } from './browser/sharing';
import { createDevSettingsStore, DEV_SETTINGS_KEY, type DevSettingsStore } from './dev-settings';
import { createFakeServices, type FakeServices } from './fake-services';
import { DevMenu } from './menu/dev-menu';
import { addOfflineSwitch } from './network.fake';
import { addSampleStatementSwitch } from './sample-statement';
import { addWriteFailureSwitch } from './storage.fake';

/** Restores and saves `settings`. Reads wait for the restore, so the first screen already has the dev date. */
function createDevStorage(settings: DevSettingsStore): KeyValueStorage {
  const settingsLoaded = AsyncStorage.getItem(DEV_SETTINGS_KEY).then((text) => {
    settings.setState(JSON.parse(text ?? '{}'));
    settings.subscribe((state) => void AsyncStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify(state)));
  });
  const storage = addWriteFailureSwitch(AsyncStorage, settings);
  return { ...storage, getItem: (key) => settingsLoaded.then(() => storage.getItem(key)) };
}

/** The table server runs on the computer that serves the bundle. */
function getDefaultTablesUrl(): string {
  const hostName = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return process.env.EXPO_PUBLIC_TABLES_URL ?? `http://${hostName}:${TABLE_SERVER_PORT}`;
}

/** The device's services, with stand-ins for what the browser or Expo Go lacks. */
function createPlatformServices(fakes: FakeServices): Services {
  const { calendar, notifications, widget } = fakes;
  if (Platform.OS !== 'web') {
    return createDeviceServices(isRunningInExpoGo() ? { calendar, notifications, widget } : {});
  }
  return createDeviceServices({
    calendar,
    notifications,
    widget,
    documents: browserDocumentService,
    ...(!('requestIdleCallback' in globalThis) && { idleScheduler: timerIdleScheduler }),
    sharing: browserSharingService,
    systemUi: fakes.systemUi,
    DatePicker: BrowserDatePicker,
    openSystemSettings: async () => showToast('On a phone this opens the system settings.'),
  });
}

export function createDevServices(): Services {
  const settings = createDevSettingsStore();
  const fakes = createFakeServices(settings, deviceClock);
  const services = createPlatformServices(fakes);

  return {
    ...services,
    billing: fakes.billing,
    clock: fakes.clock,
    documents: addSampleStatementSwitch(services.documents, settings),
    network: addOfflineSwitch(services.network, settings),
    storage: createDevStorage(settings),
    // A getter, because the dev settings load after the services are created.
    get tableSource() {
      const { tablesUrl = getDefaultTablesUrl() } = settings.getState();
      return tablesUrl === null ? undefined : createHttpTableSource(tablesUrl);
    },
    Overlay: () => <DevMenu settings={settings} fakes={fakes} />,
  };
}
