import { formatCount, formatDate } from '@/components/format';
import { formatPosition } from '@/components/position/position-texts';
import { HeroCard, Icon, ListGroup, ListRow, SectionHeader, Text } from '@/components/ui';
import type { Profile } from '@/domain/profile/profile';
import { getPayTable } from '@/domain/tables/selectors';
import type { Backup } from '@/store/backup';
import { profileRecord } from '@/store/profile';
import { useTables } from '@/store/tables/active-tables';

export function BackupPreview({ backup: { createdOn, items } }: { backup: Backup }) {
  const tables = useTables();
  const profile = items.find(({ record }) => record === profileRecord)?.value as Profile;
  return (
    <>
      <HeroCard>
        <Text variant="caption" color="textMuted">
          Backup from {formatDate(createdOn)}
        </Text>
        <Text variant="figure">{formatPosition(getPayTable(tables, createdOn), profile.position)}</Text>
      </HeroCard>
      <SectionHeader title="In this backup" />
      <ListGroup>
        {items.map(({ record, value }) => {
          const entryCount = record.countEntries?.(value);
          return (
            <ListRow
              key={record.name}
              title={record.label}
              leading={<Icon name="checkmark-circle" color={entryCount === 0 ? 'neutralFill' : 'success'} />}
              value={entryCount === undefined ? undefined : formatCount(entryCount, 'entry', 'entries')}
              valueColor="textMuted"
            />
          );
        })}
      </ListGroup>
    </>
  );
}
