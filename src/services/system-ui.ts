import type { HostInstance } from 'react-native';

/** The parts of the interface that the operating system draws or speaks. */
export interface SystemUiService {
  /** Sets the scheme of native pickers, dialogs and menus, and the value of `useColorScheme`. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  moveScreenReaderFocus(element: HostInstance): void;
}
