import { MAX_UPLOAD_ATTEMPT_COUNT } from "../../constants/media";
import { formatInTimeZone, formatTime, getLocalDay, getToday } from "../../utils/formatDate";
import {
  formatByteCount,
  formatCount,
  formatNumber,
  joinDetails,
} from "../measurements/formatQuantity";

const FAILURE_REASONS = {
  connection_failed: "The connection dropped",
  timeout: "The connection was too slow",
  no_reply: "The server didn't answer",
  network_blocked: "This network is blocking Parapet",
  proxy_size_limit: "This network refused the file's size",
  wrong_offset: "The upload has to start again",
  checksum_mismatch: "The file was damaged on the way",
  unavailable: "The server is unavailable",
  not_found: "You no longer have access to this project",
  forbidden: "Your role can't add to this project",
  payload_too_large: "The file is too large",
  unsupported_media: "The server couldn't read this file",
  file_missing: "The file is no longer on this phone",
};

const MEDIA_TYPE_LABELS = {
  photo: "Photo",
  voice_note: "Voice note",
  screenshot: "Screenshot",
};

function getFailureReason(errorCode) {
  return FAILURE_REASONS[errorCode] ?? "The server didn't accept this file";
}

function formatRetryDelay(delayMs) {
  const seconds = Math.ceil(delayMs / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
}

/** Never "100%": a file is uploaded only once the server has confirmed it. */
function formatUploadProgress(fraction) {
  return fraction < 1 ? `${Math.round(fraction * 100)}%` : "Finishing";
}

/** Describe a report's photos that the server lacks: {failedMessage, pendingMessage}, each or null. */
export function describePendingPhotos(photoIds, photosById) {
  const states = photoIds.map((photoId) => photosById.get(photoId)?.uploadState);
  const failedCount = states.filter((state) => state === "failed").length;
  const pendingCount = photoIds.filter(
    (photoId, index) => states[index] !== "failed" && !photosById.get(photoId)?.remoteKey,
  ).length;
  const formatMessage = (count, text) =>
    count > 0 ? `${formatNumber(count)} of ${formatCount(photoIds.length, "photo")} ${text}` : null;
  return {
    failedMessage: formatMessage(failedCount, "didn't upload"),
    pendingMessage: formatMessage(pendingCount, "still uploading"),
  };
}

/** "Photo · 9:41 AM" for a file queued today, else "Photo · Jan 8". */
export function getUploadTitle({ mediaType, createdAt, timeZone }) {
  if (!timeZone) return MEDIA_TYPE_LABELS[mediaType];
  const isToday = getLocalDay(createdAt, timeZone) === getToday(timeZone);
  const time = isToday
    ? formatTime(createdAt, timeZone)
    : formatInTimeZone(createdAt, timeZone, "MMM D");
  return joinDetails(MEDIA_TYPE_LABELS[mediaType], time);
}

/** Describe one pending upload for the user: {label, icon, tone, detail}. */
export function describeUpload(upload, { isOnline, nowMs, fraction }) {
  const { state, errorCode, attemptCount, nextAttemptAt, isProjectRemoved } = upload;
  if (state === "failed") {
    const reason = getFailureReason(isProjectRemoved ? "not_found" : errorCode);
    const isExhausted = attemptCount >= MAX_UPLOAD_ATTEMPT_COUNT;
    const detail = isExhausted ? `${reason}. Tried ${attemptCount} times.` : `${reason}.`;
    return { label: "Failed", icon: "alert-circle", tone: "error", detail };
  }
  if (isOnline && state === "uploading") {
    const detail = fraction === 1 ? "Waiting for the server to confirm it." : undefined;
    return { label: formatUploadProgress(fraction ?? 0), icon: "arrow-up", tone: "link", detail };
  }
  if (isOnline && errorCode && nextAttemptAt > nowMs) {
    const delay = formatRetryDelay(nextAttemptAt - nowMs);
    const detail = `${getFailureReason(errorCode)}. Next try in ${delay}.`;
    return { label: "Waiting", icon: "refresh", tone: "warning", detail };
  }
  return { label: "Queued", icon: "time-outline", tone: "neutral" };
}

/** Describe the unsynced work of a phone with no pending upload, from countUnsyncedWork. */
function summarizeOtherWork({ totalCount, conflictCount, rejectedCount }) {
  if (totalCount === 0) {
    return {
      title: "Uploads",
      detail: "Everything is uploaded",
      icon: "cloud-done",
      tone: "success",
    };
  }
  const problemCount = conflictCount + rejectedCount;
  return {
    title:
      problemCount > 0
        ? `${formatCount(problemCount, "change needs", "changes need")} your attention`
        : `${formatCount(totalCount, "change")} to send`,
    detail: "Saved on this phone",
    icon: problemCount > 0 ? "alert-circle" : "time",
    tone: "warning",
  };
}

/** Describe the whole queue: {title, detail, icon, tone, fraction, canRetry}. */
export function summarizeUploads(uploads, { progress, workCounts, isOnline, isServerUnavailable }) {
  if (uploads.length === 0) return summarizeOtherWork(workCounts);

  const { fractionsById, completedCount } = progress;
  const remaining = uploads.filter((upload) => upload.state !== "failed");
  const failedCount = uploads.length - remaining.length;
  if (remaining.length === 0) {
    const title = `${formatCount(failedCount, "upload")} failed`;
    return {
      title,
      detail: "Saved on this phone",
      icon: "alert-circle",
      tone: "error",
      canRetry: true,
    };
  }

  const getFraction = (upload) =>
    fractionsById[upload.id] ?? upload.storedByteCount / upload.byteCount;
  const sumRemaining = (getValue) => remaining.reduce((sum, upload) => sum + getValue(upload), 0);
  const byteCount = sumRemaining((upload) => upload.byteCount * (1 - getFraction(upload)));
  const summary = {
    title: `${formatNumber(remaining.length)} to upload`,
    detail: joinDetails(
      `${formatByteCount(byteCount)} left`,
      failedCount > 0 && `${failedCount} failed`,
    ),
    canRetry:
      failedCount > 0 ||
      isServerUnavailable ||
      (isOnline && remaining.some((upload) => upload.errorCode)),
  };
  if (!isOnline) return { ...summary, icon: "cloud-offline", tone: "warning" };
  if (
    isServerUnavailable ||
    remaining.every((upload) => upload.state === "queued" && upload.errorCode)
  ) {
    return { ...summary, icon: "time", tone: "warning" };
  }

  const totalCount = completedCount + remaining.length;
  return {
    ...summary,
    title: `Uploading ${formatNumber(completedCount + 1)} of ${formatNumber(totalCount)}`,
    icon: "cloud-upload",
    tone: "link",
    fraction: (completedCount + sumRemaining(getFraction)) / totalCount,
  };
}
