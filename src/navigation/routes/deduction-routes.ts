import type { RouteDefinitions } from '../route-definition';

export type DeductionRouteParams = Record<never, never>;

export const deductionRoutes: RouteDefinitions<DeductionRouteParams> = {};
