import type { Ref } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  createStyles,
  fontFamilies,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: keyof typeof alignStyles;
  ref?: Ref<NativeText>;
}

/** Display sizes are already large, so the system text size scales them less. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = { amount: 1.2, title: 1.4, figure: 1.6 };
const DEFAULT_MAXIMUM_FONT_SCALE = 2;

function mapToStyles<Name extends string>(values: Record<Name, string>, property: 'color' | 'fontFamily') {
  const entries = Object.entries<string>(values).map(([name, value]) => [name, { [property]: value }]);
  return Object.fromEntries(entries) as Record<Name, TextStyle>;
}

// Text is the most numerous element, so each of its styles is created once.
const useColorStyles = createStyles((colors) => mapToStyles(colors, 'color'));
const variantStyles = StyleSheet.create(typography);
const weightStyles = StyleSheet.create(mapToStyles(fontFamilies, 'fontFamily'));
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const styles = StyleSheet.create({ tabularDigits: { fontVariant: ['tabular-nums'] } });

/** Inter's tabular feature also widens hyphens and colons, so it applies only to text that is a figure. */
const FIGURE_PATTERN = /^[\s\d$%+−×÷=.,hkM]+$/;

function getScaledSizes({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: TextProps) {
  const colorStyles = useColorStyles();
  const { children } = textProps;
  const isFigure =
    typeof children === 'number' || (typeof children === 'string' && FIGURE_PATTERN.test(children));
  const textStyle = [
    variantStyles[variant],
    colorStyles[color],
    align && alignStyles[align],
    isFigure && styles.tabularDigits,
    weight && weightStyles[weight],
    style,
  ];
  const maximumScale = maxFontSizeMultiplier ?? MAXIMUM_FONT_SCALES[variant] ?? DEFAULT_MAXIMUM_FONT_SCALE;

  // Android limits `fontSize` to `maxFontSizeMultiplier` but not `lineHeight`, so both are scaled here.
  if (Platform.OS === 'android' && PixelRatio.getFontScale() > maximumScale) {
    const scaledSizes = getScaledSizes(StyleSheet.flatten(textStyle), maximumScale);
    return <NativeText {...textProps} allowFontScaling={false} style={[textStyle, scaledSizes]} />;
  }
  return (
    <NativeText {...textProps} allowFontScaling maxFontSizeMultiplier={maximumScale} style={textStyle} />
  );
}
