// A report's last submission without the roof and without the copies of defects that it does not
// name. Those grow with every defect that stays open, and the derivation never reads them.
const INSERT_SUBMISSION = `
  INSERT INTO submissions
  SELECT NEW.id, NEW.projectId, json_set(record, '$.reportType', NEW.reportType, '$.roof', NULL,
    '$.defects', json((
      SELECT json_group_array(json(value)) FROM json_each(record, '$.defects')
      WHERE value ->> 'id' IN (
        SELECT value ->> 'defectId' FROM json_each(record, '$.findings')
        UNION SELECT value ->> 'defectId' FROM json_each(record, '$.items')
        UNION SELECT value FROM json_each(record, '$.resolvedDefectIds')))))
  FROM (SELECT iif(NEW.state = 'draft', NEW.document ->> 'lastSnapshot', NEW.document) AS record)
  WHERE record IS NOT NULL;`;

const HAS_DEFECT_EVENTS = "NEW.reportType IN ('inspection', 'repair_report')";

export default `
-- Derived from reports by triggers, so its queries subscribe to reports.
CREATE TABLE submissions (
  reportId TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL,
  document TEXT NOT NULL
);
CREATE INDEX submissionsByProject ON submissions (projectId);
CREATE TRIGGER insertSubmission AFTER INSERT ON reports WHEN ${HAS_DEFECT_EVENTS} BEGIN
  ${INSERT_SUBMISSION}
END;
-- Typing in a draft changes no submission.
CREATE TRIGGER updateSubmission AFTER UPDATE OF document ON reports
WHEN ${HAS_DEFECT_EVENTS} AND (NEW.state != 'draft' OR OLD.state != 'draft'
  OR NEW.document ->> '$.lastSnapshot.rev' IS NOT OLD.document ->> '$.lastSnapshot.rev')
BEGIN
  DELETE FROM submissions WHERE reportId = NEW.id;
  ${INSERT_SUBMISSION}
END;
CREATE TRIGGER deleteSubmission AFTER DELETE ON reports BEGIN
  DELETE FROM submissions WHERE reportId = OLD.id;
END;

-- The server marks its inspections of release 1.0 in the same way, but the app may start offline.
-- A report from a later server has the key already, and one with rev 0 is not on the server.
-- This also fills submissions.
UPDATE reports SET document =
  json_insert(document, '$.supersedesEarlierFindings', json(iif(rev > 0, 'true', 'false')))
WHERE reportType = 'inspection';

-- These keep the project list from reading each project's whole history.
CREATE INDEX submittedInspectionsByStart ON reports (projectId, reportType, document ->> 'startedAt')
WHERE reportType = 'inspection' AND state != 'draft';
CREATE INDEX draftsByProject ON reports (projectId) WHERE state = 'draft';
`;
