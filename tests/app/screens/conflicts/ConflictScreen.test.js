import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getRecord } from "../../../../database/records";
import { getConflicts } from "../../../../database/sync/conflicts";
import { insertLocalRecord } from "../../../../database/sync/localEdits";
import { buildErrorReply } from "../../../support/createFakeServer";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  buildProject,
  buildRepairItem,
  buildRepairReport,
  buildRoof,
  buildRoofSection,
  PROJECT_ID,
  RECORD_TIME,
} from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { createSyncedClient } from "../../../support/createSyncedClient";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";

async function openConflict(client) {
  await client.syncOnce();
  client.server.connectPhone(client.services);
  renderApp(client);
  await pressControl(/Harbor Warehouse/);
  await pressControl("View");
  await screen.findByRole("button", { name: /^(Discard|More)$/ });
  return client;
}

async function renderConflictScreen(client) {
  await client.syncOnce();
  client.server.connectPhone(client.services);
  const [{ id: conflictId }] = await getConflicts(client.database);
  await renderRoute(client.services, "Conflict", { conflictId });
}

describe("a conflict copy", () => {
  const photo = buildPhoto();
  const finding = buildFinding({ note: "Lap is open", photoIds: [photo.id] });
  const report = buildInspection();

  async function openCopy() {
    const client = await createSyncedClient({ reports: [report], photos: [photo] });
    await client.editRecord("reports", report.id, { summary: "My summary", findings: [finding] });
    client.server.updateRecord(report.id, { summary: "Their summary" });
    return openConflict(client);
  }

  test("shows both versions of what differs", async () => {
    await openCopy();

    expect(screen.getByText("My summary")).toBeOnTheScreen();
    expect(screen.getByText("Their summary")).toBeOnTheScreen();
    expect(screen.getByText(/Lap is open/)).toBeOnTheScreen();
  });

  test("combines into the same report once its question is answered", async () => {
    const { server } = await openCopy();
    expect(screen.getByRole("button", { name: "Combine" })).toBeDisabled();

    fireEvent.press(screen.getByRole("radio", { name: /^Their summary/ }));
    await pressControl("Combine");

    await waitFor(() =>
      expect(server.listRecords("inspection")).toMatchObject([
        { id: report.id, summary: "Their summary", findings: [finding] },
      ]),
    );
  });

  test("becomes a new draft with its findings and photos", async () => {
    const { server } = await openCopy();

    await pressControl("More");
    await pressControl("Keep as new draft");

    await waitFor(() =>
      expect(server.listRecords("inspection")).toMatchObject([
        { summary: "Their summary" },
        { summary: "My summary", findings: [finding] },
      ]),
    );
  });

  test("is discarded after a confirmation", async () => {
    await openCopy();

    await pressControl("More");
    await pressControl("Discard my version");
    await pressControl("Discard mine");

    await screen.findByText("Your version was discarded");
    await waitFor(() =>
      expect(screen.queryByText(/changed on another phone/)).not.toBeOnTheScreen(),
    );
  });
});

test("warns before discarding the last copy of a draft that another phone deleted", async () => {
  const report = buildInspection();
  const client = await createSyncedClient({ reports: [report] });
  await client.editRecord("reports", report.id, { summary: "My summary" });
  client.server.updateRecord(report.id, { deletedAt: RECORD_TIME });
  await openConflict(client);

  await pressControl("More");
  await pressControl("Discard my version");

  expect(await screen.findByText(/yours is the last copy/)).toBeOnTheScreen();
});

test("Projects says that a report is not submitted when a conflict undid that", async () => {
  const report = buildInspection();
  const client = await createSyncedClient({ reports: [report] });
  await client.editRecord("reports", report.id, { state: "submitted", submittedAt: RECORD_TIME });
  client.server.updateRecord(report.id, { summary: "Their summary" });
  await client.syncOnce();

  renderApp(client);

  expect(await screen.findByText(/Your inspection is not submitted\.$/)).toBeOnTheScreen();
});

test("keeps a sentence whole when a conflict arrives in the middle of it", async () => {
  const finding = buildFinding();
  const report = buildInspection({ findings: [finding] });
  const client = await createSyncedClient({ reports: [report] });
  const { network } = client.services;
  renderApp(client);
  for (const name of [/Harbor Warehouse/, /Roof inspection/, /Open lap/]) await pressControl(name);
  const noteField = await screen.findByLabelText("Note");
  await act(async () => network.setIsOnline(false));
  fireEvent.changeText(noteField, "Lap is");
  client.server.updateRecord(report.id, { findings: [{ ...finding, note: "Their note" }] });
  await act(async () => network.setIsOnline(true));
  await screen.findByRole("button", { name: "View" });

  fireEvent.changeText(noteField, `${noteField.props.value} open`);
  await pressControl("View");

  expect(await screen.findByRole("radio", { name: /^Lap is open, Yours/ })).toBeOnTheScreen();
});

test("asks which caption to keep when a colleague's arrives during typing", async () => {
  const photo = buildPhoto();
  const { services, server } = await createSyncedClient({ photos: [photo] });
  await renderRoute(services, "PhotoViewer", { projectId: PROJECT_ID, photoId: photo.id });
  await pressControl("Add a caption");
  await enterText("What does this photo show?", "Mine");
  await act(async () => server.updateRecord(photo.id, { caption: "Theirs" }));
  await screen.findByText("Theirs", { includeHiddenElements: true });

  await pressControl("Save caption");
  await pressControl(/^Keep both/, "radio");
  await pressControl("Combine");

  await waitFor(() => expect(server.getRecord(photo.id).caption).toBe("Theirs\nMine"));
});

describe("a rejected submission", () => {
  const report = buildInspection({
    state: "submitted",
    findings: [buildFinding({ severity: null })],
  });

  async function openRejection() {
    const client = await createSyncedClient();
    const fields = { "inspection.findings.0.severity": ["is required for submission"] };
    await insertLocalRecord(client.database, "reports", report);
    client.services.http.addRoute("POST /sync", () =>
      buildErrorReply(422, "validation_failed", { fields }),
    );
    return openConflict(client);
  }

  test("names the field in the user's words", async () => {
    await openRejection();

    expect(screen.getByText(/Check finding 1 severity\./)).toBeOnTheScreen();
  });

  test("returns to a draft that syncs", async () => {
    const { server } = await openRejection();

    await pressControl("Fix it");

    await waitFor(() => expect(server.getRecord(report.id)).toMatchObject({ state: "draft" }));
  });
});

test("names the defect of a repair that both phones recorded", async () => {
  const finding = buildFinding({ defectType: "open_seam" });
  const inspection = buildInspection({ state: "submitted", findings: [finding] });
  const item = buildRepairItem({ defectId: finding.id, outcome: "deferred" });
  const report = buildRepairReport({ items: [item] });
  const client = await createSyncedClient({ reports: [inspection, report] });
  await client.editRecord("reports", report.id, { items: [{ ...item, outcome: "repaired" }] });
  client.server.updateRecord(report.id, { items: [{ ...item, outcome: "temporary" }] });

  await renderConflictScreen(client);

  expect(await screen.findByText("Defect 1 · Open lap, outcome")).toBeOnTheScreen();
});

test("combines two phones' edits of a project's details", async () => {
  const project = buildProject();
  const client = await createSyncedClient({ projects: [project] });
  await client.editRecord("projects", PROJECT_ID, { customerName: "Keystone" });
  client.server.setState({
    projects: [{ ...project, rev: project.rev + 1, contactName: "Dana Ruiz" }],
  });
  await renderConflictScreen(client);

  await pressControl("Combine");

  await screen.findByText("Combined");
  expect(await act(() => getRecord(client.database, "projects", PROJECT_ID))).toMatchObject({
    customerName: "Keystone",
    contactName: "Dana Ruiz",
  });
});

test("combines the sections of two phones' roofs", async () => {
  const [serverRoof, localRoof] = ["Warehouse", "Office"].map((name) =>
    buildRoof({ sections: [buildRoofSection({ name })] }),
  );
  const client = await createSyncedClient();
  await insertLocalRecord(client.database, "roofs", localRoof);
  client.server.putRecords({ roofs: [serverRoof] });
  await renderConflictScreen(client);

  await pressControl("Combine");

  const sections = [...serverRoof.sections, ...localRoof.sections];
  await waitFor(() => expect(client.server.getRecord(serverRoof.id)).toMatchObject({ sections }));
});
