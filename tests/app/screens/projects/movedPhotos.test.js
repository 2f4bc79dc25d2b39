import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { addRefusedMove } from "../../../../database/queries/photos/photoMoves";
import { insertLocalRecord } from "../../../../database/sync/localEdits";
import { buildErrorReply } from "../../../support/createFakeServer";
import { createSyncedClient } from "../../../support/createSyncedClient";
import { buildInspection, buildPhoto, buildProject } from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { pressControl } from "../../../support/userActions";

test("says that a move was refused, until it is dismissed", async () => {
  const client = await createSyncedClient();
  await addRefusedMove(client.database, randomUUID());
  renderApp(client);
  expect(await screen.findByText("1 photo wasn't moved.")).toBeVisible();

  await pressControl("OK");

  await waitFor(() => expect(screen.queryByText("1 photo wasn't moved.")).toBeNull());
});

test("sends a rejected draft once the photo that another project uses is removed", async () => {
  const annex = buildProject({ id: randomUUID(), name: "Annex" });
  const photo = buildPhoto();
  const movedPhoto = buildPhoto({ id: randomUUID(), projectId: annex.id, parentId: annex.id });
  const report = buildInspection({ photoIds: [photo.id, movedPhoto.id] });
  const client = await createSyncedClient({
    projects: [buildProject(), annex],
    photos: [photo, movedPhoto],
  });
  await insertLocalRecord(client.database, "reports", report);
  await client.editRecord("reports", report.id, { summary: "Two open laps" });
  const fields = {
    "inspection.photoIds": [`must not contain a moved photo, got ${movedPhoto.id}`],
  };
  client.services.http.addRoute("POST /sync", () =>
    buildErrorReply(422, "validation_failed", { fields }),
  );
  await client.syncOnce();
  client.server.connectPhone(client.services);
  renderApp(client);
  await pressControl(/Harbor Warehouse/);
  await pressControl(/Not accepted/);

  await screen.findByText("1 photo was moved to another project.");
  expect(screen.queryByText(/One may have moved/)).toBeNull();
  await pressControl("Remove it");

  await waitFor(() =>
    expect(client.server.getRecord(report.id)).toMatchObject({ photoIds: [photo.id] }),
  );
});
