// A browser makes room for its keyboard itself, and gestures need no root there.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, View as GestureHandlerRootView } from 'react-native';

export function useKeyboardHeight(): number {
  return 0;
}
