import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

// Kept for the whole app, as a sheet that opens over a raised keyboard would get no event.
const useKeyboard = create(() => ({ height: 0 }));
export const forgetKeyboard = () => useKeyboard.setState({ height: 0 });

Keyboard.addListener('keyboardDidShow', ({ endCoordinates: { height } }) =>
  useKeyboard.setState({ height }),
);
Keyboard.addListener('keyboardDidHide', forgetKeyboard);

export const useIsKeyboardUp = () => useKeyboard(({ height }) => height > 0);

/**
 * How much of the window's foot the system covers. An edge-to-edge window is not resized for the
 * keyboard, and Android reports the keyboard's height without the navigation bar under it.
 */
export const useBottomClearance = () => useSafeAreaInsets().bottom + useKeyboard().height;
