import { formatCount } from "../measurements/formatQuantity";

/** Name the account to those who may share its files, since they may not be its owner. */
export function describeDeletion({ userName, canShare }) {
  return `${userName && canShare ? `${userName}'s` : "An"} account was deleted.`;
}

export function describeUnsentFiles({ paths }) {
  const verb = paths.length === 1 ? "is" : "are";
  return `${formatCount(paths.length, "file")} that never uploaded ${verb} still on this phone.`;
}

export function describeNextStep({ canShare }, isLocked) {
  if (!canShare) return "To save a copy, someone on that company's staff must sign in here.";
  return isLocked
    ? "Unlock to share or erase."
    : "Share or save what you want to keep, then erase the rest.";
}
