/** The biometrics service of a phone with nothing enrolled, until `setKind` is called. */
export function createFakeBiometricsService() {
  let kind = null;
  let result = "success";
  let promptCount = 0;
  let resolvePrompt = null;

  return {
    getKind: async () => kind,
    async authenticate() {
      promptCount += 1;
      if (result !== "pending") return result;
      return new Promise((resolve) => {
        resolvePrompt = resolve;
      });
    },

    setKind(value) {
      kind = value;
    },
    /** Sets the result of every prompt. "pending" keeps a prompt open until the next call. */
    setResult(value) {
      result = value;
      if (value !== "pending") resolvePrompt?.(value);
    },
    getPromptCount: () => promptCount,
  };
}
