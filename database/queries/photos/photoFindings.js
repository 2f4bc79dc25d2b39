/**
 * Get a Map from each of `photoIds` that is in a finding to that finding's `{number, severity}`.
 * Among several, it is the first finding of the latest inspection.
 */
export async function getPhotoFindings(database, photoIds) {
  const rows = await database.getAll(
    `WITH listed AS (SELECT value AS photoId FROM json_each(?))
     SELECT photo.value AS photoId, finding.key + 1 AS number, finding.value ->> 'severity' AS severity
     FROM reports, json_each(reports.document, '$.findings') AS finding,
       json_each(finding.value, '$.photoIds') AS photo
     WHERE reports.id IN (SELECT reportId FROM reportPhotos WHERE photoId IN listed)
       AND reports.deletedAt IS NULL AND photo.value IN listed
     ORDER BY reports.document ->> 'startedAt', finding.key DESC`,
    [JSON.stringify(photoIds)],
  );
  return new Map(rows.map(({ photoId, ...finding }) => [photoId, finding]));
}
