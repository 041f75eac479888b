import { Notice } from '@/components/ui';
import { getLocality } from '@/domain/pay/locality';
import type { Position } from '@/domain/pay/position';
import type { PayTable } from '@/domain/tables/pay-table-schema';
import { findSeries } from '@/domain/tables/selectors';
import { useTables } from '@/store/tables/active-tables';

/** Says so when the tables lack the position's locality or series. The saved position is left as it is. */
export function TableFallbackNotice({ payTable, position }: { payTable: PayTable; position: Position }) {
  const tables = useTables();
  const { localityCode, series } = position;
  const messages = [
    getLocality(payTable, localityCode).code !== localityCode &&
      `Locality ${localityCode} isn’t in the ${payTable.year} tables, so Rest of US is used. Choose your duty station again.`,
    series !== undefined &&
      !findSeries(tables, series) &&
      `Series ${series} isn’t in the current list, so a special rate may be missed. Choose your series again.`,
  ].filter(Boolean);
  return messages.length > 0 ? <Notice tone="warning" message={messages.join(' ')} /> : null;
}
