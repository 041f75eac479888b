import { CareerScreen } from '@/features/career/screens/career-screen';
import { PayRaiseScreen } from '@/features/comparisons/screens/pay-raise-screen';
import { PositionComparisonScreen } from '@/features/comparisons/screens/position-comparison-screen';
import { PrivateSectorScreen } from '@/features/comparisons/screens/private-sector-screen';
import { AnnuityScreen } from '@/features/retirement/screens/annuity-screen';
import { DashboardScreen } from '@/features/retirement/screens/dashboard-screen';
import { EarlyRetirementScreen } from '@/features/retirement/screens/early-retirement-screen';
import { LeaveCashOutScreen } from '@/features/retirement/screens/leave-cash-out-screen';
import { TspScreen } from '@/features/retirement/screens/tsp-screen';
import { ToolsScreen } from '@/features/tools/screens/tools-screen';

import type { RouteDefinitions, TabDefinitions } from '../route-definition';

export type PlanningTabParams = {
  Career: undefined;
  Tools: undefined;
};

export const planningTabs: TabDefinitions<PlanningTabParams> = {
  Career: {
    getScreen: () => CareerScreen,
    path: 'career',
    isPremium: true,
    icon: 'trending-up-outline',
    focusedIcon: 'trending-up',
  },
  Tools: {
    getScreen: () => ToolsScreen,
    path: 'tools',
    isPremium: true,
    icon: 'grid-outline',
    focusedIcon: 'grid',
  },
};

export type PlanningRouteParams = {
  PayRaise: undefined;
  PositionComparison: undefined;
  PrivateSector: undefined;
  TspProjector: undefined;
  Annuity: undefined;
  EarlyRetirement: undefined;
  LeaveCashOut: undefined;
  RetirementDashboard: undefined;
};

export const planningRoutes: RouteDefinitions<PlanningRouteParams> = {
  PayRaise: { getScreen: () => PayRaiseScreen, path: 'pay-raise', isPremium: true },
  PositionComparison: {
    getScreen: () => PositionComparisonScreen,
    path: 'compare-positions',
    isPremium: true,
  },
  PrivateSector: { getScreen: () => PrivateSectorScreen, path: 'private-sector', isPremium: true },
  TspProjector: { getScreen: () => TspScreen, path: 'tsp', isPremium: true },
  Annuity: { getScreen: () => AnnuityScreen, path: 'annuity', isPremium: true },
  EarlyRetirement: { getScreen: () => EarlyRetirementScreen, path: 'early-retirement', isPremium: true },
  LeaveCashOut: { getScreen: () => LeaveCashOutScreen, path: 'leave-cash-out', isPremium: true },
  RetirementDashboard: { getScreen: () => DashboardScreen, path: 'retirement', isPremium: true },
};
