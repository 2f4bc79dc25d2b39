export async function deleteOwnAccount(apiClient, email) {
  await apiClient.delete("/me", { data: { email } });
}

/** `proof` is `{currentPassword}` or `{code}`, or empty for a first password just after sign-in. */
export async function updatePassword(apiClient, password, proof) {
  await apiClient.put("/me/password", { password, ...proof });
}
