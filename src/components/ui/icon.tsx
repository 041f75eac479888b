import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { getSharedStyle, radii, useTheme, type ColorName, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Decorative: the control or text beside it carries the accessibility label. The font loads at launch, so this draws
 * the glyph without the `Ionicons` component, which checks for the font on every mount.
 */
export function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, getSharedStyle({ fontSize: size, color: colors[color] })]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </NativeText>
  );
}

export function IconTile({
  name,
  tone = 'accent',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { colors } = useTheme();
  const tileStyle = getSharedStyle({
    width: size,
    height: size,
    borderRadius: Math.max(radii.field, size * 0.3),
    backgroundColor: colors[`${tone}Tint`],
  });
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

export function Dot({ tone }: { tone: Tone }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, getSharedStyle({ backgroundColor: colors[`${tone}Fill`] })]} />;
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  tile: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
