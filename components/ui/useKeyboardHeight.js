import { useKeyboardState } from "react-native-keyboard-controller";

export function useKeyboardHeight() {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
