import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on a phone so narrow that a row of buttons fits only without some icons. */
export function useIsWindowNarrow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
