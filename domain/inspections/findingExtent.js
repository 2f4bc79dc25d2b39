import { formatQuantity } from "../measurements/formatQuantity";
import { convertQuantity, getDefaultUnit, getUnitKind } from "../measurements/measurement";

/** A finding's extent in the reader's `units`; null without a `qty`. */
export function formatExtent({ qty, unit }, units) {
  if (!qty) return null;
  const displayUnit = unit && getDefaultUnit(getUnitKind(unit), units);
  const displayQty = unit ? convertQuantity(qty, unit, displayUnit) : qty;
  return formatQuantity(displayQty, displayUnit);
}
