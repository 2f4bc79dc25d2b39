import { useWindowDimensions } from "react-native";

const MIN_SCALED_WIDTH = 220;

/** True when fontScale leaves too little width for text beside a thumbnail or a control. */
export function useIsTextOversized() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
