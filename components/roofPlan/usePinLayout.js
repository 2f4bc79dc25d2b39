import { useMemo } from "react";

import { calculatePinOffsets, displacePins, getPinBoxes } from "../../domain/roofPlan/planLayout";

/** The memoised `pinOffsets` and `pinBoxes` of `pins`, clear of the optional `ownPositionBox`. */
export function usePinLayout(pins, ownPositionBox, viewport, size) {
  const baseOffsets = useMemo(
    () => calculatePinOffsets(pins, viewport, size),
    [pins, viewport, size],
  );
  return useMemo(() => {
    const pinOffsets = ownPositionBox
      ? displacePins(pins, baseOffsets, ownPositionBox, viewport, size)
      : baseOffsets;
    return { pinOffsets, pinBoxes: getPinBoxes(pins, pinOffsets, viewport, size) };
  }, [pins, baseOffsets, ownPositionBox, viewport, size]);
}
