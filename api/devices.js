/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["Device"]} device */
export async function registerDevice(apiClient, device) {
  await apiClient.post("/devices", device);
}

export async function unregisterDevice(apiClient) {
  await apiClient.delete("/devices");
}
