import { LABELS, LIMITS } from "../../constants/catalog";
import { removeInvalidCharacters } from "../../utils/removeInvalidCharacters";
import { describeFindingSection } from "../inspections/findingLocation";
import { getFindingTitle } from "../inspections/findings";
import { formatNumber, formatQuantity, joinDetails } from "../measurements/formatQuantity";
import { getUnitKind, parseMeasurement } from "../measurements/measurement";
import { TAKEOFF_ITEM_DEFAULTS } from "../records/reportTypes";
import { getLineKey } from "../reports/reportLines";

export function createTakeoffItem(unit, fields) {
  return { ...TAKEOFF_ITEM_DEFAULTS, kind: getUnitKind(unit), unit, ...fields };
}

/** The text of a line's quantity field. */
export function getItemExpression(item) {
  return item.expression || String(item.qty ?? "");
}

/** Adds the resulting `qty` to `changes` of a line's expression or unit. It is null while invalid. */
export function completeItemChanges(item, changes) {
  if (!("expression" in changes) && (changes.unit ?? item.unit) === item.unit) return changes;
  const { expression = getItemExpression(item), unit = item.unit } = changes;
  return { ...changes, qty: parseMeasurement(expression, { kind: item.kind, unit }).qty ?? null };
}

/** A defect that several inspections report is one line. */
const getSourceId = (finding) => finding.defectId ?? finding.id;

function isImportedFrom(item, finding) {
  if (item.findingId) return item.findingId === getSourceId(finding);
  // Version 1.0 stored no findingId, and no expression on an imported line.
  const { label, qty, unit, expression } = item;
  return (
    !expression &&
    label === getFindingTitle(finding) &&
    qty === finding.qty &&
    unit === finding.unit
  );
}

/** A line for each measured finding that `existingItems` lack, labelled with its roof section. */
export function createItemsFromFindings(findings, existingItems = [], roof = null) {
  return findings
    .filter((finding) => finding.qty && finding.unit)
    .filter((finding) => !existingItems.some((item) => isImportedFrom(item, finding)))
    .map((finding) =>
      createTakeoffItem(finding.unit, {
        label: removeInvalidCharacters(
          joinDetails(getFindingTitle(finding), describeFindingSection(finding, roof)).slice(
            0,
            LIMITS.maxLabelLength,
          ),
        ),
        qty: finding.qty,
        findingId: getSourceId(finding),
      }),
    );
}

/** What keeps a line from being final, in the user's words, or null. */
function findItemProblem(item) {
  if (item.qty === null)
    return parseMeasurement(item.expression, item).error ?? "Enter a quantity.";
  return item.label.trim() === "" ? "Give it a label." : null;
}

export function describeItem(item) {
  const title = item.label.trim() || "No label";
  if (item.qty === null) return { title, subtitle: findItemProblem(item) };
  const isCalculated = Number(item.expression.replace(/,/g, "")) !== item.qty;
  const quantity =
    item.kind === "count" ? formatNumber(item.qty) : formatQuantity(item.qty, item.unit);
  return {
    title,
    subtitle: joinDetails(
      isCalculated && item.expression.replace(/\s*[x*]\s*/gi, " × "),
      item.isDeduction && "Deduction",
      item.wastePercent && `${formatNumber(item.wastePercent)}% waste`,
    ),
    value: item.isDeduction ? `−${quantity}` : quantity,
  };
}

/** What the review step points out: `{key, title, subtitle, isBlocking?, line?}`. */
export function getTakeoffIssues(takeoff, totals) {
  const lineIssues = takeoff.items.map(
    (item, index) =>
      findItemProblem(item) && {
        key: `items.${index}`,
        title: `${LABELS.takeoffKind[item.kind]}: ${describeItem(item).title}`,
        subtitle: findItemProblem(item),
        isBlocking: true,
        line: { listName: "items", lineKey: getLineKey(item, index) },
      },
  );
  const totalIssues = Object.entries(totals).map(
    ([kind, { total }]) =>
      total < 0 && {
        key: kind,
        title: `${LABELS.takeoffKind[kind]}: the total is below 0`,
        subtitle: "The deductions are larger than the lines.",
      },
  );
  const emptyIssue = takeoff.items.length === 0 && {
    key: "empty",
    title: "Add at least one line",
    isBlocking: true,
  };
  const nameIssue = takeoff.name.trim() === "" && {
    key: "name",
    title: "This takeoff has no name",
    subtitle: "The name is the title of its link and PDF.",
  };
  return [emptyIssue, ...lineIssues, ...totalIssues, nameIssue].filter(Boolean);
}
