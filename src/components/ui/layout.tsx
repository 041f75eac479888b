import { StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, useTheme, type ColorName } from '@/theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

const stackStyles = new Map<string, ViewStyle>();

/** The app uses few distinct layouts, so each one's style is created once. */
function getStackStyle(stack: ViewStyle): ViewStyle {
  const key = Object.values(stack).join();
  const style = stackStyles.get(key) ?? StyleSheet.create({ stack }).stack;
  stackStyles.set(key, style);
  return style;
}

export function Column({ gap = spacing.md, align, fill, style, ...viewProps }: StackProps) {
  return (
    <View {...viewProps} style={[getStackStyle({ gap, alignItems: align }), fill && styles.fill, style]} />
  );
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = spacing.md,
  align = 'center',
  justify,
  wrap,
  fill,
  style,
  ...viewProps
}: RowProps) {
  const rowStyle = getStackStyle({
    gap,
    alignItems: align,
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  });
  return <View {...viewProps} style={[rowStyle, fill && styles.fill, style]} />;
}

const LARGE_FONT_SCALE = 1.35;

/** True when the system text size leaves no room for side-by-side text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** A row of `fill` children that becomes a column at large text sizes. */
export function AdaptiveRow({ gap, children }: Pick<StackProps, 'gap' | 'children'>) {
  const isLargeText = useIsLargeText();
  const Stack = isLargeText ? Column : Row;
  return (
    <Stack gap={gap} align="stretch">
      {children}
    </Stack>
  );
}

export function Divider({ color = 'border' }: { color?: ColorName }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });
