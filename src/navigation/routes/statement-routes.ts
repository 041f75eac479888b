import type { ParsedStatement } from '@/domain/statement/parser/parse-statement';
import { StatementEditorScreen } from '@/features/statements/screens/statement-editor-screen';
import { StatementResultScreen } from '@/features/statements/screens/statement-result-screen';
import { StatementsScreen } from '@/features/statements/screens/statements-screen';

import type { RouteDefinitions } from '../route-definition';

export type StatementRouteParams = {
  Statements: undefined;
  /** Edits a saved statement, reviews an imported one, or without either starts a blank one. */
  StatementEditor: { statementId?: string; parsedStatement?: ParsedStatement } | undefined;
  StatementResult: { statementId: string };
};

export const statementRoutes: RouteDefinitions<StatementRouteParams> = {
  Statements: { getScreen: () => StatementsScreen, path: 'statements', isPremium: true },
  StatementEditor: { getScreen: () => StatementEditorScreen, isPremium: true },
  StatementResult: {
    getScreen: () => StatementResultScreen,
    path: 'statements/:statementId',
    isPremium: true,
  },
};
