import { useEffect, useRef } from "react";
import { ScrollView, TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

// Room for a field's hint and for a row of keys or suggestions below it.
const FIELD_CLEARANCE = 96;

/**
 * The scrolling content of a sheet. The keyboard shrinks the sheet only after an input has taken
 * focus, so iOS does not scroll that input into view.
 */
export default function SheetScrollView(scrollViewProps) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    function revealFocusedInput() {
      const inputFrame = TextInput.State.currentlyFocusedInput()?.getBoundingClientRect();
      if (!inputFrame) return;
      const viewport = scrollRef.current.getBoundingClientRect();
      const distance = Math.min(
        inputFrame.bottom + FIELD_CLEARANCE - viewport.bottom,
        inputFrame.top - viewport.top,
      );
      if (distance > 0) scrollRef.current.scrollTo({ y: offsetRef.current + distance });
    }
    const subscription = KeyboardEvents.addListener("keyboardDidShow", revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      {...scrollViewProps}
    />
  );
}
