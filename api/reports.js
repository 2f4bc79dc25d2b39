/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["ReportView"]>} */
export async function fetchReportView(apiClient, reportId) {
  return (await apiClient.get(`/reports/${reportId}`)).data;
}

export async function requestReopening(apiClient, reportId, reason) {
  return (await apiClient.post(`/reports/${reportId}/reopen`, { reason })).data;
}
