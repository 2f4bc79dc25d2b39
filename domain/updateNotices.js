const NOTICES_BY_ERROR_CODE = {
  update_required: {
    title: "Update Parapet",
    instruction: "Install the latest version from your phone's app store.",
  },
  server_update_required: {
    title: "Your server needs an update",
    instruction: "Ask your organisation admin to update it.",
  },
};

/** Get {title, instruction} if error says that the app or the server needs an update, else null. */
export function getUpdateNotice(error) {
  return NOTICES_BY_ERROR_CODE[error?.code] ?? null;
}
