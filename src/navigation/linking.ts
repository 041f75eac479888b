import type { LinkingOptions } from '@react-navigation/native';

import type { RouteDefinition } from './route-definition';
import { stackRoutes, tabRoutes } from './routes';

function getPathsByRouteName(routes: Record<string, RouteDefinition>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(routes).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
  );
}

export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['gradestep://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPathsByRouteName(tabRoutes) }, ...getPathsByRouteName(stackRoutes) },
  },
};
