import { act, screen, waitFor } from "@testing-library/react-native";

import { copyReportDefects } from "../../../../domain/repairs/reportDefects";
import { acceptUploads } from "../../../support/acceptUploads";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  buildProject,
  buildRepairItem,
  buildRepairReport,
  buildUser,
  PROJECT_ID,
} from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";
import { emitLayout } from "../photos/photoScreens";

const beforePhoto = buildPhoto();
const finding = buildFinding({ severity: "high", photoIds: [beforePhoto.id] });
const inspection = buildInspection({
  state: "submitted",
  startedAt: "2026-01-05T18:00:00.000Z",
  findings: [finding],
});

async function openScreen(routeName, params, options) {
  const phone = await createSignedInPhone({
    reports: [inspection],
    photos: [beforePhoto],
    ...options,
  });
  acceptUploads(phone);
  await renderRoute(phone.services, routeName, { projectId: PROJECT_ID, ...params });
  return phone;
}

const openDefect = (options) => openScreen("Defect", { defectId: finding.id }, options);

beforeEach(() => jest.useFakeTimers());

test("records a repair from Find this spot in four taps", async () => {
  const { services } = await openScreen("FindSpot", { photoId: beforePhoto.id });

  await pressControl("Record repair");
  await screen.findByLabelText("Earlier photo");
  act(() => services.location.emitFix());
  await pressControl("Take photo");
  await pressControl("Repaired", "radio");
  await pressControl("Done");

  await pressControl("Edit repair");
  expect(await screen.findByText(/^After · /)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Repaired", checked: true })).toBeOnTheScreen();
});

test("opens the camera without an overlay while the before photo's file has not arrived", async () => {
  await openDefect({ photos: [{ ...beforePhoto, remoteKey: null }] });

  await pressControl("Record repair");
  await pressControl("Take photo");

  expect(await screen.findByText("1 photo saved")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Earlier photo")).toBeNull();
});

test("leaves no draft when the camera is closed without input", async () => {
  await openScreen("Repairs");
  await pressControl(/Open lap/);
  await pressControl("Record repair");
  await screen.findByRole("radio", { name: "Repaired" });

  await pressControl("Done");

  await screen.findByRole("button", { name: "Record repair" });
  await waitFor(() =>
    expect(screen.getByText("Record repairs", { includeHiddenElements: true })).toBeTruthy(),
  );
});

test("submits a deferral only with a note", async () => {
  await openDefect();
  await pressControl("Record repair");
  await pressControl("Deferred", "radio");
  await screen.findByText("Why is it deferred?");
  await pressControl("Done");
  await pressControl("Review");
  await pressControl(/Item 1 needs a note/);

  await enterText("Note", "Waiting for a dry day");
  await pressControl("Done");
  await pressControl("Submit repair report");

  expect(await screen.findByText("0 defects repaired")).toBeOnTheScreen();
});

test("says how to finish a repair that has no outcome", async () => {
  const item = buildRepairItem({ defectId: finding.id, outcome: null, note: "Patched" });

  await openDefect({ reports: [inspection, buildRepairReport({ items: [item] })] });

  expect(await screen.findByText(/Tap Edit repair to choose one/)).toBeOnTheScreen();
});

test("restores a deleted repair", async () => {
  const item = buildRepairItem({ defectId: finding.id });
  const draft = buildRepairReport({ items: [item] });
  await openScreen("RepairEditor", { reportId: draft.id }, { reports: [inspection, draft] });
  await pressControl(/no after photo/);
  await pressControl("Delete repair");
  await screen.findByText("Tap a defect to record its repair");

  await pressControl("Undo");

  expect(await screen.findByText("In this report")).toBeOnTheScreen();
});

test("offers a viewer no way to record a repair", async () => {
  await openScreen("Repairs", {}, { user: buildUser({ role: "viewer" }) });
  await screen.findByText("Open 1");
  expect(screen.queryByText("Record repairs")).toBeNull();

  await pressControl(/Open lap/);

  await screen.findByText("Found: High");
  expect(screen.queryByText("Record repair")).toBeNull();
});

test("opens a defect from its pin", async () => {
  await openScreen("Repairs");
  await emitLayout("roof-plan");

  await pressControl("Pin 1, Open lap");

  expect(await screen.findByText("Found: High")).toBeOnTheScreen();
});

test("opens a defect from its link", async () => {
  const { services } = await createSignedInPhone({ reports: [inspection], photos: [beforePhoto] });

  renderApp({ services, initialUrl: `parapet://r/${inspection.id}?defect=${finding.id}` });

  expect(await screen.findByText("Found: High")).toBeOnTheScreen();
});

test("closes a defect that a phone with a faster clock has reported", async () => {
  const startedAt = new Date(Date.now() + 3_600_000).toISOString();
  await openDefect({ reports: [{ ...inspection, startedAt }] });
  await pressControl("Record repair");
  await pressControl("Repaired", "radio");
  await pressControl("Done");
  await pressControl("Review");
  await pressControl("Submit repair report");

  await pressControl("History");

  expect(await screen.findByRole("button", { name: "Share" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Record repair" })).toBeNull();
});

test("says that a draft repair cannot update a defect that a later report has closed", async () => {
  const buildReport = (state, outcome, recordedAt) =>
    buildRepairReport({
      state,
      items: [buildRepairItem({ defectId: finding.id, outcome, recordedAt })],
    });
  const draft = buildReport("draft", "temporary", "2026-01-06T18:00:00.000Z");
  const laterReport = buildReport("submitted", "repaired", "2026-01-07T18:00:00.000Z");

  await openDefect({ reports: [inspection, draft, laterReport] });

  expect(await screen.findByText(/A later report has updated this defect/)).toBeOnTheScreen();
});

describe("a viewer who reads only repair reports", () => {
  const user = buildUser({ role: "viewer" });
  const viewers = [{ id: user.id, name: user.name, reportTypes: ["repair_report"] }];
  const findings = [finding, buildFinding({ defectType: "blister" })];
  const items = [buildRepairItem({ defectId: finding.id })];
  const report = buildRepairReport({ state: "submitted", items });
  const defects = copyReportDefects(report, [{ ...inspection, findings }]);
  const options = {
    user,
    projects: [buildProject({ viewers })],
    reports: [{ ...report, defects }],
  };

  test("can open only the defects that have a readable history", async () => {
    await openScreen("Report", { reportId: report.id }, options);

    expect(await screen.findByRole("button", { name: /Open lap/ })).toBeOnTheScreen();
    expect(screen.getByText("Blisters")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Blister/ })).toBeNull();
  });

  test("is not told that nothing is open", async () => {
    await openScreen("Repairs", {}, options);

    expect(await screen.findByText(/^Inspections aren't shared with you/)).toBeOnTheScreen();
    expect(screen.queryByText("No open repairs")).toBeNull();
  });
});
