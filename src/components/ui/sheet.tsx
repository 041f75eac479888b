import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useSheetStack, type SheetProps } from './sheet-stack';

/** True inside a screen that takes no input. Its sheets stay hidden, because they would be above whatever locks it. */
export const IsScreenLockedContext = createContext(false);

/** Keeps `props` in the sheet stack while it is mounted. */
function OpenSheet(props: SheetProps) {
  const stack = useSheetStack();
  const idRef = useRef<number>(undefined);

  // Layout effects, so that the sheet changes in the same frame as its screen.
  useLayoutEffect(() => {
    if (idRef.current === undefined) idRef.current = stack.addSheet(props);
    else stack.replaceSheet(idRef.current, props);
  }, [stack, props]);

  // Runs before the host mounts the content, so an `autoFocus` field in the sheet keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      if (idRef.current !== undefined) stack.closeSheet(idRef.current);
      idRef.current = undefined;
    };
  }, [stack]);

  const handleClose = useEffectEvent(props.onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The host is above every screen, so an open sheet would also cover the screen that a deep link opens.
  const screenNavigation = useContext(NavigationContext);
  useEffect(() => screenNavigation?.addListener('blur', () => handleClose()), [screenNavigation]);

  return null;
}

/**
 * A bottom sheet. Its content mounts anew on each opening. `SheetHost` renders it, so a context that the
 * screen provides, such as a form's, does not reach it: pass props.
 */
export function Sheet(props: SheetProps) {
  const isScreenLocked = useContext(IsScreenLockedContext);
  return props.isOpen && !isScreenLocked && <OpenSheet {...props} />;
}
