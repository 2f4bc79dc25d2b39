/** @typedef {import("./schema").components["schemas"]} Schemas */

export async function requestSignInCode(apiClient, email) {
  await apiClient.post("/auth/code", { email });
}

/**
 * @param {Schemas["CredentialsInput"]} credentials
 * @returns {Promise<Schemas["Session"]>}
 */
export async function verifyCredentials(apiClient, credentials) {
  return (await apiClient.post("/auth/verify", credentials)).data;
}

/** @returns {Promise<Schemas["Session"]>} */
export async function verifyEmailAddress(apiClient, email, code) {
  return (await apiClient.post("/auth/email-verify", { email, code })).data;
}

/** Revoke the token of apiClient, which also unregisters the phone from push. */
export async function revokeToken(apiClient) {
  await apiClient.post("/auth/signout");
}

/** Get those of userIds whose accounts are deleted. It needs no token. */
export async function fetchDeletedUserIds(apiClient, userIds) {
  return (await apiClient.post("/auth/deleted-users", { userIds })).data.userIds;
}
