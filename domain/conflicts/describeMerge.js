import { formatCount, formatNumber } from "../measurements/formatQuantity";
import { formatField, formatItems, formatLine, getLineTitle } from "./formatFields";

const SIDE_LABELS = { local: "Yours", server: "In the project" };
const MAX_INLINE_LENGTH = 40;

const ICONS_BY_ACTION = {
  added: { icon: "add", tone: "success" },
  removed: { icon: "remove", tone: "neutral" },
  edited: { icon: "pencil", tone: "link" },
};

/** "Weather", or "Roofers, hours" for a field of a line. */
function getFieldTitle({ field, line }, context) {
  return line
    ? `${getLineTitle(line.field, line.value, context)}, ${field.label.toLowerCase()}`
    : field.label;
}

function describeValueChange(change, context) {
  const { field, base, side } = change;
  const [oldText, newText] = [base, change[side]].map((owner) =>
    formatField(field, owner, context),
  );
  const title = getFieldTitle(change, context);
  const description = { ...ICONS_BY_ACTION.edited, source: SIDE_LABELS[side] };
  if (field.maxLength || field.isOutline || newText.length > MAX_INLINE_LENGTH) {
    return { ...description, title: newText ? title : `${title}: cleared`, detail: newText };
  }
  const transition = oldText && oldText !== newText ? `${oldText} to ${newText}` : newText;
  return { ...description, title: `${title}: ${newText ? transition : "cleared"}` };
}

function describeLineChange({ field, local, server, action, side }, context) {
  const label = action === "added" ? field.label : `${field.label} removed`;
  return {
    ...ICONS_BY_ACTION[action],
    title: `${label}: ${formatLine(field, local ?? server, context)}`,
    source: SIDE_LABELS[side],
  };
}

function describeItemsChange({ field, line, action, itemsBySide: { local, server } }, context) {
  const itemsText = formatItems(field, [...local, ...server]);
  const subject = field.noun ? itemsText : `${field.label}: ${itemsText}`;
  const title = action === "added" ? subject : `${subject} removed`;
  return {
    ...ICONS_BY_ACTION[action],
    ...(action === "added" && field.icon && { icon: field.icon }),
    title: line ? `${getLineTitle(line.field, line.value, context)}, ${title}` : title,
    source:
      local.length > 0 && server.length > 0
        ? `${formatNumber(local.length)} yours, ${formatNumber(server.length)} in the project`
        : SIDE_LABELS[local.length > 0 ? "local" : "server"],
  };
}

const DESCRIBERS_BY_TYPE = {
  value: describeValueChange,
  line: describeLineChange,
  items: describeItemsChange,
};

function formatOption(conflict, side, context) {
  const { type, field } = conflict;
  if (type === "value") return formatField(field, conflict[side], context) || "Nothing entered";
  return conflict[side] ? formatLine(field, conflict[side], context) : "Deleted";
}

function describeConflict(conflict, { context, timesBySide }) {
  const { id, type, field, local, server, choice } = conflict;
  const describeOption = (value) =>
    value === "both"
      ? { value, title: "Keep both", subtitle: "One after the other" }
      : {
          value,
          title: formatOption(conflict, value, context),
          subtitle: [SIDE_LABELS[value], timesBySide[value]].filter(Boolean).join(" · "),
          ...(field.isOutline && { outline: conflict[value][field.key] }),
        };
  return {
    id,
    choice,
    title:
      type === "value"
        ? getFieldTitle(conflict, context)
        : `${field.label}: ${getLineTitle(field, server ?? local, context)}`,
    options: conflict.options.map(describeOption),
  };
}

/**
 * Put the result of mergeRecords into the user's words. timesBySide has the formatted time of the
 * "local" and the "server" version, where known; see formatField for the other options.
 * Returns `questions`, each {id, title, choice,
 * options}, and `keptChanges`, each {icon, tone, title, detail, source}.
 */
export function describeMerge({ conflicts, changes }, { timesBySide, ...context }) {
  return {
    questions: conflicts.map((conflict) => describeConflict(conflict, { context, timesBySide })),
    keptChanges: changes.map((change) => DESCRIBERS_BY_TYPE[change.type](change, context)),
  };
}

export function formatUnansweredCount(count) {
  return `${formatCount(count, "choice")} left to make`;
}
