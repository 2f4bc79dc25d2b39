import { randomUUID } from "node:crypto";

import { createFinding } from "../../domain/inspections/findings";
import { buildDraft } from "../../domain/reports/reportRecords";

// By default every record belongs to this organisation, user and project.
export const ORG_ID = "00000000-0000-4000-8000-000000000001";
export const USER_ID = "00000000-0000-4000-8000-000000000002";
export const PROJECT_ID = "00000000-0000-4000-8000-000000000003";
export const COLLEAGUE_ID = "00000000-0000-4000-8000-000000000004";
export const RECORD_TIME = "2026-06-15T15:30:00.000Z";

function buildProjectRecord(fields) {
  return { id: randomUUID(), projectId: PROJECT_ID, authorId: USER_ID, ...fields };
}

export function buildOrg(fields) {
  return { id: ORG_ID, name: "Summit Roofing", creditBalance: 20, ...fields };
}

export function buildUser(fields) {
  return {
    id: USER_ID,
    orgId: ORG_ID,
    email: "dana@example.com",
    name: "Dana Ortiz",
    role: "inspector",
    emailVerified: true,
    status: "active",
    hasPassword: true,
    notifyPrefs: { reportSubmitted: true, reportCommented: true, analysisDone: true },
    rev: 1,
    ...fields,
  };
}

export function buildProject(fields) {
  return {
    id: PROJECT_ID,
    orgId: ORG_ID,
    name: "Harbor Warehouse",
    siteAddressLabel: "400 Dock Street, Chicago",
    lat: 41.878,
    lng: -87.629,
    roofType: "flat",
    status: "active",
    timeZone: "America/Chicago",
    memberIds: [USER_ID, COLLEAGUE_ID],
    members: [
      { id: USER_ID, name: "Dana Ortiz", role: "inspector" },
      { id: COLLEAGUE_ID, name: "Sam Lee", role: "foreman" },
    ],
    ...fields,
  };
}

/** A state other than "draft" also sets submittedAt and snapshotNumber. */
function buildReport(reportType, content, fields = {}) {
  const isSubmitted = (fields.state ?? "draft") !== "draft";
  return {
    ...buildDraft(reportType, buildProjectRecord(content)),
    rev: 1,
    createdAt: RECORD_TIME,
    updatedAt: RECORD_TIME,
    ...(isSubmitted && { submittedAt: RECORD_TIME, snapshotNumber: 1 }),
    ...fields,
  };
}

export const buildInspection = (fields) =>
  buildReport("inspection", { startedAt: RECORD_TIME }, fields);
export const buildDailyReport = (fields) =>
  buildReport("daily_report", { date: "2026-06-15" }, fields);
export const buildTakeoff = (fields) => buildReport("takeoff", { name: "Main roof" }, fields);

export function buildFinding(fields) {
  return createFinding({
    id: randomUUID(),
    category: "seam",
    defectType: "open_seam",
    severity: "medium",
    ...fields,
  });
}

/** Build an uploaded, located photo. */
export function buildPhoto({ id = randomUUID(), ...fields } = {}) {
  return buildProjectRecord({
    id,
    parentType: "project",
    parentId: PROJECT_ID,
    source: "camera",
    lat: 41.8781,
    lng: -87.6291,
    accuracyM: 4,
    headingDeg: 90,
    isLocationMocked: false,
    takenAt: RECORD_TIME,
    remoteKey: id,
    width: 2560,
    height: 1920,
    sha256: "ab".repeat(32),
    receivedAt: RECORD_TIME,
    caption: "",
    markup: [],
    planLat: null,
    planLng: null,
    beforePhotoId: null,
    deletedAt: null,
    rev: 1,
    ...fields,
  });
}

export function buildVoiceNote({ id = randomUUID(), ...fields } = {}) {
  return buildProjectRecord({
    id,
    parentType: "inspection",
    parentId: null,
    durationSec: 12,
    remoteKey: id,
    transcript: "Open lap at the north drain.",
    transcriptState: "done",
    createdAt: RECORD_TIME,
    ...fields,
  });
}

/** fields needs reportId. */
export function buildComment(fields) {
  return buildProjectRecord({
    text: "Please add a close-up.",
    createdAt: RECORD_TIME,
    rev: 1,
    ...fields,
  });
}

export function buildObservation(fields) {
  return {
    id: randomUUID(),
    photoId: randomUUID(),
    region: { x: 0.2, y: 0.3, w: 0.4, h: 0.2 },
    label: "ponding",
    confidence: 0.9,
    status: "pending",
    ...fields,
  };
}

/** fields needs inspectionId. */
export function buildAnalysisJob(fields) {
  return buildProjectRecord({
    photoIds: [],
    costCredits: 1,
    state: "done",
    processedCount: 0,
    observations: [],
    createdAt: RECORD_TIME,
    rev: 1,
    ...fields,
  });
}
