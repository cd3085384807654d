import { useKeyboardState } from 'react-native-keyboard-controller';

export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export function useKeyboardHeight(): number {
  return useKeyboardState(({ height }) => height);
}
