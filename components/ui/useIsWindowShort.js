import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** True on a phone so short that decoration would push the content out of view. */
export function useIsWindowShort() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
