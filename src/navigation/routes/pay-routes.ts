import { HomeScreen } from '@/features/home/screens/home-screen';
import { PaywallScreen } from '@/features/subscription/screens/paywall-screen';

import type { RouteDefinitions, TabDefinitions } from '../route-definition';

export type PayTabParams = {
  Home: undefined;
};

export const payTabs: TabDefinitions<PayTabParams> = {
  Home: { getScreen: () => HomeScreen, path: 'home', icon: 'home-outline', focusedIcon: 'home' },
};

export type PayRouteParams = {
  Paywall: undefined;
};

export const payRoutes: RouteDefinitions<PayRouteParams> = {
  Paywall: { getScreen: () => PaywallScreen, path: 'premium' },
};
