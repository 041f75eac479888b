import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './app';
import { fromLocalDateTime } from './domain/dates/civil-date';
import { createEmptyWidgetSummary } from './features/widget/widget-summary';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  services.widget.registerBackgroundTask?.(() =>
    createEmptyWidgetSummary(fromLocalDateTime(services.clock.getNow())),
  );
  registerRootComponent(() => <App services={services} />);
}
