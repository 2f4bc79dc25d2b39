/** A permission whose `status` is "granted", "denied" or "undetermined". */
export function createFakePermission(initialStatus = "granted") {
  let permission;
  let promptResult = "granted";
  let promptCount = 0;

  function setPermission(status, { canAskAgain = status !== "denied" } = {}) {
    permission = { status, canAskAgain };
  }
  setPermission(initialStatus);

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission.status !== "granted" && permission.canAskAgain) {
        promptCount += 1;
        setPermission(promptResult);
      }
      return permission;
    },

    setPermission,
    /** Sets the status that the user chooses in the next system prompt. */
    setPromptResult(status) {
      promptResult = status;
    },
    getPromptCount: () => promptCount,
  };
}
