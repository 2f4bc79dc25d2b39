import { getRoof, updateRoof } from "../../../database/queries/roofs";
import { getConflictCopies } from "../../../database/sync/conflictCopies";
import { createSyncedClient } from "../../support/createSyncedClient";
import { buildRoof, buildRoofSection, COLLEAGUE_ID, PROJECT_ID } from "../../support/factories";

function addSection({ database }, section) {
  const { id, projectId, authorId } = buildRoof();
  return updateRoof(database, { id, projectId, authorId }, (roof) => {
    roof.sections.push(section);
  });
}

test("the first edit creates the project's roof and pushes it", async () => {
  const client = await createSyncedClient();
  const section = buildRoofSection();

  await addSection(client, section);
  await client.syncOnce();

  expect(await getRoof(client.database, PROJECT_ID)).toMatchObject({ rev: 1, sections: [section] });
});

test("a second roof for a project becomes a conflict copy of the first", async () => {
  const client = await createSyncedClient();
  const [serverRoof, section] = [buildRoof(), buildRoofSection()];
  await addSection(client, section);
  client.server.putRecords({ roofs: [serverRoof] });

  await client.syncOnce();

  expect(await getRoof(client.database, PROJECT_ID)).toEqual(serverRoof);
  expect(await getConflictCopies(client.database)).toMatchObject([
    { code: "duplicate_roof", recordId: serverRoof.id, record: { sections: [section] } },
  ]);
});

describe("after a restore", () => {
  const colleagueRoof = buildRoof({ authorId: COLLEAGUE_ID, sections: [] });

  test.each([
    ["lacks", []],
    ["has an earlier version of", [colleagueRoof]],
  ])("the user's section is put back if the backup %s a colleague's roof", async (_, roofs) => {
    const client = await createSyncedClient({ roofs: [colleagueRoof] });
    const section = buildRoofSection();
    await addSection(client, section);
    await client.syncOnce();
    client.server.restoreBackup({ roofs });

    await client.syncOnce();
    await client.syncOnce();

    expect(client.server.getRecord(colleagueRoof.id)).toMatchObject({ sections: [section] });
    expect(await getConflictCopies(client.database)).toEqual([]);
  });
});
