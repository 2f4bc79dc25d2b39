/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Quote"]>} */
export async function requestQuote(apiClient, inspectionId, photoIds) {
  return (await apiClient.post("/analysis/quote", { inspectionId, photoIds })).data;
}

/** @returns {Promise<Schemas["AnalysisJob"]>} */
export async function confirmQuote(apiClient, jobId) {
  return (await apiClient.post(`/analysis/${jobId}/confirm`)).data;
}
