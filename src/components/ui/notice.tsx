import { useContext, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IsBackgroundScreenContext } from '@/store/screen-priority';
import { radii, spacing, useTheme, type Tone } from '@/theme';

import { Button, IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  violet: 'information-circle',
  neutral: 'information-circle-outline',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Shown beside `action`. */
  secondaryAction?: Action;
  onDismiss?: () => void;
  /** Spoken by the screen reader on appearing, as the outcome of an action. Defaults to true for `danger`. */
  isAnnounced?: boolean;
}

/** A tinted message: a confirmation, a warning or an error that can offer actions. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  action,
  secondaryAction,
  onDismiss,
  isAnnounced,
}: NoticeProps) {
  const { colors } = useTheme();
  const isInBackground = useContext(IsBackgroundScreenContext);
  const shouldAnnounce = (isAnnounced ?? tone === 'danger') && !isInBackground;

  useEffect(() => {
    if (shouldAnnounce) AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
  }, [shouldAnnounce, title, message]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <Column gap={2} fill>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text
          variant="caption"
          weight={title ? 'regular' : 'medium'}
          color={title ? 'text' : tone}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <View style={styles.actions}>
            <Button variant="link" {...action} />
            {secondaryAction && <Button variant="link" {...secondaryAction} />}
          </View>
        )}
      </Column>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            size={18}
            color="textMuted"
            accessibilityLabel="Dismiss"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.button },
  message: { paddingTop: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
});
