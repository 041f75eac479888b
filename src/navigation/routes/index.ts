import type { NavigatorScreenParams } from '@react-navigation/native';

import type { RouteDefinition, TabDefinition } from '../route-definition';
import { deductionRoutes, type DeductionRouteParams } from './deduction-routes';
import { payRoutes, payTabs, type PayRouteParams, type PayTabParams } from './pay-routes';
import {
  planningRoutes,
  planningTabs,
  type PlanningRouteParams,
  type PlanningTabParams,
} from './planning-routes';
import {
  scheduleRoutes,
  scheduleTabs,
  type ScheduleRouteParams,
  type ScheduleTabParams,
} from './schedule-routes';
import { settingsRoutes, type SettingsRouteParams } from './settings-routes';
import { statementRoutes, type StatementRouteParams } from './statement-routes';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's declared extension point
  namespace ReactNavigation {
    type TabParamList = PayTabParams & ScheduleTabParams & PlanningTabParams;

    interface RootParamList
      extends
        PayRouteParams,
        DeductionRouteParams,
        ScheduleRouteParams,
        PlanningRouteParams,
        StatementRouteParams,
        SettingsRouteParams {
      Tabs: NavigatorScreenParams<TabParamList> | undefined;
      Onboarding: undefined;
    }
  }
}

export const tabRoutes: Record<string, TabDefinition> = { ...payTabs, ...scheduleTabs, ...planningTabs };

export const stackRoutes: Record<string, RouteDefinition> = {
  ...payRoutes,
  ...deductionRoutes,
  ...scheduleRoutes,
  ...planningRoutes,
  ...statementRoutes,
  ...settingsRoutes,
};
