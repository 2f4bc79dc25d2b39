import { useRef } from "react";

const END_TOLERANCE = 8;

/**
 * Keeps a list at its end as its content grows, until the user scrolls up. A virtualised list also
 * grows as rows above are measured, so growth alone must not scroll it. Spread listProps on it.
 */
export function useEndAnchor() {
  const listRef = useRef(null);
  const isAnchoredRef = useRef(true);
  const offsetRef = useRef(0);

  function updateAnchor({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    if (contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE) {
      isAnchoredRef.current = true;
    } else if (contentOffset.y < offsetRef.current) {
      isAnchoredRef.current = false;
    }
    offsetRef.current = contentOffset.y;
  }

  function scrollIfAnchored() {
    if (isAnchoredRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function anchorToEnd() {
    isAnchoredRef.current = true;
  }

  return {
    anchorToEnd,
    listProps: { ref: listRef, onScroll: updateAnchor, onContentSizeChange: scrollIfAnchored },
  };
}
