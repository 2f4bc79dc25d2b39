// The server marks its inspections of release 1.0 in the same way, but the app may start offline.
// A report from a later server has the key already, and one with rev 0 is not on the server.
export default `
UPDATE reports SET document = json_insert(document, '$.supersedesEarlierFindings', json('true'))
WHERE reportType = 'inspection' AND rev > 0;

-- These keep the project list from reading each project's whole history.
CREATE INDEX submittedInspectionsByStart ON reports (projectId, reportType, document ->> 'startedAt')
WHERE reportType = 'inspection' AND state != 'draft';
CREATE INDEX draftsByProject ON reports (projectId) WHERE state = 'draft';
`;
