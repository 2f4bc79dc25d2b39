import { getSetting, setSetting } from "../settings";

const OPENINGS_SETTING = "unsentReportOpenings";

const isSameRevision = (opening, other) =>
  opening.reportId === other.reportId && opening.snapshotNumber === other.snapshotNumber;

/** Get {reportId, snapshotNumber, openedAt} of each opening that the server has not received. */
export async function getQueuedReportOpenings(database) {
  return (await getSetting(database, OPENINGS_SETTING)) ?? [];
}

function updateOpenings(database, getNextOpenings) {
  return database.runTransaction(async (transaction) => {
    const openings = await getQueuedReportOpenings(transaction);
    await setSetting(transaction, OPENINGS_SETTING, getNextOpenings(openings));
  });
}

export function queueReportOpening(database, revision) {
  return updateOpenings(database, (openings) =>
    openings.some((opening) => isSameRevision(opening, revision))
      ? openings
      : [...openings, { ...revision, openedAt: new Date().toISOString() }],
  );
}

export function deleteReportOpening(database, revision) {
  return updateOpenings(database, (openings) =>
    openings.filter((opening) => !isSameRevision(opening, revision)),
  );
}
