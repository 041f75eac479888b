import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type Services } from '@/services/services';

import { ErrorBoundary } from './error-boundary';
import { QueryProvider } from './query-provider';
import { StartupProvider } from './startup-provider';
import { ThemeProvider } from './theme-provider';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryProvider>
              <StartupProvider>
                <ThemeProvider>
                  <ErrorBoundary>{children}</ErrorBoundary>
                </ThemeProvider>
              </StartupProvider>
            </QueryProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
