export const BLOCKED_PROJECT_TABLES = [
  "projects",
  "pendingEdits",
  "conflictCopies",
  "uploads",
  "photos",
];

/**
 * Get the projects with records that cannot sync by themselves, as {id, name, isRemoved,
 * blockedCount, heldEditCount}. blockedCount covers rejected edits, conflict copies and the
 * heldEditCount edits that wait only because the user has lost access to the project.
 */
export async function getBlockedProjects(database) {
  const rows = await database.getAll(
    `SELECT id, name, isRemoved, count(*) AS blockedCount, sum(isPending) AS heldEditCount
     FROM projects JOIN (
       SELECT projectId, rejection IS NULL AS isPending FROM pendingEdits
       WHERE recordId NOT IN (SELECT id FROM pendingUploads)
       UNION ALL SELECT projectId, 0 FROM conflictCopies
     ) ON projectId = projects.id
     WHERE isRemoved OR NOT isPending GROUP BY id ORDER BY name COLLATE NOCASE`,
  );
  return rows.map((row) => ({ ...row, isRemoved: row.isRemoved === 1 }));
}

/** Get {id, name} of each removed project with a pending edit, upload or conflict copy. */
export function getRemovedProjectsWithWork(database) {
  return database.getAll(
    `SELECT id, name FROM projects WHERE isRemoved AND id IN (
       SELECT projectId FROM pendingEdits
       UNION SELECT projectId FROM pendingUploads
       UNION SELECT projectId FROM conflictCopies
     ) ORDER BY name COLLATE NOCASE`,
  );
}
