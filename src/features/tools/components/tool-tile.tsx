import { StyleSheet } from 'react-native';

import { EQUAL_WIDTH } from '@/components/tools';
import { Card, IconTile, Row, Text, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

const NON_BREAKING_HYPHEN = '\u2011';

interface ToolTileProps {
  title: string;
  /** The user's own figure, or what the tool offers until there is one. */
  caption: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function ToolTile({ title, caption, icon, tone, onPress }: ToolTileProps) {
  return (
    <Card accessibilityLabel={`${title}, ${caption}`} onPress={onPress} style={styles.tile}>
      <Row gap={10} wrap>
        <IconTile name={icon} tone={tone} size={36} />
        <Text variant="strong" style={styles.title}>
          {title.replace('-', NON_BREAKING_HYPHEN)}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { ...EQUAL_WIDTH, justifyContent: 'space-between', padding: spacing.md, gap: spacing.sm },
  // On a narrow phone the title moves below the icon, so that no word breaks.
  title: { flexGrow: 1, flexBasis: 84, lineHeight: 19 },
});
