import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button } from './button';
import { IconTile, type IconName } from './icon';
import { Column } from './layout';
import type { Action } from './notice';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Column align="center" gap={spacing.lg} style={styles.container}>
      <IconTile name={icon} tone={tone} size={64} />
      <Column gap={spacing.xs} style={styles.texts}>
        <Text variant="figure" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  texts: { maxWidth: 320 },
  action: { minWidth: 200 },
});
