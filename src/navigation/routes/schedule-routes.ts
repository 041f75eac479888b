import type { RouteDefinitions, TabDefinitions } from '../route-definition';

export type ScheduleTabParams = Record<never, never>;

export const scheduleTabs: TabDefinitions<ScheduleTabParams> = {};

export type ScheduleRouteParams = Record<never, never>;

export const scheduleRoutes: RouteDefinitions<ScheduleRouteParams> = {};
