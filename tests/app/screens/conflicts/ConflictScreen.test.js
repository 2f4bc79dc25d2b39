import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { insertLocalRecord } from "../../../../database/sync/localEdits";
import { buildErrorReply } from "../../../support/createFakeServer";
import { buildFinding, buildInspection, buildPhoto } from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { createSyncedClient } from "../../../support/createSyncedClient";

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function openConflict(client) {
  await client.syncOnce();
  client.server.connectPhone(client.services);
  renderApp(client);
  await pressButton(/Harbor Warehouse/);
  await pressButton("View");
  await screen.findByRole("button", { name: "Discard" });
  return client;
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

  test("becomes a new draft with its findings and photos", async () => {
    const { server } = await openCopy();

    await pressButton("Keep as new draft");

    await waitFor(() =>
      expect(server.listRecords("inspection")).toMatchObject([
        { summary: "Their summary" },
        { summary: "My summary", findings: [finding] },
      ]),
    );
  });

  test("is discarded after a confirmation", async () => {
    await openCopy();

    await pressButton("Discard");
    await pressButton("Discard mine");

    await screen.findByText("Your version was discarded");
    await waitFor(() =>
      expect(screen.queryByText(/changed on another phone/)).not.toBeOnTheScreen(),
    );
  });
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

    await pressButton("Fix it");

    await waitFor(() => expect(server.getRecord(report.id)).toMatchObject({ state: "draft" }));
  });
});
