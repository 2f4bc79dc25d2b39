/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["ReportView"]>} */
export async function fetchReportView(apiClient, reportId) {
  return (await apiClient.get(`/reports/${reportId}`)).data;
}

export async function requestReopening(apiClient, reportId, reason) {
  return (await apiClient.post(`/reports/${reportId}/reopen`, { reason })).data;
}

/** @returns {Promise<Schemas["Recipient"]>} */
export async function postReportRecipient(apiClient, reportId, { id, email, name, message }) {
  return (await apiClient.post(`/reports/${reportId}/send`, { id, email, name, message })).data;
}

/** @returns {Promise<Schemas["ViewerOpening"][]>} */
export async function fetchReportViewers(apiClient, reportId) {
  return (await apiClient.get(`/reports/${reportId}/viewers`)).data.viewers;
}

export function postReportOpening(apiClient, { reportId, ...opening }, signal) {
  return apiClient.post(`/reports/${reportId}/openings`, opening, { signal });
}
