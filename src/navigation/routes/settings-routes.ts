import { RestoreBackupScreen } from '@/features/backup/screens/restore-backup-screen';
import { StorageProblemsScreen } from '@/features/backup/screens/storage-problems-screen';
import { RemindersScreen } from '@/features/reminders/screens/reminders-screen';
import { PrivacyScreen } from '@/features/settings/screens/privacy-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { SourcesScreen } from '@/features/settings/screens/sources-screen';
import { PaywallScreen } from '@/features/subscription/screens/paywall-screen';

import type { RouteDefinitions } from '../route-definition';

export type SettingsRouteParams = {
  Settings: undefined;
  Paywall: undefined;
  Reminders: undefined;
  Sources: undefined;
  Privacy: undefined;
  RestoreBackup: undefined;
  StorageProblems: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsRouteParams> = {
  Settings: { getScreen: () => SettingsScreen, path: 'settings' },
  Paywall: { getScreen: () => PaywallScreen, path: 'premium' },
  Reminders: { getScreen: () => RemindersScreen, path: 'step-increase' },
  Sources: { getScreen: () => SourcesScreen, path: 'sources' },
  Privacy: { getScreen: () => PrivacyScreen, path: 'privacy' },
  RestoreBackup: { getScreen: () => RestoreBackupScreen, isOpenWithoutProfile: true },
  StorageProblems: { getScreen: () => StorageProblemsScreen, isOpenWithoutProfile: true },
};
