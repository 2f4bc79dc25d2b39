import { randomUUID } from "node:crypto";

import { getDefects, getReportDefects } from "../../../database/queries/defects";
import {
  insertLocalRecord,
  revertLocalRecord,
  updateLocalRecord,
} from "../../../database/sync/localEdits";
import { copyReportDefects } from "../../../domain/repairs/reportDefects";
import { markSubmitted } from "../../../domain/reports/reportRecords";
import { createSyncedClient } from "../../support/createSyncedClient";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  buildRepairItem,
  buildRepairReport,
  PROJECT_ID,
} from "../../support/factories";

const finding = buildFinding({ severity: "high" });
const inspection = buildInspection({ state: "locked", findings: [finding] });
const items = [buildRepairItem({ defectId: finding.id })];

test("ignores drafts", async () => {
  const { database } = await createSyncedClient({
    reports: [
      inspection,
      buildInspection({ findings: [buildFinding()] }),
      buildRepairReport({ items }),
    ],
  });

  expect(await getDefects(database, PROJECT_ID)).toMatchObject([
    { id: finding.id, status: "open" },
  ]);
});

test("applies a submission that is not sent yet", async () => {
  const { database } = await createSyncedClient({ reports: [inspection] });

  await insertLocalRecord(database, "reports", buildRepairReport({ state: "submitted", items }));

  expect(await getDefects(database, PROJECT_ID)).toMatchObject([{ status: "repaired" }]);
});

test("reads a reopened report's snapshot, not its draft", async () => {
  const reopened = buildInspection({
    id: inspection.id,
    isBeingRevised: true,
    lastSnapshot: inspection,
  });
  const { database } = await createSyncedClient({ reports: [reopened] });

  expect(await getDefects(database, PROJECT_ID)).toMatchObject([{ id: finding.id }]);
});

test("takes the position of the first located photo", async () => {
  const photos = [buildPhoto({ lat: null, lng: null }), buildPhoto({ planLat: 41, planLng: -87 })];
  const photoIds = [randomUUID(), ...photos.map(({ id }) => id)];
  const reports = [{ ...inspection, findings: [{ ...finding, photoIds }] }];
  const { database } = await createSyncedClient({ reports, photos });

  expect(await getDefects(database, PROJECT_ID)).toMatchObject([
    { photo: { id: photos[1].id }, position: { lat: 41, lng: -87 } },
  ]);
});

test("gives a draft the copies that its submission would hold", async () => {
  const { database } = await createSyncedClient({ reports: [inspection] });

  expect(await getReportDefects(database, buildRepairReport({ items }))).toMatchObject([
    { id: finding.id, status: "repaired" },
  ]);
});

test("follows a submission and its reversal", async () => {
  const draft = buildRepairReport({ items });
  const { database } = await createSyncedClient({ reports: [inspection, draft] });

  await updateLocalRecord(database, "reports", draft.id, markSubmitted);
  expect(await getDefects(database, PROJECT_ID)).toMatchObject([{ status: "repaired" }]);
  await revertLocalRecord(database, draft.id);

  expect(await getDefects(database, PROJECT_ID)).toMatchObject([{ status: "open" }]);
});

test("keeps a defect that only a report's copy describes", async () => {
  const draft = buildRepairReport({ items });
  const defects = copyReportDefects(draft, [inspection]);
  const { database } = await createSyncedClient({
    reports: [buildRepairReport({ items, defects, state: "locked" })],
  });

  expect(await getDefects(database, PROJECT_ID)).toMatchObject([
    { id: finding.id, severity: "high", status: "repaired" },
  ]);
});
