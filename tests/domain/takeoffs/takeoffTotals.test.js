import { formatQuantity, roundNumber } from "../../../domain/measurements/formatQuantity";
import { calculateTakeoffTotals } from "../../../domain/takeoffs/takeoffTotals";
import { cases } from "../../../server/tests/cases/takeoff-totals.json";

function roundNumbers(value) {
  return JSON.parse(JSON.stringify(value), (_, item) =>
    typeof item === "number" ? roundNumber(item, 2) + 0 : item,
  );
}

test.each(cases)("$name", ({ items, units, expected }) => {
  const totals = Object.entries(calculateTakeoffTotals(items, units))
    .filter(([, { subtotals }]) => subtotals.length > 0)
    .map(([kind, total]) => [kind, { ...total, text: formatQuantity(total.total, total.unit) }]);

  expect(roundNumbers(Object.fromEntries(totals))).toEqual(expected);
});
