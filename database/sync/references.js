// SQL for the IDs at the paths of the descriptors in RECORD_TYPES. Each query has one column, id.
import { RECORD_TYPES } from "../../domain/records/recordTypes";
import { REPORT_TYPES } from "../../domain/records/reportTypes";
import { COLUMN_NAMES } from "../tables";

/** Select the IDs at path in the JSON expression document, for the rows of sources. */
function buildPathQuery({ sources = [], document, path, conditions }) {
  const segments = path.split("[].");
  const joins = segments.map((segment, index) => {
    const parent = index === 0 ? document : `level${index - 1}.value`;
    return `json_each(${parent}, '$.${segment}') AS level${index}`;
  });
  const id = `level${segments.length - 1}.value`;
  return `SELECT ${id} AS id FROM ${[...sources, ...joins].join(", ")}
    WHERE ${[...conditions, `${id} IS NOT NULL`].join(" AND ")}`;
}

function joinQueries(types, getPaths, buildQuery) {
  return types
    .flatMap((type) => getPaths(type).map((path) => buildQuery(type, path)))
    .join(" UNION ");
}

function getTypeConditions({ reportType }, expression) {
  return reportType ? [`${expression} = '${reportType}'`] : [];
}

/** Get the JSON expression that holds path for the row "record" of tableName. */
function getDocumentExpression(tableName, path) {
  const columnNames = COLUMN_NAMES[tableName];
  if (columnNames.includes(path)) {
    return `json_object('${path}', record.${path})`;
  }
  return columnNames.includes("document") ? "record.document" : "record.addedFields";
}

/** Select the IDs at getPaths(type) in the records that match condition, which names "record". */
export function buildReferenceQuery(getPaths, condition) {
  return joinQueries(RECORD_TYPES, getPaths, (type, path) =>
    buildPathQuery({
      sources: [`${type.tableName} AS record`],
      document: getDocumentExpression(type.tableName, path),
      path,
      conditions: [condition, ...getTypeConditions(type, "record.reportType")],
    }),
  );
}

/** Select the IDs at getPaths(type) in every conflict copy. */
export function buildConflictCopyReferenceQuery(getPaths) {
  return joinQueries(RECORD_TYPES, getPaths, (type, path) =>
    buildPathQuery({
      sources: ["conflictCopies AS copy"],
      document: "copy.document",
      path: `record.${path}`,
      conditions: [
        `copy.tableName = '${type.tableName}'`,
        ...getTypeConditions(type, "copy.document ->> '$.record.reportType'"),
      ],
    }),
  );
}

/** Selects the photo IDs of the row NEW, in a trigger on reports. */
export const NEW_REPORT_PHOTO_IDS = joinQueries(
  REPORT_TYPES,
  (type) => type.photoPaths,
  (type, path) =>
    buildPathQuery({
      document: "NEW.document",
      path,
      conditions: getTypeConditions(type, "NEW.reportType"),
    }),
);
