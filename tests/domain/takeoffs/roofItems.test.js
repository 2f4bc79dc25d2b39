import { compareRoofItems, createItemsFromRoof } from "../../../domain/takeoffs/roofItems";
import { buildLandmark, buildRoof } from "../../support/factories";
import { buildRectangleSection } from "../../support/roofFixtures";

const warehouse = buildRectangleSection(0, 0, 40, 30);
const office = buildRectangleSection(40, 0, 10, 20, { name: "Office", outlineSource: "walked" });
const createItems = (...sections) => createItemsFromRoof(buildRoof({ sections }), "metric");
const NO_CHANGES = { added: [], changed: [], removed: [] };

test("creates a line for each area, the outer perimeter and each kind of landmark", () => {
  const landmarks = [buildLandmark(), buildLandmark(), buildLandmark({ kind: "hatch" })];

  const items = createItemsFromRoof({ sections: [warehouse, office], landmarks }, "metric");

  expect(items.map(({ label, qty, unit }) => [label, qty, unit])).toEqual([
    ["A · Warehouse", 1200, "sq_m"],
    ["B · Office (approx.)", 200, "sq_m"],
    ["Outer perimeter (approx.)", 160, "m"],
    ["Drains", 2, "each"],
    ["Hatches", 1, "each"],
  ]);
});

test("counts the area under a penthouse once", () => {
  const items = createItems(warehouse, buildRectangleSection(5, 5, 10, 10));

  expect(items.map(({ qty }) => qty)).toEqual([1100, 100, 140]);
});

test("measures in feet for an imperial user", () => {
  expect(createItemsFromRoof(buildRoof({ sections: [warehouse] }), "imperial")).toMatchObject([
    { qty: 12917, unit: "sq_ft" },
    { qty: 459, unit: "ft" },
  ]);
});

test("creates no line for an empty roof", () => {
  expect(createItems()).toEqual([]);
});

test("adds nothing on a repeat, also for a renamed line", () => {
  const items = createItems(warehouse).map((item) => ({ ...item, label: "TPO" }));
  expect(compareRoofItems(items, createItems(warehouse))).toEqual(NO_CHANGES);
});

test("adds a new section and corrects the perimeter", () => {
  expect(compareRoofItems(createItems(warehouse), createItems(warehouse, office))).toMatchObject({
    added: [{ qty: 200 }],
    changed: [{ qty: 160 }],
    removed: [],
  });
});

test("replaces the line of a section that was drawn again", () => {
  const redrawnSection = buildRectangleSection(0, 0, 40, 30);
  expect(compareRoofItems(createItems(warehouse), createItems(redrawnSection))).toMatchObject({
    added: [{ roofSource: redrawnSection.id }],
    removed: [{ roofSource: warehouse.id }],
  });
});

test("keeps a quantity that the user typed", () => {
  const items = createItems(warehouse).map((item) => ({ ...item, qty: 99, expression: "99" }));
  expect(compareRoofItems(items, createItems(warehouse))).toEqual(NO_CHANGES);
});
