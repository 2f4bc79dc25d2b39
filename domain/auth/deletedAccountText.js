import { formatCount } from "../measurements/formatQuantity";

/** Name the account, because whoever holds a shared phone may not be its owner. */
export function describeDeletion({ userName }) {
  return `${userName ? `${userName}'s` : "An"} account was deleted.`;
}

export function describeUnsentFiles({ paths }) {
  const verb = paths.length === 1 ? "is" : "are";
  return `${formatCount(paths.length, "file")} that never uploaded ${verb} still on this phone.`;
}
