import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const stylesByKey = new Map<string, unknown>();

/** One style object for all equal `style` values. It is never released, so pass only values from a small set. */
export function getSharedStyle<Style extends ViewStyle | TextStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!stylesByKey.has(key)) stylesByKey.set(key, StyleSheet.create({ style }).style);
  return stylesByKey.get(key) as Style;
}
