import { StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, useTheme, type ColorName } from '@/theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = spacing.md, align, fill, style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[{ gap, alignItems: align }, fill && styles.fill, style]} />;
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ align = 'center', justify, wrap, style, ...stackProps }: RowProps) {
  return (
    <Column
      {...stackProps}
      align={align}
      style={[{ flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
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
