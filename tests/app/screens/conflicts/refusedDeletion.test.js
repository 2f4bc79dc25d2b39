import { screen, waitFor } from "@testing-library/react-native";

import { getConflictCopies } from "../../../../database/sync/conflictCopies";
import { createSyncedClient } from "../../../support/createSyncedClient";
import { buildPhoto, RECORD_TIME } from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { pressControl, pressElement } from "../../../support/userActions";

test("a refused deletion stays on the Photos tab until the user acknowledges it", async () => {
  const photo = buildPhoto();
  const client = await createSyncedClient({ photos: [photo] });
  await client.editRecord("photos", photo.id, { deletedAt: RECORD_TIME });
  client.server.updateRecord(photo.id, { caption: "Keep this one" });
  await client.syncOnce();
  client.server.connectPhone(client.services);
  renderApp(client);
  await pressControl(/Harbor Warehouse/);
  await pressElement(await screen.findByLabelText("Photos"));
  expect(await screen.findByText("A photo was not deleted.")).toBeOnTheScreen();

  await pressControl("View");
  await pressControl("OK");

  await waitFor(() => expect(screen.queryByText("A photo was not deleted.")).toBeNull());
  expect(await getConflictCopies(client.database)).toEqual([]);
});
