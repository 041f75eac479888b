import type { ViewStyle } from 'react-native';

/** Shares a row equally with its siblings, and fills the width when the row becomes a column. */
export const EQUAL_WIDTH: ViewStyle = { width: '100%', flexShrink: 1 };
