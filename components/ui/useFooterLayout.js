import { useContext, useEffect, useState } from "react";

import { FooterHeightContext } from "./FooterHeightContext";
import { useIsScreenFocused } from "./useIsScreenFocused";

/**
 * Returns the `onLayout` of a view that toasts must not cover while its screen is focused.
 * `bottomOffset` is the view's distance from the bottom of the safe area.
 */
export function useFooterLayout(bottomOffset = 0) {
  const isFocused = useIsScreenFocused();
  const setFooterHeight = useContext(FooterHeightContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setFooterHeight(height + bottomOffset);
    return () => setFooterHeight(0);
  }, [bottomOffset, height, isFocused, setFooterHeight]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
