import { FitnessTrackerScreen } from '@/features/fitness/screens/fitness-tracker-screen';
import { LeaveTrackerScreen } from '@/features/leave/screens/leave-tracker-screen';
import { CalendarExportScreen } from '@/features/schedule/screens/calendar-export-screen';
import { ScheduleScreen } from '@/features/schedule/screens/schedule-screen';
import type { WheelEditorParams } from '@/features/wheels/hooks/use-wheel-draft';
import { WheelComparisonScreen } from '@/features/wheels/screens/wheel-comparison-screen';
import { WheelEditorScreen } from '@/features/wheels/screens/wheel-editor-screen';
import { WheelsScreen } from '@/features/wheels/screens/wheels-screen';

import type { RouteDefinitions, TabDefinitions } from '../route-definition';

export type ScheduleTabParams = {
  Schedule: undefined;
};

export const scheduleTabs: TabDefinitions<ScheduleTabParams> = {
  Schedule: {
    getScreen: () => ScheduleScreen,
    path: 'schedule',
    icon: 'calendar-outline',
    focusedIcon: 'calendar',
  },
};

export type ScheduleRouteParams = {
  CalendarExport: undefined;
  Wheels: undefined;
  WheelEditor: WheelEditorParams | undefined;
  WheelComparison: undefined;
  LeaveTracker: undefined;
  FitnessTracker: undefined;
};

export const scheduleRoutes: RouteDefinitions<ScheduleRouteParams> = {
  CalendarExport: { getScreen: () => CalendarExportScreen, path: 'export', isPremium: true },
  Wheels: { getScreen: () => WheelsScreen, path: 'wheels', isPremium: true },
  WheelEditor: { getScreen: () => WheelEditorScreen, path: 'wheels/edit', isPremium: true },
  WheelComparison: { getScreen: () => WheelComparisonScreen, path: 'wheels/compare', isPremium: true },
  LeaveTracker: { getScreen: () => LeaveTrackerScreen, path: 'leave', isPremium: true },
  FitnessTracker: { getScreen: () => FitnessTrackerScreen, path: 'fitness', isPremium: true },
};
