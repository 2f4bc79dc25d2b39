import { LABELS } from "../../constants/catalog";
import { convertQuantity, getDefaultUnit } from "../measurements/measurement";
import { getLabelKey, normalizeSpacing } from "../form/autocomplete";

export const TAKEOFF_KINDS = Object.keys(LABELS.takeoffKind);

function sumItems(items, unit) {
  let total = 0;
  let totalWithWaste = 0;
  for (const item of items) {
    const qty = convertQuantity(item.isDeduction ? -item.qty : item.qty, item.unit, unit);
    total += qty;
    totalWithWaste += qty + (qty * (item.wastePercent ?? 0)) / 100;
  }
  return { total, totalWithWaste };
}

function calculateSubtotals(items, unit) {
  const groups = new Map();
  for (const item of items) {
    const key = getLabelKey(item.label);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.values()].map((group) => ({
    label: normalizeSpacing(group[0].label),
    ...sumItems(group, unit),
  }));
}

function calculateKindTotal(kind, items, unit) {
  const sums = sumItems(items, unit);
  const squares = kind === "area" && {
    squares: convertQuantity(sums.total, unit, "square"),
    squaresWithWaste: convertQuantity(sums.totalWithWaste, unit, "square"),
  };
  return { unit, ...sums, ...squares, subtotals: calculateSubtotals(items, unit) };
}

/**
 * Totals `items` by kind in the user's `units`: lines less deductions, with waste as a separate
 * figure, and subtotals by label. A line without `qty` is skipped.
 */
export function calculateTakeoffTotals(items, units) {
  return Object.fromEntries(
    TAKEOFF_KINDS.map((kind) => {
      const measuredItems = items.filter((item) => item.kind === kind && item.qty !== null);
      return [kind, calculateKindTotal(kind, measuredItems, getDefaultUnit(kind, units))];
    }),
  );
}
