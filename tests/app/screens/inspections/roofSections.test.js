import { screen, waitFor, within } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  buildRoof,
  buildTakeoff,
  buildUser,
} from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { buildRectangleSection, getPlanPosition } from "../../../support/roofFixtures";
import { enterText, pressControl } from "../../../support/userActions";

const warehouse = buildRectangleSection(0, 0, 40, 30);
const office = buildRectangleSection(40, 0, 10, 20, { name: "Office" });
const photo = buildPhoto({ ...getPlanPosition(45, 10), accuracyM: 3 });
const finding = buildFinding({ photoIds: [photo.id] });

async function openReport(routeName, report, { sections = [warehouse, office], ...options } = {}) {
  const { services, server } = await createSignedInPhone({
    reports: [report],
    roofs: [buildRoof({ sections })],
    photos: [photo],
    ...options,
  });
  await renderRoute(services, routeName, {
    reportId: report.id,
    findingId: report.findings?.[0]?.id,
  });
  return (expected) => waitFor(() => expect(server.getRecord(report.id)).toMatchObject(expected));
}

test("stores a section's condition and remaining life", async () => {
  const waitForStored = await openReport("SectionRatings", buildInspection(), {
    sections: [warehouse],
  });

  await pressControl("Poor", "radio");
  await enterText("Remaining life in years", "3 yrs");

  await waitForStored({
    sectionRatings: [{ roofSectionId: warehouse.id, condition: "poor", remainingLifeYears: 3 }],
  });
});

test("asks before an invalid remaining life is dropped", async () => {
  await openReport("SectionRatings", buildInspection(), { sections: [warehouse] });
  await enterText("Remaining life in years", "2035");

  await pressControl("Done");

  expect(await screen.findByText("Leave without your last changes?")).toBeOnTheScreen();
});

test("explains a roof whose sections were removed", async () => {
  await openReport("SectionRatings", buildInspection(), { sections: [] });

  expect(await screen.findByText("No sections to rate")).toBeOnTheScreen();
});

test("corrects the section that a finding takes from its photo", async () => {
  const waitForStored = await openReport("Finding", buildInspection({ findings: [finding] }));

  await pressControl(/B · Office/);
  await pressControl("A · Warehouse", "radio");

  await waitForStored({ findings: [{ roofSectionId: warehouse.id }] });
});

test("stores each finding's section at submission", async () => {
  const inspection = buildInspection({ findings: [finding] });
  const waitForStored = await openReport("InspectionReview", inspection);

  await pressControl("Submit inspection");

  await waitForStored({ state: "submitted", findings: [{ roofSectionId: office.id }] });
});

test("shows a viewer the roof as it was at submission", async () => {
  const roof = { sections: [{ ...office, name: "Old office" }], landmarks: [], background: null };
  const inspection = buildInspection({ state: "submitted", findings: [finding], roof });

  await openReport("Report", inspection, { user: buildUser({ role: "viewer" }) });

  const table = await screen.findByLabelText("Roof sections");
  expect(within(table).getByText("A · Old office")).toBeOnTheScreen();
  expect(screen.queryByText(/A · Warehouse/)).toBeNull();
});

test("starts a takeoff from the roof once", async () => {
  const waitForStored = await openReport("TakeoffEditor", buildTakeoff());

  await pressControl(/Start from the roof/);

  await waitForStored({ items: [{ qty: 12917 }, { qty: 2153 }, { qty: 525 }] });
  expect(screen.getByText("The roof is in this takeoff")).toBeOnTheScreen();
});
