import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/services/services';

import { createSheetStack, SheetStackContext, useSheetStack } from './sheet-stack';
import { SheetSurface } from './sheet-surface';

/** The id of the next sheet, once the app has been idle with no sheet on screen. */
function usePreloadedSheetId(): number | undefined {
  const { idleScheduler } = useServices();
  const nextId = useStore(useSheetStack().store, (state) =>
    state.sheets.length === 0 ? state.nextId : undefined,
  );
  const [preloadedId, setPreloadedId] = useState<number>();
  useEffect(() => {
    if (nextId !== undefined) return idleScheduler.scheduleTask(() => setPreloadedId(nextId));
  }, [idleScheduler, nextId]);
  return useDeferredValue(preloadedId) === nextId ? nextId : undefined;
}

/** A surface is slow to mount, so the next sheet's mounts ahead of time, empty and hidden. */
function SheetSurfaces() {
  const sheetIds = useStore(
    useSheetStack().store,
    useShallow(({ sheets }) => sheets.map(({ id }) => id)),
  );
  const preloadedId = usePreloadedSheetId();
  const surfaceIds = preloadedId === undefined ? sheetIds : [preloadedId];
  return surfaceIds.map((id) => <SheetSurface key={id} id={id} />);
}

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [stack] = useState(createSheetStack);
  const hasOpenSheet = useStore(stack.store, ({ sheets }) => sheets.some((sheet) => sheet.isOpen));
  return (
    <SheetStackContext value={stack}>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      <SheetSurfaces />
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
