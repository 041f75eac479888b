import { createContext, useContext, type ComponentType } from 'react';

import type { BillingService } from './billing';
import type { CalendarService } from './calendar';
import type { Clock } from './clock';
import type { DatePickerProps } from './date-picker';
import type { DocumentService } from './documents';
import type { IdleScheduler } from './idle-scheduler';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { SharingService } from './sharing';
import type { KeyValueStorage } from './storage';
import type { SystemUiService } from './system-ui';
import type { TableSource } from './table-source';
import type { WidgetService } from './widget/widget';

/** Everything that the app needs from outside. An entry point passes it to `registerApp`. */
export interface Services {
  billing: BillingService;
  calendar: CalendarService;
  clock: Clock;
  documents: DocumentService;
  idleScheduler: IdleScheduler;
  network: NetworkService;
  notifications: NotificationService;
  sharing: SharingService;
  storage: KeyValueStorage;
  systemUi: SystemUiService;
  /** Undefined when the build has no table address. */
  tableSource?: TableSource;
  widget: WidgetService;
  /** Opens the app's page in the phone's settings. */
  openSystemSettings(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Rendered above every screen. */
  Overlay?: ComponentType;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
