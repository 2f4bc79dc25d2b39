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
