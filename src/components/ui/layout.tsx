import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { getSharedStyle, spacing, useIsLargeText, useTheme, type ColorName } from '@/theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = spacing.md, align, fill, style, ...viewProps }: StackProps) {
  return (
    <View
      {...viewProps}
      style={[getSharedStyle({ rowGap: gap, alignItems: align }), fill && styles.fill, style]}
    />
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
  const rowStyle = getSharedStyle({
    rowGap: gap,
    columnGap: gap,
    alignItems: align,
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  });
  return <View {...viewProps} style={[rowStyle, fill && styles.fill, style]} />;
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
  return <View style={getSharedStyle({ height: 1, backgroundColor: colors[color] })} />;
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });
