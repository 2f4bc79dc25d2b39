const MESSAGES_BY_CODE = {
  offline: "Can't reach Parapet. Check your connection and try again.",
  timeout: "This is taking too long. Check your connection and try again.",
  unavailable: "Parapet isn't responding right now. Try again in a minute.",
  unknown_email: "Ask your organisation admin for access",
  code_not_sent: "We couldn't e-mail you a code. Try again in a minute.",
  invalid_code: "That code is wrong or has expired. Check it, or send a new one.",
  invalid_password: "That password isn't right. Try again, or sign in with a code.",
  email_unverified: "Verify your e-mail address to continue.",
  rate_limited: "Too many tries. Wait 15 minutes, then try again.",
  token_invalid: "You were signed out. Sign in again to continue.",
  token_expired: "Your sign-in ended after 30 days. Sign in again to continue.",
  user_disabled: "Your account was turned off. Ask your organisation admin for access.",
  account_deleted: "Your account is deleted, and its data is erased from this phone.",
  unlock_failed: "Too many failed tries to unlock. Sign in to continue. Your work is kept.",
  unlock_unavailable: "Face or fingerprint unlock isn't available. Sign in to continue.",
  org_suspended: "Your organisation's account is suspended. Ask your organisation admin.",
  not_found: "This is no longer available to you.",
  forbidden: "You don't have permission to do this. Ask your organisation admin.",
  validation_failed: "Some details weren't accepted. Check them and try again.",
  payload_too_large: "This is too large to send.",
  unsupported_media: "This file is damaged, or isn't a kind that Parapet can use.",
  rev_conflict: "Someone changed this while you were editing it.",
  report_locked: "This report was submitted. Ask an admin to reopen it.",
  duplicate_daily_report: "You already have a daily report for this date.",
  duplicate_roof: "This project's roof was also drawn on another phone.",
  insufficient_credits: "Not enough credits",
  already_analyzed: "Some of these photos were already sent to AI. You weren't charged again.",
  update_required: "Update Parapet from your phone's app store to continue.",
  server_update_required: "Your organisation's server needs an update. Ask your admin.",
  storage_failed: "Parapet couldn't use this phone's storage. Free some space and try again.",
};

/** Get the user's words for an error, from its code. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error?.code] ?? "Something went wrong. Try again.";
}
