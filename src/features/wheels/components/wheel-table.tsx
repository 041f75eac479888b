import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Text, Touchable } from '@/components/ui';
import type { Wheel } from '@/domain/schedule/wheel';
import { createStyles, MINIMUM_TOUCH_SIZE, radii, spacing, useTheme, type ColorName } from '@/theme';

export const TABLE_MAXIMUM_FONT_SCALE = 1.5;

const LABEL_WIDTH = 96;
const MINIMUM_COLUMN_WIDTH = 62;

interface TableLayout {
  labelWidth: number;
  scrollOffset: SharedValue<number>;
}

const TableLayoutContext = createContext<TableLayout | undefined>(undefined);

export function useTableFontScale(): number {
  return Math.min(TABLE_MAXIMUM_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
}

interface TableRowProps {
  label: ReactNode;
  /** One `TableCell` for each wheel. */
  children?: ReactNode;
  background?: ColorName;
  /** Makes the whole row one element for a screen reader. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A row whose label stays at the left edge while the table scrolls horizontally. */
export function TableRow({ label, children, background = 'card', accessibilityLabel, style }: TableRowProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[background];
  const layout = useContext(TableLayoutContext);
  if (!layout) throw new Error('TableRow requires a WheelTable ancestor');
  const { labelWidth, scrollOffset } = layout;
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.row, { backgroundColor }, style]}
    >
      <Animated.View
        style={[
          styles.label,
          { backgroundColor },
          children !== undefined && { width: labelWidth },
          pinnedStyle,
        ]}
      >
        {label}
      </Animated.View>
      {children}
    </View>
  );
}

export function TableCell({ children }: { children: ReactNode }) {
  return <View style={useStyles().cell}>{children}</View>;
}

interface WheelTableProps {
  wheels: readonly Wheel[];
  onPressWheel: (wheel: Wheel) => void;
  /** The rows, which scroll vertically below the pinned header. */
  children: ReactNode;
}

export function WheelTable({ wheels, onPressWheel, children }: WheelTableProps) {
  const styles = useStyles();
  const fontScale = useTableFontScale();
  const [viewportWidth, setViewportWidth] = useState(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const layout = useMemo(
    () => ({ labelWidth: LABEL_WIDTH * fontScale, scrollOffset }),
    [fontScale, scrollOffset],
  );
  const minimumWidth = (LABEL_WIDTH + wheels.length * MINIMUM_COLUMN_WIDTH) * fontScale;

  return (
    <View style={styles.table}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      >
        <View style={{ width: Math.max(viewportWidth, minimumWidth) }}>
          <TableLayoutContext value={layout}>
            <TableRow label={null} style={styles.header}>
              {wheels.map((wheel) => (
                <Touchable
                  key={wheel.id}
                  accessibilityLabel={`Edit ${wheel.name}`}
                  onPress={() => onPressWheel(wheel)}
                  style={[styles.cell, styles.headerCell]}
                >
                  <Text
                    variant="label"
                    weight="semibold"
                    align="center"
                    numberOfLines={2}
                    maxFontSizeMultiplier={TABLE_MAXIMUM_FONT_SCALE}
                  >
                    {wheel.name}
                  </Text>
                </Touchable>
              ))}
            </TableRow>
            {children}
          </TableLayoutContext>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  table: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', paddingRight: spacing.sm },
  label: { zIndex: 1, justifyContent: 'center', paddingLeft: spacing.md },
  cell: { flex: 1, minWidth: 0, justifyContent: 'center', padding: 2 },
  header: { borderBottomWidth: 1, borderColor: colors.border },
  headerCell: { minHeight: MINIMUM_TOUCH_SIZE },
}));
