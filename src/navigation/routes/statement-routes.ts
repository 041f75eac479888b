import type { RouteDefinitions } from '../route-definition';

export type StatementRouteParams = Record<never, never>;

export const statementRoutes: RouteDefinitions<StatementRouteParams> = {};
