import { randomUUID } from "node:crypto";
import * as fc from "fast-check";

import { insertComment } from "../../../database/queries/reports/comments";
import { getConflictCopies } from "../../../database/sync/conflictCopies";
import { setOpenEditors } from "../../../database/sync/deferredConflicts";
import { insertLocalRecord, updateLocalRecord } from "../../../database/sync/localEdits";
import { getProjects, insertProject, updateProject } from "../../../database/queries/projects";
import { movePhotos } from "../../../database/queries/photos/photoMoves";
import { discardUntouchedDraft } from "../../../database/sync/untouchedDrafts";
import { getRecord, selectRecords } from "../../../database/records";
import { isInSubmittedReport } from "../../../database/queries/reports/reports";
import { applyResolution, getConflictDetails } from "../../../sync/conflicts/conflictResolutions";
import { mergeRecords } from "../../../domain/conflicts/mergeRecords";
import { getReadOnlyReason, REPORT_KEYS } from "../../../domain/reports/reportRecords";
import { canAttachPhoto } from "../../../domain/photos/photoPermissions";
import { buildFieldProject } from "../../../domain/records/projectType";
import { buildPhoto } from "../../support/factories";
import { createNetworkError } from "./SimulatedClient";

// Operations pick among the newest few records, so that clients often collide.
const NEWEST_VISIBLE_ROWS = `WHERE projectId IN (SELECT id FROM projects WHERE NOT isRemoved)
  AND deletedAt IS NULL ORDER BY rowid DESC LIMIT 4`;

const MAX_FIELD_PROJECT_COUNT = 2;

const pickItem = (items, choice) => items[choice % items.length];

/** Run a call that may fail with one of codes, as the app would let it. */
export async function allowFailure(pendingCall, ...codes) {
  try {
    await pendingCall;
  } catch (error) {
    if (!["offline", ...codes].includes(error.code)) throw error;
  }
}

async function pickReport({ client, choice }, isEligible = () => true) {
  const reports = await selectRecords(client.database, "reports", NEWEST_VISIBLE_ROWS);
  return pickItem(reports.filter(isEligible), choice);
}

const pickDraft = (step) =>
  pickReport(step, (report) => !getReadOnlyReason(report, step.client.user));

/** Build a recipe that adds marker to a report. No later operation removes a marker. */
const appendMarker = (marker) => (report) => {
  if ("summary" in report) report.summary += marker;
  else if (report.reportType === "daily_report") report.workCompleted += marker;
  else report.items.push({ kind: "count", label: marker, qty: 1, unit: "each" });
};

const appendPhotoId = (photoId) => (report) => {
  report.photoIds.push(photoId);
};

async function queuePhoto(simulation, client, projectId) {
  const photo = buildPhoto({
    projectId,
    parentId: projectId,
    authorId: client.user.id,
    remoteKey: null,
    caption: simulation.createMarker(),
  });
  await insertLocalRecord(client.database, "photos", photo);
  client.queuedPhotos.add(photo);
  simulation.projectIdsByPhotoId.set(photo.id, projectId);
  return photo;
}

/** Sync, and await interrupt() before the reply to one of the first requests arrives. */
async function syncWithInterruption({ client, choice }, interrupt) {
  let remainingCount = pickItem([0, 0, 0, 1, 1, 2, 3], choice);
  client.onReply = async () => {
    remainingCount -= 1;
    if (remainingCount === -1) await interrupt();
  };
  await allowFailure(client.sync());
  client.onReply = null;
}

// Each operation gets {simulation, client, choice}, and does nothing if it has no record to work on.
export const OPERATIONS = {
  async createProject({ simulation, client: { database, user } }) {
    if (user.role === "viewer" || simulation.fieldProjectIds.length >= MAX_FIELD_PROJECT_COUNT)
      return;
    const fields = { id: randomUUID(), name: "C", accessNotes: simulation.createMarker() };
    await insertProject(database, buildFieldProject(user, fields));
    simulation.fieldProjectIds.push(fields.id);
  },

  async editProject({ simulation, client: { database, user }, choice }) {
    const project = pickItem(await getProjects(database), choice);
    if (!project || user.role === "viewer") return;
    const accessNotes = project.accessNotes + simulation.createMarker();
    await updateProject(database, project.id, { accessNotes });
  },

  async addProjectPhoto({ simulation, client, choice }) {
    const project = pickItem(await getProjects(client.database), choice);
    if (project && client.user.role !== "viewer") await queuePhoto(simulation, client, project.id);
  },

  async movePhoto({ client: { database, user }, choice }) {
    const photos = await selectRecords(database, "photos", NEWEST_VISIBLE_ROWS);
    const project = pickItem(await getProjects(database), choice);
    const photoIds = photos.filter(({ projectId }) => projectId !== project.id).map(({ id }) => id);
    if (project) await movePhotos(database, user, photoIds, project.id);
  },

  /** Attach a photo in the project where it was taken, which another client may have moved it from. */
  async attachPhoto(step) {
    const { database, user, reportStore } = step.client;
    const draft = await pickDraft(step);
    const photo = (await selectRecords(database, "photos", NEWEST_VISIBLE_ROWS)).find(
      (candidate) =>
        candidate.projectId === draft?.projectId &&
        step.simulation.projectIdsByPhotoId.get(candidate.id) === draft.projectId &&
        !draft.photoIds.includes(candidate.id) &&
        canAttachPhoto(candidate, user),
    );
    if (photo) await reportStore.updateReport(draft.id, appendPhotoId(photo.id));
  },

  async createReport({ simulation, client, choice }) {
    const project = pickItem(await getProjects(client.database), choice);
    if (!project || client.user.role === "viewer") return;
    const reportType = pickItem(Object.keys(REPORT_KEYS), choice);
    const fields = reportType === "daily_report" ? { date: `2026-06-1${choice % 5}` } : {};
    const reportId = await client.reportActions.createReport(reportType, {
      projectId: project.id,
      ...fields,
    });
    const report = await getRecord(client.database, "reports", reportId);
    if (choice % 7 !== 0 && !getReadOnlyReason(report, client.user))
      await client.reportStore.updateReport(reportId, appendMarker(simulation.createMarker()));
    await discardUntouchedDraft(client.database, reportId);
  },

  async editReport(step) {
    const draft = await pickDraft(step);
    if (draft)
      await step.client.reportStore.updateReport(
        draft.id,
        appendMarker(step.simulation.createMarker()),
      );
  },

  async submitReport(step) {
    const draft = await pickDraft(step);
    if (draft) await allowFailure(step.client.reportActions.submitReport(draft.id), "rev_conflict");
  },

  async deleteDraft(step) {
    const draft = await pickDraft(step);
    if (draft) await step.client.reportActions.deleteDraft(draft.id);
  },

  async reopenReport({ simulation: { adminClient }, choice }) {
    const report = await pickReport(
      { client: adminClient, choice },
      ({ state }) => state !== "draft",
    );
    if (report)
      await allowFailure(
        adminClient.reportActions.reopenReport(report.id, ""),
        "invalid_state",
        "not_found",
      );
  },

  async openLink({ simulation: { adminClient }, client, choice }) {
    const report = await pickReport({ client: adminClient, choice });
    if (report) await allowFailure(client.reportActions.fetchReport(report.id), "not_found");
  },

  async addPhoto(step) {
    const draft = await pickDraft(step);
    if (!draft) return;
    const photo = await queuePhoto(step.simulation, step.client, draft.projectId);
    await step.client.reportStore.updateReport(draft.id, appendPhotoId(photo.id));
  },

  async startUpload({ client, choice }) {
    const photo = pickItem([...client.queuedPhotos], choice);
    if (photo) await allowFailure(client.startUpload(photo), "not_found", "forbidden");
  },

  async uploadPhoto({ client, choice }) {
    const photo = pickItem([...client.queuedPhotos], choice);
    if (photo) await allowFailure(client.uploadPhoto(photo), "not_found", "forbidden");
  },

  async editPhoto({ simulation, client: { database, user }, choice }) {
    const photo = pickItem(await selectRecords(database, "photos", NEWEST_VISIBLE_ROWS), choice);
    if (
      !photo ||
      getReadOnlyReason({ ...photo, state: "draft" }, user) ||
      (await isInSubmittedReport(database, photo.id))
    )
      return;
    const marker = simulation.createMarker();
    await updateLocalRecord(database, "photos", photo.id, (draft) => {
      draft.caption += marker;
    });
  },

  async addComment(step) {
    const { database, user } = step.client;
    const report = await pickReport(step);
    if (report)
      await insertComment(database, {
        id: randomUUID(),
        reportId: report.id,
        authorId: user.id,
        text: step.simulation.createMarker(),
      });
  },

  /** Combine a copy, or else keep it as a draft. Each answer keeps both versions' markers. */
  async resolveConflictCopy({ client: { database, user }, choice }) {
    const copy = pickItem(await getConflictCopies(database), choice);
    if (!copy) return;
    const { resolutions, versions } = await getConflictDetails(database, copy.id, user);
    const conflicts = versions ? mergeRecords(copy.tableName, versions).conflicts : [];
    const choices = Object.fromEntries(
      conflicts.filter(({ options }) => options.includes("both")).map(({ id }) => [id, "both"]),
    );
    if (resolutions.length > 0 && conflicts.every(({ id, choice }) => choice || choices[id]))
      await applyResolution(database, copy.id, resolutions[0], {
        user,
        choices,
        createId: randomUUID,
      });
  },

  async toggleEditor(step) {
    const { database } = step.client;
    const draft = step.choice % 2 === 0 && (await pickDraft(step));
    await (draft ? setOpenEditors(database, [draft.id]) : step.client.closeEditors());
  },

  sync: ({ client }) => allowFailure(client.sync()),
  syncWithLostReply: (step) =>
    syncWithInterruption(step, () => Promise.reject(createNetworkError())),
  syncWithEdit: (step) => syncWithInterruption(step, () => OPERATIONS.editReport(step)),
  syncWithLink: (step) => syncWithInterruption(step, () => OPERATIONS.openLink(step)),
  syncWithMembershipChange: (step) =>
    syncWithInterruption(step, () => OPERATIONS.changeMembership(step)),

  syncWithOtherClient(step) {
    const otherClients = step.simulation.clients.filter((client) => client !== step.client);
    return syncWithInterruption(step, () =>
      allowFailure(pickItem(otherClients, step.choice).sync()),
    );
  },

  /** Kill the process before one of a sync's SQL statements. */
  async syncWithRestart({ client, choice }) {
    const databaseService = client.services.database;
    let remainingCount = choice % 80;
    const termination = new Promise((resolve) => {
      databaseService.setStatementInterceptor(() => {
        remainingCount -= 1;
        if (remainingCount === -1) resolve(databaseService.terminateConnections());
      });
    });
    await Promise.race([allowFailure(client.sync()), termination]);
    databaseService.setStatementInterceptor(null);
    await client.restart();
  },

  createBackup: ({ simulation }) => simulation.createBackup(),
  restoreBackup: ({ simulation, choice }) => choice % 2 === 0 && simulation.restoreBackup(),

  changeConnectivity({ client, choice }) {
    client.isOnline = choice % 3 !== 0;
  },

  changeMembership({ simulation, choice }) {
    return simulation.setAccess({
      projectIds: simulation.projectIds.filter((_, index) => index !== choice % 5),
    });
  },

  changeRole({ simulation, choice }) {
    return simulation.setAccess({
      role: pickItem(["inspector", "foreman", "inspector", "viewer"], choice),
    });
  },
};

const WEIGHTS = {
  editProject: 2,
  addProjectPhoto: 2,
  movePhoto: 3,
  createReport: 3,
  editReport: 10,
  submitReport: 2,
  reopenReport: 2,
  addPhoto: 2,
  startUpload: 2,
  editPhoto: 3,
  resolveConflictCopy: 4,
  toggleEditor: 2,
  sync: 6,
  syncWithLostReply: 4,
  syncWithEdit: 2,
  syncWithRestart: 2,
  changeConnectivity: 2,
};

export const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.keys(OPERATIONS).map((name) => ({
        arbitrary: fc.constant(name),
        weight: WEIGHTS[name] ?? 1,
      })),
    ),
    clientIndex: fc.nat(2),
    choice: fc.nat(1679),
  }),
);
