/* eslint-disable @typescript-eslint/no-require-imports -- each module needs a native module that only its platform has */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { deviceClock } from '../clock.device';
import type { WidgetService } from './widget';

export function createDeviceWidgetService(): WidgetService {
  if (Platform.OS === 'ios') {
    const { createIosWidgetService } = require('./ios-widget') as typeof import('./ios-widget');
    return createIosWidgetService();
  }
  const { createAndroidWidgetService } = require('./android-widget') as typeof import('./android-widget');
  return createAndroidWidgetService(AsyncStorage, deviceClock);
}
