import type { RouteDefinitions, TabDefinitions } from '../route-definition';

export type PlanningTabParams = Record<never, never>;

export const planningTabs: TabDefinitions<PlanningTabParams> = {};

export type PlanningRouteParams = Record<never, never>;

export const planningRoutes: RouteDefinitions<PlanningRouteParams> = {};
