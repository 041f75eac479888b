import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { ToastHost } from '@/components/ui';
import { SheetHost } from '@/components/ui/sheet-host';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme';

import { BackgroundTasks } from './background-tasks';
import { linking } from './linking';
import { RootNavigator } from './root-navigator';

const DOCUMENT_TITLE = { formatter: () => 'GradeStep' };

export function AppNavigation() {
  const { Overlay } = useServices();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, card, text, border, accent } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, card, text, border, primary: accent } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <SheetHost>
        <RootNavigator />
        {Overlay && <Overlay />}
      </SheetHost>
      <ToastHost />
      <BackgroundTasks />
    </NavigationContainer>
  );
}
