/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["ProblemReportInput"]} problemReport */
export async function postProblemReport(apiClient, problemReport, signal) {
  await apiClient.post("/problems", problemReport, { signal });
}
