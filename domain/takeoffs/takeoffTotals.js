import { LABELS } from "../../constants/catalog";
import { roundNumber } from "../measurements/formatQuantity";
import { convertQuantity, getDefaultUnit } from "../measurements/measurement";
import { getLabelKey, normalizeSpacing } from "../form/autocomplete";

export const TAKEOFF_KINDS = Object.keys(LABELS.takeoffKind);

/** The waste of a line of `qty`. Pieces are bought whole, so a count's waste is rounded up. */
function calculateWaste(qty, { kind, wastePercent }) {
  const waste = (qty * (wastePercent ?? 0)) / 100;
  return kind === "count" ? Math.sign(waste) * Math.ceil(roundNumber(Math.abs(waste), 6)) : waste;
}

function sumItems(items, unit) {
  let total = 0;
  let totalWithWaste = 0;
  for (const item of items) {
    const qty = convertQuantity(item.isDeduction ? -item.qty : item.qty, item.unit, unit);
    total += qty;
    totalWithWaste += qty + calculateWaste(qty, item);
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

/** The subtotals of calculateTakeoffTotals in one list, each with its `kind` and `unit`. */
export function listLabelTotals(totals) {
  return Object.entries(totals).flatMap(([kind, { unit, subtotals }]) =>
    subtotals.map((subtotal) => ({ ...subtotal, label: subtotal.label || "No label", kind, unit })),
  );
}
