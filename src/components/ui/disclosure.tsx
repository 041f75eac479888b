import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface DisclosureProps {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

/** A card that expands, such as "Why this result". */
export function Disclosure({ title, icon = 'help-circle-outline', children }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name={icon} />
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
      </Touchable>
      {isExpanded && <Column style={styles.content}>{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { paddingBottom: spacing.lg },
});
