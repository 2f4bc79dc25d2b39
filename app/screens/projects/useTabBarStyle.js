import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TAB_BAR_HEIGHT = 58;

/** The memoised `tabBarStyle` option of a project's tabs. */
export function useTabBarStyle(isHidden = false) {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ height: TAB_BAR_HEIGHT + bottom, display: isHidden ? "none" : "flex" }),
    [bottom, isHidden],
  );
}
