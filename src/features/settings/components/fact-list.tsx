import type { ComponentProps } from 'react';

import { Column, IconTile, ListGroup, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

export interface Fact extends Pick<ComponentProps<typeof IconTile>, 'name' | 'tone'> {
  title: string;
  text: string;
}

export function FactList({ facts }: { facts: readonly Fact[] }) {
  return (
    <ListGroup>
      {facts.map(({ title, text, ...icon }) => (
        <Row key={title} accessible align="flex-start" style={{ paddingVertical: spacing.md }}>
          <IconTile {...icon} />
          <Column gap={2} fill>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}
