import { PortalProvider } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetIds = create<readonly string[]>(() => []);

/** Registers an open sheet, and returns whether it is above every other open sheet. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetIds.setState((ids) => [...ids, sheetId], true);
    return () => useOpenSheetIds.setState((ids) => ids.filter((id) => id !== sheetId), true);
  }, [isOpen, sheetId]);
  return useOpenSheetIds((ids) => ids.at(-1) === sheetId);
}

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useOpenSheetIds((ids) => ids.length > 0);
  return (
    <PortalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
