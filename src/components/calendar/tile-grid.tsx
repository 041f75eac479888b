import { View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { DAYS_PER_WEEK } from '@/domain/dates/civil-date';
import { playSelectionHaptic } from '@/services/haptics';
import { createStyles, radii, useTheme, type Tone } from '@/theme';

import { GRID_MAXIMUM_FONT_SCALE } from './day-cell';

export interface GridTile {
  caption: string;
  label: string;
  tone: Tone;
  accessibilityLabel: string;
}

interface TileGridProps {
  /** Null leaves a gap. */
  tiles: readonly (GridTile | null)[];
  onPress: (index: number) => void;
}

/** Tappable days in rows of seven, for editing a pattern. */
export function TileGrid({ tiles, onPress }: TileGridProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row wrap gap={0} align="stretch">
      {tiles.map((tile, index) =>
        tile ? (
          <Touchable
            key={index}
            accessibilityLabel={tile.accessibilityLabel}
            onPress={() => {
              playSelectionHaptic();
              onPress(index);
            }}
            style={styles.cell}
          >
            <View style={[styles.tile, { backgroundColor: colors[`${tile.tone}Tint`] }]}>
              <Text
                variant="label"
                weight="regular"
                color={tile.tone}
                maxFontSizeMultiplier={GRID_MAXIMUM_FONT_SCALE}
              >
                {tile.caption}
              </Text>
              <Text
                variant="caption"
                weight={tile.tone === 'neutral' ? 'medium' : 'bold'}
                color={tile.tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {tile.label}
              </Text>
            </View>
          </Touchable>
        ) : (
          <View key={index} style={styles.cell} />
        ),
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  // Rounded down, so that seven cells never exceed the row.
  cell: { width: `${Math.floor(10_000 / DAYS_PER_WEEK) / 100}%`, padding: 2 },
  tile: { minHeight: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
}));
