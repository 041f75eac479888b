import type { RouteDefinitions } from '../route-definition';

export type SettingsRouteParams = Record<never, never>;

export const settingsRoutes: RouteDefinitions<SettingsRouteParams> = {};
