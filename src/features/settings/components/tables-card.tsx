import type { ComponentProps } from 'react';

import { formatDate } from '@/components/format';
import { Button, Card, Column, Divider, ListRow, Notice } from '@/components/ui';
import { listPayTables } from '@/domain/tables/selectors';
import { useTables } from '@/store/tables/active-tables';
import type { TableCheckFailure } from '@/store/tables/check-tables';
import { tableStatusRecord } from '@/store/tables/table-status';
import { spacing } from '@/theme';

import { useTableCheck, type TableCheckState } from '../hooks/use-table-check';

const FAILURE_MESSAGES: Record<TableCheckFailure, string> = {
  timeout: 'The server took too long to answer. Try again later.',
  unreachable: 'The server couldn’t be reached. Check your connection.',
  server_error: 'The server has a problem. Try again later.',
  too_large: 'The download was too large to be a tables file. Try again later.',
  not_tables: 'The download wasn’t a complete tables file. If your Wi-Fi has a sign-in page, open it first.',
  unknown_schema: 'The newest tables need a newer GradeStep. Update the app.',
  invalid: 'The new tables didn’t pass our checks, so they weren’t used. Try again later.',
  storage: 'The new tables couldn’t be saved. Free some space on your phone.',
};

function getStatusNotice(state: TableCheckState, version: string): ComponentProps<typeof Notice> | undefined {
  switch (state.status) {
    case 'checking':
      return undefined;
    case 'unconfigured':
      return {
        tone: 'neutral',
        message: 'The tables bundled with the app are in use. App updates bring new ones.',
      };
    case 'offline':
      return {
        tone: 'neutral',
        icon: 'cloud-offline-outline',
        message: `You’re offline, so version ${version} stays in use. The check resumes when you reconnect.`,
      };
    case 'current':
      return { tone: 'success', message: 'Your tables are up to date.' };
    case 'updated':
      return { tone: 'success', message: `Updated to version ${version}.` };
    case 'failed':
      return {
        tone: 'warning',
        title: `Still using version ${version}`,
        message: FAILURE_MESSAGES[state.reason],
      };
  }
}

function formatYears(rows: readonly { year: number }[]): string {
  const years = rows.map((row) => row.year);
  return [...new Set([Math.min(...years), Math.max(...years)])].join('–');
}

export function TablesCard() {
  const tables = useTables();
  const { lastCheckDate, lastUpdateDate } = tableStatusRecord.useValue();
  const { state, checkNow } = useTableCheck();
  const notice = getStatusNotice(state, tables.version);
  const isChecking = state.status === 'checking';
  return (
    <Card style={{ paddingTop: spacing.xs }}>
      <Column gap={0}>
        <ListRow
          icon="document-text-outline"
          title={`Version ${tables.version}`}
          subtitle={`Pay ${formatYears(listPayTables(tables))} · Federal tax ${formatYears(tables.federalRules)} · State tax ${formatYears(tables.stateTaxRules)}`}
        />
        <Divider />
        <ListRow
          emphasis="muted"
          title="Last update"
          value={lastUpdateDate ? formatDate(lastUpdateDate) : 'Came with the app'}
        />
        {state.status !== 'unconfigured' && (
          <>
            <Divider />
            <ListRow
              emphasis="muted"
              title="Last successful check"
              value={lastCheckDate ? formatDate(lastCheckDate) : 'None yet'}
            />
          </>
        )}
      </Column>
      {notice && <Notice {...notice} />}
      {state.status !== 'unconfigured' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={isChecking ? 'Checking…' : 'Check now'}
          isBusy={isChecking}
          disabled={state.status === 'offline'}
          onPress={checkNow}
        />
      )}
    </Card>
  );
}
