import { hasRouteRecords } from "../../../database/queries/routeRecords";
import { createSyncedClient, queuePhoto } from "../../support/createSyncedClient";
import { PROJECT_ID } from "../../support/factories";

test("treats a lost project as gone while it still holds unsynced work", async () => {
  const { database, server, syncOnce } = await createSyncedClient();
  await queuePhoto(database);
  server.setState({ projects: [] });

  await syncOnce();

  expect(await hasRouteRecords(database, { projectId: PROJECT_ID })).toBe(false);
});
