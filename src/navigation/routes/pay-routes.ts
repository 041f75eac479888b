import type { Paycheck } from '@/domain/paycheck/paycheck';
import type { CalculatorParams } from '@/features/calculator/hooks/use-trial-params';
import { CalculatorScreen } from '@/features/calculator/screens/calculator-screen';
import { PayTableScreen } from '@/features/calculator/screens/pay-table-screen';
import { PositionsScreen } from '@/features/calculator/screens/positions-screen';
import { HomeScreen } from '@/features/home/screens/home-screen';
import { ProfileScreen } from '@/features/profile/screens/profile-screen';
import { ShareSummaryScreen } from '@/features/share/screens/share-summary-screen';

import type { RouteDefinitions, TabDefinitions } from '../route-definition';

export type PayTabParams = {
  Home: undefined;
  Calculator: CalculatorParams | undefined;
};

export const payTabs: TabDefinitions<PayTabParams> = {
  Home: { getScreen: () => HomeScreen, path: 'home', icon: 'home-outline', focusedIcon: 'home' },
  Calculator: {
    getScreen: () => CalculatorScreen,
    path: 'calculator',
    icon: 'calculator-outline',
    focusedIcon: 'calculator',
  },
};

export type PayRouteParams = {
  Profile: undefined;
  Positions: undefined;
  PayTable: undefined;
  ShareSummary: { paycheck: Paycheck };
};

export const payRoutes: RouteDefinitions<PayRouteParams> = {
  Profile: { getScreen: () => ProfileScreen, path: 'profile' },
  Positions: { getScreen: () => PositionsScreen, path: 'positions' },
  PayTable: { getScreen: () => PayTableScreen, path: 'pay-table' },
  ShareSummary: { getScreen: () => ShareSummaryScreen, isPremium: true },
};
