/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Me"]>} */
export async function fetchProfile(apiClient, signal) {
  return (await apiClient.get("/me", { signal })).data;
}

export async function deleteOwnAccount(apiClient, email) {
  await apiClient.delete("/me", { data: { email } });
}

export async function updatePassword(apiClient, password) {
  await apiClient.put("/me/password", { password });
}
