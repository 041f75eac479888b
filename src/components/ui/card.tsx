import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing, useIsLargeText } from '@/theme';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  variant?: 'card' | 'hero' | 'inset';
  style?: StyleProp<ViewStyle>;
} & (
  { onPress?: undefined; accessibilityLabel?: string } | { onPress: () => void; accessibilityLabel: string }
);

/** `inset` is for use on a sheet or inside another card. With `onPress`, the whole card is one button. */
export function Card({ children, variant = 'card', style, onPress, accessibilityLabel }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.base, styles[variant], style];
  if (onPress) {
    return (
      <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel === undefined ? undefined : 'group'}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

/** The tinted card that holds a screen's answer. */
export function HeroCard({ children }: { children: ReactNode }) {
  return <Card variant="hero">{children}</Card>;
}

interface CardHeaderProps {
  title: string;
  icon?: IconName;
  /** A string renders as a figure. */
  trailing?: ReactNode;
}

export function CardHeader({ title, icon, trailing }: CardHeaderProps) {
  const styles = useStyles();
  return (
    <Row justify="space-between" gap={spacing.sm} wrap>
      <Row gap={spacing.sm} style={styles.shrink}>
        {icon && <Icon name={icon} />}
        <Text variant="heading" role="heading" style={styles.shrink}>
          {title}
        </Text>
      </Row>
      {typeof trailing === 'string' ? <Text variant="strong">{trailing}</Text> : trailing}
    </Row>
  );
}

/** The muted title above a card. */
export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row justify="space-between" wrap={isLargeText} style={styles.sectionHeader}>
      <Text variant="caption" weight="semibold" color="textMuted" role="heading" style={styles.shrink}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

/** Muted small print below a card. */
export function Footnote({ children, icon }: { children: ReactNode; icon?: IconName }) {
  const styles = useStyles();
  return (
    <Row gap={spacing.sm} align="flex-start" style={styles.footnote}>
      {icon && <Icon name={icon} size={16} color="textMuted" />}
      <Text variant="caption" color="textMuted" style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  base: { borderRadius: radii.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
  card: { backgroundColor: colors.card, borderColor: colors.border },
  hero: { backgroundColor: colors.hero, borderColor: colors.heroBorder },
  inset: { backgroundColor: colors.surface, borderColor: colors.surface },
  shrink: { flexShrink: 1 },
  sectionHeader: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
}));
