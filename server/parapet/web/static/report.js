// The target of a shared report link, and the unsent comment.

import { showPhotoById } from "./photo-viewer.js";

const report = document.querySelector(".report");

function showSharedTarget() {
  const { findingId, sharedPhotoId } = report.dataset;
  const finding = document.getElementById(`finding-${findingId}`);
  finding?.classList.add("shared");
  if (location.hash) return;
  finding?.scrollIntoView();
  showPhotoById(sharedPhotoId);
}

/** Keeps the text through a change of units, a failed request or an expired sign-in. */
function keepCommentDraft() {
  const field = report.querySelector("[data-draft-key]");
  const { draftKey } = field.dataset;
  const submittedKey = `${draftKey} submitted`;
  const wasSaved = sessionStorage.getItem(submittedKey) && location.hash.startsWith("#comment-");
  sessionStorage.removeItem(submittedKey);
  if (wasSaved) sessionStorage.removeItem(draftKey);
  field.value ||= sessionStorage.getItem(draftKey) ?? "";
  field.addEventListener("input", () => sessionStorage.setItem(draftKey, field.value));
  keepAudience(field, `${draftKey} audience`);
  field.form.addEventListener("submit", () => sessionStorage.setItem(submittedKey, "true"));
}

/** Restores who may read a kept draft, so that a reload cannot make an internal one public. */
function keepAudience(field, storageKey) {
  const { audience } = field.form.elements;
  if (!audience) return;
  if (field.value) audience.value = sessionStorage.getItem(storageKey) ?? audience.value;
  field.form.addEventListener("input", () => sessionStorage.setItem(storageKey, audience.value));
}

showSharedTarget();
keepCommentDraft();
