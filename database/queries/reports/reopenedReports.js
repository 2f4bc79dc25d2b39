/** Get the number of authorId's reports that an admin has reopened, by project ID. */
export async function getReopenedCounts(database, authorId) {
  const rows = await database.getAll(
    `SELECT projectId, count(*) AS reportCount FROM reports
     WHERE authorId = ? AND state = 'draft' AND deletedAt IS NULL
       AND document ->> '$.isBeingRevised'
     GROUP BY projectId`,
    [authorId],
  );
  return Object.fromEntries(rows.map(({ projectId, reportCount }) => [projectId, reportCount]));
}
