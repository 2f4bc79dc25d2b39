import { randomUUID } from "node:crypto";

import { getReport } from "../../../database/queries/reports/reports";
import { getConflicts } from "../../../database/sync/conflicts";
import { insertLocalRecord } from "../../../database/sync/localEdits";
import { mergeRecords } from "../../../domain/conflicts/mergeRecords";
import { applyResolution, getConflictDetails } from "../../../sync/conflicts/conflictResolutions";
import { createSyncedClient } from "../../support/createSyncedClient";
import {
  buildFinding,
  buildInspection,
  buildLandmark,
  buildRoof,
  buildRoofSection,
  buildUser,
} from "../../support/factories";
import { buildRectangleSection } from "../../support/roofFixtures";

const user = buildUser();

/** Sync into a conflict and combine it, with `choice` as the answer to each question. */
async function combineAndSync({ database, syncOnce }, choice) {
  await syncOnce();
  const [{ id }] = await getConflicts(database);
  const { versions } = await getConflictDetails(database, id, user);
  const { conflicts } = mergeRecords("roofs", versions);
  const choices = Object.fromEntries(conflicts.map((conflict) => [conflict.id, choice]));
  await applyResolution(database, id, "combine", { user, createId: randomUUID, choices });
  await syncOnce();
}

test("one phone's outline and another's name and landmark combine without a question", async () => {
  const section = buildRoofSection();
  const roof = buildRoof({ sections: [section] });
  const { outline } = buildRectangleSection(0, 0, 10, 10);
  const landmarks = [buildLandmark()];
  const client = await createSyncedClient({ roofs: [roof] });
  await client.editRecord("roofs", roof.id, { sections: [{ ...section, outline }] });
  client.server.updateRecord(roof.id, { sections: [{ ...section, name: "Dock" }], landmarks });

  await combineAndSync(client);

  expect(client.server.getRecord(roof.id)).toMatchObject({
    sections: [{ name: "Dock", outline }],
    landmarks,
  });
});

describe("two roofs for one project", () => {
  const serverSection = buildRoofSection({ name: "Warehouse" });
  const serverRoof = buildRoof({
    sections: [serverSection],
    landmarks: [buildLandmark({ label: "Drain 1" })],
  });
  const localSection = buildRectangleSection(0, 0, 30, 20, { name: "warehouse" });
  const office = buildRectangleSection(30, 0, 10, 10, { name: "Office" });
  const draft = buildInspection({
    findings: [localSection, office].map(({ id }) => buildFinding({ roofSectionId: id })),
    sectionRatings: [{ roofSectionId: localSection.id, condition: "poor", remainingLifeYears: 3 }],
  });

  async function combineRoofs(choice, localFields) {
    const client = await createSyncedClient({ reports: [draft] });
    await insertLocalRecord(client.database, "roofs", buildRoof(localFields));
    client.server.putRecords({ roofs: [serverRoof] });
    await combineAndSync(client, choice);
    return client;
  }

  test("become the server's roof, with sections of one name paired", async () => {
    const { server } = await combineRoofs("local", { sections: [localSection, office] });

    expect(server.getRecord(serverRoof.id).sections).toEqual([
      { ...localSection, id: serverSection.id },
      office,
    ]);
  });

  test("remap the section IDs in drafts", async () => {
    const { database } = await combineRoofs("server", { sections: [localSection, office] });

    expect(await getReport(database, draft.id)).toMatchObject({
      findings: [{ roofSectionId: serverSection.id }, { roofSectionId: office.id }],
      sectionRatings: [{ roofSectionId: serverSection.id }],
    });
  });

  test("can keep two drains that got the same label", async () => {
    const landmarks = [buildLandmark({ label: "Drain 1", lat: 41.878 })];

    const { server } = await combineRoofs("both", { sections: [], landmarks });

    expect(server.getRecord(serverRoof.id).landmarks).toHaveLength(2);
  });
});
