/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["ProblemRequest"]} problemReport */
export async function postProblemReport(apiClient, problemReport, signal) {
  await apiClient.post("/problems", problemReport, { signal });
}
