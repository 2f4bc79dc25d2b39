import { getButton } from "./camera";

/** Opens AI analysis on a draft inspection with the demo photos `fileNames`, in a new organisation. */
export async function openAnalysis({ server, phone, fileNames, ...orgOptions }) {
  const { project, users } = await server.createOrg(orgOptions);
  const apiClient = await server.createApiClient(users.inspector);
  const photoIds = [];
  for (const fileName of fileNames) {
    photoIds.push((await apiClient.uploadPhoto(project, { fileName })).id);
  }
  const inspection = await apiClient.createInspection(project, {
    state: "draft",
    findings: [],
    photoIds,
  });

  await phone.signIn(users.inspector);
  await phone.page.getByText(project.name).click();
  await getButton(phone.page, /Roof inspection/).click();
  await getButton(phone.page, /Check photos with AI/).click();
  return { apiClient, inspection };
}

export async function analyzeAllPhotos(page) {
  await getButton(page, "Select all").click();
  await getButton(page, /^Start for/).click();
}

/** Accepts the open suggestion as its most likely defect type. */
export async function acceptSuggestion(page, severityLabel) {
  await getButton(page, "Accept").click();
  const defectTypes = page.getByRole("radiogroup", { name: "What did you find?" });
  await defectTypes.getByRole("radio").first().click();
  await page.getByRole("radio", { name: severityLabel }).click();
  await getButton(page, "Add finding").click();
}
