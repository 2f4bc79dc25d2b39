import { createItemsFromFindings, createTakeoffItem } from "../../../domain/takeoffs/takeoffItems";
import { buildFinding } from "../../support/factories";

const finding = buildFinding({ qty: 6, unit: "ft", roofSection: "Section B" });

test("labels an imported line with its roof section", () => {
  expect(createItemsFromFindings([finding])).toMatchObject([{ label: "Open lap · Section B" }]);
});

test("skips a finding whose imported line was edited", () => {
  const [item] = createItemsFromFindings([finding]);
  expect(createItemsFromFindings([finding], [{ ...item, label: "Laps", qty: 8 }])).toEqual([]);
});

test("imports a second finding with the same extent", () => {
  const twin = buildFinding({ qty: 6, unit: "ft", roofSection: "Section B" });
  const items = createItemsFromFindings([finding, twin], createItemsFromFindings([finding]));
  expect(items).toMatchObject([{ findingId: twin.id }]);
});

test("skips a finding that version 1.0 imported", () => {
  const item = createTakeoffItem("ft", { label: "Open lap", qty: 6 });
  expect(createItemsFromFindings([finding], [item])).toEqual([]);
});
