import { Fragment } from 'react';

import type { Arithmetic } from '@/components/paycheck/explanation';
import {
  Card,
  Column,
  Deferred,
  Disclosure,
  Divider,
  Footnote,
  ListRow,
  SectionHeader,
} from '@/components/ui';
import { spacing } from '@/theme';

/** The arithmetic of a tool's answer, with its source. */
export function ArithmeticDisclosure({ rows, source }: Pick<Arithmetic, 'rows' | 'source'>) {
  return (
    <Disclosure title="Why this result">
      <Column gap={0}>
        {rows.map(
          (row) =>
            row && (
              <Fragment key={row.label}>
                <Divider />
                <ListRow title={row.label} value={row.value} emphasis={row.isResult ? 'strong' : 'muted'} />
              </Fragment>
            ),
        )}
      </Column>
      <Footnote icon="document-text-outline">{source}</Footnote>
    </Disclosure>
  );
}

/** A falsy item is one that does not apply. */
export function Assumptions({ items }: { items: readonly (string | false | undefined)[] }) {
  return (
    <Deferred>
      <SectionHeader title="What this assumes" />
      <Card style={{ gap: spacing.sm, paddingHorizontal: spacing.md }}>
        {items.map(
          (item) =>
            item && (
              <Footnote key={item} icon="checkmark">
                {item}
              </Footnote>
            ),
        )}
      </Card>
    </Deferred>
  );
}
