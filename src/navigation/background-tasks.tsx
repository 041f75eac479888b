import { useReminderSync } from '@/features/reminders/hooks/use-reminder-sync';
import { useTableCheck } from '@/features/settings/hooks/use-table-check';
import { useEntitlementSync } from '@/features/subscription/hooks/use-entitlement-sync';
import { useWidgetSync } from '@/features/widget/hooks/use-widget-sync';

/** Runs the work that continues whichever screen is open. */
export function BackgroundTasks() {
  useEntitlementSync();
  useTableCheck();
  useReminderSync();
  useWidgetSync();
  return null;
}
