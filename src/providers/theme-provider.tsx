import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useServices } from '@/services/services';
import { preferencesRecord } from '@/store/preferences';
import { IsLargeTextContext, LARGE_FONT_SCALE, ThemeContext, themes } from '@/theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { systemUi } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = preferencesRecord.useSelector((preferences) => preferences.appearance);
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const barContentStyle = theme.scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <IsLargeTextContext value={isLargeText}>{children}</IsLargeTextContext>
    </ThemeContext>
  );
}
