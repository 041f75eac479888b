import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MINIMUM_TOUCH_SIZE, spacing } from '@/theme';

import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

interface HeaderProps {
  title: string;
  /** Icon buttons or link buttons at the right. */
  actions?: ReactNode;
}

/** The large title of a tab's first screen. */
export function TabHeader({ title, actions }: HeaderProps) {
  return (
    <Row style={styles.header}>
      <Text variant="title" role="heading" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
      <Row gap={0} style={styles.tabActions}>
        {actions}
      </Row>
    </Row>
  );
}

/** Back, a centred title and actions, for a pushed screen. */
export function StackHeader({ title, actions }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <Row gap={spacing.xs} style={styles.header}>
      <Row style={[styles.side, styles.backSide]}>
        <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={() => navigation.goBack()} />
      </Row>
      <Text
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <Row gap={0} justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52 },
  tabTitle: { flex: 1 },
  tabActions: { marginRight: -10 },
  stackTitle: { flexShrink: 1 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MINIMUM_TOUCH_SIZE },
  backSide: { marginLeft: -spacing.md, paddingRight: spacing.md, minWidth: MINIMUM_TOUCH_SIZE + spacing.md },
});
