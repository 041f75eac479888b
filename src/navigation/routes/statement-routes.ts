import { StatementsScreen } from '@/features/statements/screens/statements-screen';

import type { RouteDefinitions } from '../route-definition';

export type StatementRouteParams = { Statements: undefined };

export const statementRoutes: RouteDefinitions<StatementRouteParams> = {
  Statements: { getScreen: () => StatementsScreen, path: 'statements', isPremium: true },
};
