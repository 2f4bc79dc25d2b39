/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Notification"][]>} */
export async function fetchNotifications(apiClient, signal) {
  return (await apiClient.get("/notifications", { signal })).data.notifications;
}

export async function postReadNotifications(apiClient, ids, signal) {
  await apiClient.post("/notifications/read", { ids }, { signal });
}
