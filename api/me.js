export async function deleteOwnAccount(apiClient, email) {
  await apiClient.delete("/me", { data: { email } });
}

export async function updatePassword(apiClient, password) {
  await apiClient.put("/me/password", { password });
}
