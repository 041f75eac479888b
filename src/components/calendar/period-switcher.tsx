import { StyleSheet } from 'react-native';

import { Column, Icon, IconButton, Row, Text, Touchable, useChangeAnnouncement } from '@/components/ui';
import { MINIMUM_TOUCH_SIZE, spacing } from '@/theme';

interface PeriodSwitcherProps {
  title: string;
  subtitle?: string;
  /** Completes the labels "Previous …", "Next …" and "Choose a …". */
  unitName: string;
  onStep: (direction: -1 | 1) => void;
  onPressTitle?: () => void;
  hasPrevious?: boolean;
}

/** A title between previous and next buttons. */
export function PeriodSwitcher({
  title,
  subtitle,
  unitName,
  onStep,
  onPressTitle,
  hasPrevious = true,
}: PeriodSwitcherProps) {
  useChangeAnnouncement(title);
  const titles = (
    <Column gap={0} align="center">
      <Row gap={spacing.xs}>
        <Text variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {onPressTitle && <Icon name="chevron-down" size={14} color="textMuted" />}
      </Row>
      {subtitle ? (
        <Text variant="label" weight="regular" color="textMuted" align="center">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-back"
        size={20}
        accessibilityLabel={`Previous ${unitName}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onPressTitle ? (
        <Touchable
          accessibilityLabel={[title, subtitle, `choose a ${unitName}`].filter(Boolean).join(', ')}
          onPress={onPressTitle}
          style={styles.center}
        >
          {titles}
        </Touchable>
      ) : (
        <Column style={styles.center}>{titles}</Column>
      )}
      <IconButton
        icon="chevron-forward"
        size={20}
        accessibilityLabel={`Next ${unitName}`}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  title: { flexShrink: 1 },
});
