import { createContext, useContext, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

export interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, a swipe down, a backdrop tap, Android's back button, and leaving the screen. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Full height, for a search: the caller supplies the scrollable (`BottomSheetFlatList` or `SheetScrollView`). */
  isFullHeight?: boolean;
  /** False leaves vertical drags to the content, such as a native wheel. The handle still drags the sheet. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

interface StackedSheet extends SheetProps {
  id: number;
}

interface SheetStackState {
  /** From bottom to top. A closed sheet keeps its last props until its exit animation ends. */
  sheets: readonly StackedSheet[];
  nextId: number;
}

function findSheet({ sheets }: SheetStackState, id: number): StackedSheet | undefined {
  return sheets.find((sheet) => sheet.id === id);
}

export function createSheetStack() {
  const store = createStore<SheetStackState>(() => ({ sheets: [], nextId: 0 }));

  function updateSheet(id: number, getNextSheet: (sheet: StackedSheet) => StackedSheet): void {
    store.setState(({ sheets }) => ({
      sheets: sheets.map((sheet) => (sheet.id === id ? getNextSheet(sheet) : sheet)),
    }));
  }

  return {
    store,
    /** Returns the new sheet's id. */
    addSheet(props: SheetProps): number {
      const { sheets, nextId: id } = store.getState();
      store.setState({ sheets: [...sheets, { ...props, id }], nextId: id + 1 });
      return id;
    },
    replaceSheet(id: number, props: SheetProps): void {
      updateSheet(id, () => ({ ...props, id }));
    },
    closeSheet(id: number): void {
      updateSheet(id, (sheet) => ({ ...sheet, isOpen: false }));
    },
    removeSheet(id: number): void {
      store.setState({ sheets: store.getState().sheets.filter((sheet) => sheet.id !== id) });
    },
    /** Calls the `onClose` of an open sheet. */
    requestClose(id: number): void {
      const sheet = findSheet(store.getState(), id);
      if (sheet?.isOpen) sheet.onClose();
    },
  };
}

export const SheetStackContext = createContext<ReturnType<typeof createSheetStack> | undefined>(undefined);

export function useSheetStack() {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('useSheetStack requires a SheetHost ancestor');
  return stack;
}

/** Subscribes to one prop, so that a change of another renders nothing. Undefined while no sheet has this `id`. */
export function useSheetProp<Name extends keyof SheetProps>(
  id: number,
  name: Name,
): SheetProps[Name] | undefined {
  return useStore(useSheetStack().store, (state) => findSheet(state, id)?.[name]);
}

export function useIsTopSheet(id: number): boolean {
  return useStore(useSheetStack().store, ({ sheets }) => sheets.findLast((sheet) => sheet.isOpen)?.id === id);
}
