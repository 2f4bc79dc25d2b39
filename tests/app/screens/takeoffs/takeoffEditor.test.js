import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { createTakeoffItem } from "../../../../domain/takeoffs/takeoffItems";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildFinding, buildInspection, buildTakeoff, buildUser } from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import { enterText, pressControl } from "../../../support/userActions";

async function openDraft({ items = [], inspections = [], units = "imperial" } = {}) {
  const draft = buildTakeoff({ items: items.map((item) => ({ id: randomUUID(), ...item })) });
  const phone = await createSignedInPhone({
    user: buildUser({ role: "estimator" }),
    reports: [draft, ...inspections],
    preferences: { units },
  });
  renderApp(phone);
  await pressControl(/Harbor Warehouse/);
  await pressControl(/Main roof/);
  const waitForStoredDraft = (expected) =>
    waitFor(() => expect(phone.server.getRecord(draft.id)).toMatchObject(expected));
  return { ...phone, draft, waitForStoredDraft };
}

async function startAreaLine(expression) {
  await pressControl("Add area");
  await pressControl("Main field", "radio");
  await enterText("Quantity", expression);
}

test("shows the parsed quantity while it is typed", async () => {
  await openDraft();
  await startAreaLine(`120'6" x 80`);
  expect(screen.getByText("= 9,640 sq ft")).toBeVisible();
});

test("stores a line in the user's units with its expression", async () => {
  const { waitForStoredDraft } = await openDraft({ units: "metric" });
  await startAreaLine("12,5 x 8");
  await waitForStoredDraft({
    items: [{ kind: "area", label: "Main field", qty: 100, unit: "sq_m", expression: "12,5 x 8" }],
  });
});

test.each([
  ["Feet", "120'"],
  ["Inches", '120"'],
  ["Times", "120 x "],
  ["Plus", "120 + "],
])("the %s key extends the quantity", async (keyName, expected) => {
  await openDraft();
  await startAreaLine("120");
  await pressControl(keyName);
  expect(screen.getByLabelText("Quantity").props.value).toBe(expected);
});

test("keeps an unfinished quantity across a restart and points it out at review", async () => {
  const { services, waitForStoredDraft } = await openDraft();
  await startAreaLine("120 x");
  await pressControl("Done");
  await waitForStoredDraft({ items: [{ qty: null, expression: "120 x" }] });

  restartApp({ services });
  await pressControl("Mark final");

  expect(await screen.findByRole("button", { name: /Areas: Main field/ })).toHaveTextContent(
    /A number is missing at the end/,
  );
});

test("restores a deleted line", async () => {
  await openDraft({ items: [createTakeoffItem("ft", { label: "North gutter", qty: 51 })] });
  await pressControl(/North gutter/);
  await pressControl("Delete line");

  await pressControl("Undo");

  expect(await screen.findByRole("button", { name: /North gutter/ })).toBeVisible();
});

test("keeps editing the same line when another phone inserts one above it", async () => {
  const gutter = createTakeoffItem("ft", { id: randomUUID(), label: "North gutter", qty: 51 });
  const coping = createTakeoffItem("ft", { id: randomUUID(), label: "East coping", qty: 80 });
  const { server, draft, waitForStoredDraft } = await openDraft({ items: [gutter] });
  await pressControl(/North gutter/);
  server.updateRecord(draft.id, { items: [coping, gutter] });
  await screen.findAllByText("East coping", { includeHiddenElements: true });

  await enterText("Quantity", "60");

  await waitForStoredDraft({ items: [{ qty: 80 }, { qty: 60 }] });
});

test("turns an inspection's measured findings into lines", async () => {
  const findings = [
    buildFinding({ qty: 6, unit: "ft" }),
    buildFinding(),
    buildFinding({ defectType: "fishmouth", qty: 2, unit: "each" }),
  ];
  const { waitForStoredDraft } = await openDraft({
    inspections: [buildInspection({ state: "locked", findings })],
  });

  await pressControl(/Start from an inspection/);
  await pressControl("Roof inspection, Jun 15, 2026");

  await waitForStoredDraft({
    items: [
      { kind: "length", label: "Open lap", qty: 6, unit: "ft" },
      { kind: "count", label: "Fishmouth", qty: 2, unit: "each" },
    ],
  });
});

test("marks the takeoff final", async () => {
  const { waitForStoredDraft } = await openDraft({
    items: [createTakeoffItem("each", { label: "Drains", qty: 5 })],
  });
  await pressControl("Mark final");
  await pressControl("Confirm as final");
  await waitForStoredDraft({ state: "final" });
});

test("points out a missing name at review without blocking it", async () => {
  await openDraft({ items: [createTakeoffItem("each", { label: "Drains", qty: 2 })] });
  await enterText("Name", " ");

  await pressControl("Mark final");

  expect(await screen.findByText("This takeoff has no name")).toBeVisible();
  expect(screen.getByRole("button", { name: "Confirm as final" })).toBeEnabled();
});

test("stores the reading that the user taps", async () => {
  const { waitForStoredDraft } = await openDraft();
  await startAreaLine(`6 x 48 x 96"`);
  await pressControl(/192 sq ft/);
  await waitForStoredDraft({ items: [{ qty: 192, expression: `6 x 48" x 96"` }] });
});

test("keeps a stored quantity whose text now has two readings", async () => {
  const item = createTakeoffItem("sq_ft", { label: "Strip", qty: 600, expression: `400 x 18"` });
  const { waitForStoredDraft } = await openDraft({ items: [item] });
  await pressControl(/Strip/);

  await pressControl("sq ft", "radio");
  await enterText("Waste (%)", "5");

  await waitForStoredDraft({ items: [{ qty: 600, wastePercent: 5 }] });
});

test("names the sum of several layers for what it is", async () => {
  const items = ["Tear-off", "Membrane"].map((label) =>
    createTakeoffItem("sq_ft", { label, qty: 9600 }),
  );
  await openDraft({ items });
  expect(await screen.findByText("All areas added up")).toBeVisible();
});
