import { randomUUID } from "node:crypto";

import { createFinding } from "../../domain/inspections/findings";
import { ROOF_DEFAULTS, SECTION_DEFAULTS } from "../../domain/records/roofType";
import { createRepairItem } from "../../domain/repairs/repairItems";
import { buildDraft } from "../../domain/reports/reportRecords";
import { SERVER_URL } from "./createFakeServices";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */
/**
 * @template Record
 * @typedef {(fields?: Partial<Record>) => Record} Factory
 */

// By default every record belongs to this organisation, user and project.
export const ORG_ID = "00000000-0000-4000-8000-000000000001";
export const USER_ID = "00000000-0000-4000-8000-000000000002";
export const PROJECT_ID = "00000000-0000-4000-8000-000000000003";
export const COLLEAGUE_ID = "00000000-0000-4000-8000-000000000004";
export const RECORD_TIME = "2026-06-15T15:30:00.000Z";

function buildProjectRecord(fields) {
  return { id: randomUUID(), projectId: PROJECT_ID, authorId: USER_ID, ...fields };
}

/** @type {Factory<Schemas["Org"]>} */
export function buildOrg(fields) {
  return { id: ORG_ID, name: "Summit Roofing", status: "active", creditBalance: 20, ...fields };
}

/** @type {Factory<Schemas["User"]>} */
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

/** @type {Factory<Schemas["Project"]>} */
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
    rev: 1,
    changeSequence: 0,
    memberIds: [USER_ID, COLLEAGUE_ID],
    members: [
      { id: USER_ID, name: "Dana Ortiz", role: "inspector" },
      { id: COLLEAGUE_ID, name: "Sam Lee", role: "foreman" },
    ],
    ...fields,
  };
}

/** Adds the phone's reportType. A state other than "draft" sets submittedAt and snapshotNumber. */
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

/** @type {Factory<Schemas["Inspection"]>} */
export const buildInspection = (fields) =>
  buildReport("inspection", { startedAt: RECORD_TIME }, fields);

/** @type {Factory<Schemas["DailyReport"]>} */
export const buildDailyReport = (fields) =>
  buildReport("daily_report", { date: "2026-06-15" }, fields);

/** @type {Factory<Schemas["Takeoff"]>} */
export const buildTakeoff = (fields) => buildReport("takeoff", { name: "Main roof" }, fields);

/** @type {Factory<Schemas["RepairReport"]>} */
export const buildRepairReport = (fields) =>
  buildReport("repair_report", { startedAt: RECORD_TIME }, fields);

/** @type {Factory<Schemas["RepairItem"]>} */
export const buildRepairItem = (fields) =>
  createRepairItem({ id: randomUUID(), defectId: randomUUID(), outcome: "repaired", ...fields });

/** @type {Factory<Schemas["Finding"]>} */
export function buildFinding(fields) {
  return createFinding({
    id: randomUUID(),
    category: "seam",
    defectType: "open_seam",
    severity: "medium",
    ...fields,
  });
}

/**
 * Build an uploaded, located photo.
 * @type {Factory<Schemas["Photo"]>}
 */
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
    gpsTime: null,
    hasClockSkew: false,
    isFileMissing: false,
    hasThumbnail: false,
    remoteKey: id,
    width: 2560,
    height: 1920,
    sha256: "ab".repeat(32),
    receivedAt: RECORD_TIME,
    caption: "",
    markup: [],
    planLat: null,
    planLng: null,
    rotationDeg: 0,
    beforePhotoId: null,
    deletedAt: null,
    rev: 1,
    ...fields,
  });
}

/** @type {Factory<Schemas["VoiceNote"]>} */
export function buildVoiceNote({ id = randomUUID(), ...fields } = {}) {
  return buildProjectRecord({
    id,
    parentType: "inspection",
    parentId: randomUUID(),
    durationSec: 12,
    remoteKey: id,
    transcript: "Open lap at the north drain.",
    transcriptState: "done",
    createdAt: RECORD_TIME,
    ...fields,
  });
}

/**
 * Build a section of about 50 by 44 m around the default photo's position.
 * @type {Factory<Schemas["RoofSection"]>}
 */
export function buildRoofSection(fields) {
  const outline = [
    { lat: 41.8783, lng: -87.6294 },
    { lat: 41.8783, lng: -87.6288 },
    { lat: 41.8779, lng: -87.6288 },
    { lat: 41.8779, lng: -87.6294 },
  ];
  return { ...SECTION_DEFAULTS, id: randomUUID(), name: "Warehouse", outline, ...fields };
}

/** @type {Factory<Schemas["Landmark"]>} */
export function buildLandmark(fields) {
  return { id: randomUUID(), kind: "drain", label: "", lat: 41.8782, lng: -87.629, ...fields };
}

/** @type {Factory<Schemas["RoofBackground"]>} */
export function buildRoofBackground(fields) {
  const controlPoints = [
    { x: 0, y: 0, lat: 41.8784, lng: -87.6295 },
    { x: 1, y: 1, lat: 41.8778, lng: -87.6287 },
  ];
  return { photoId: randomUUID(), aspectRatio: 1, controlPoints, ...fields };
}

/** @type {Factory<Schemas["Roof"]>} */
export function buildRoof(fields) {
  return buildProjectRecord({
    ...ROOF_DEFAULTS,
    sections: [buildRoofSection()],
    rev: 1,
    ...fields,
  });
}

/** @type {Factory<Schemas["Comment"]>} */
export function buildComment(fields) {
  return buildProjectRecord({
    reportId: randomUUID(),
    text: "Please add a close-up.",
    isInternal: false,
    createdAt: RECORD_TIME,
    rev: 1,
    ...fields,
  });
}

/** @type {Factory<Schemas["Observation"]>} */
export function buildObservation(fields) {
  return {
    id: randomUUID(),
    photoId: randomUUID(),
    region: { x: 0.2, y: 0.3, w: 0.4, h: 0.2 },
    label: "ponding",
    likelyLabels: [],
    confidence: 0.9,
    status: "pending",
    ...fields,
  };
}

/** @type {Factory<Schemas["AnalysisJob"]>} */
export function buildAnalysisJob(fields) {
  return buildProjectRecord({
    inspectionId: randomUUID(),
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

/** @type {Factory<Schemas["Notification"]>} */
export function buildNotification({ reportId = randomUUID(), ...fields } = {}) {
  return {
    id: randomUUID(),
    kind: "report_submitted",
    title: "Northgate Distribution",
    body: "Sam Lee submitted an inspection",
    reportId,
    url: `${SERVER_URL}/r/${reportId}`,
    createdAt: RECORD_TIME,
    readAt: null,
    ...fields,
  };
}
