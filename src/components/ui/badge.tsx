import { View } from 'react-native';

import { createStyles, radii, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  /** Without a tone the badge is an outlined, muted pill. */
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = tone ?? 'textMuted';
  return (
    <View style={[styles.badge, tone ? { backgroundColor: colors[`${tone}Tint`] } : styles.outlined]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="label" weight={tone ? 'semibold' : 'medium'} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  outlined: { borderWidth: 1, borderColor: colors.heroBorder },
  label: { flexShrink: 1 },
}));
