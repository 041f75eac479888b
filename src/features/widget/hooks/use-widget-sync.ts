import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useToday } from '@/store/clock';
import { entitlementRecord } from '@/store/entitlement';
import { preferencesRecord } from '@/store/preferences';
import { deductionsRecord, profileRecord } from '@/store/profile';
import { useTables } from '@/store/tables/active-tables';

import { createEmptyWidgetSummary, createWidgetSummary } from '../widget-summary';

/** Lets the screen render first, and merges a run of changes into one update. */
const PUBLISH_DELAY_MILLISECONDS = 300;

/** Publishes the widget's summary at launch, each day, and whenever its inputs change. */
export function useWidgetSync(): void {
  const { widget } = useServices();
  const today = useToday();
  const tables = useTables();
  const profile = profileRecord.useValue();
  const deductions = deductionsRecord.useValue();
  const entitlement = entitlementRecord.useValue();
  const hidesAmounts = preferencesRecord.useSelector((preferences) => preferences.hidesWidgetAmounts);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      const summary = profile
        ? createWidgetSummary({ tables, profile, deductions }, { today, entitlement, hidesAmounts })
        : createEmptyWidgetSummary(today);
      widget.publish(summary).catch((error: unknown) => console.warn('WidgetService.publish failed', error));
    }, PUBLISH_DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [widget, today, tables, profile, deductions, entitlement, hidesAmounts]);
}
