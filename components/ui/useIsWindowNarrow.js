import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on a phone so narrow that a row fits only without some of its icons or badges. */
export function useIsWindowNarrow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
