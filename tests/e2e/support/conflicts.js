import { expect } from "@playwright/test";

export const LOCAL_NOTE =
  "Lap is open for six feet east of RTU-3. The insulation is soft underfoot.";
export const SERVER_NOTE = "Open lap at the north drain. Repair is scheduled for Friday.";

/** Type in a finding and stay offline. editOnServer(changes?) edits the same note as an admin. */
export async function editFindingOffline({ phone, server, org }) {
  const { page } = phone;
  const inspector = await server.createApiClient(org.users.inspector);
  const admin = await server.createApiClient(org.users.admin);
  const photo = await inspector.uploadPhoto(org.project);
  const draft = await inspector.createInspection(org.project, {
    state: "draft",
    inspectionPurpose: "storm",
    findings: [{ defectType: "open_seam", photoIds: [photo.id] }],
  });

  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  for (const name of ["Storm inspection", "Open lap"]) {
    await page.getByRole("button", { name }).click();
  }
  await phone.setOffline(true);
  await page.getByRole("textbox", { name: "Note" }).fill(LOCAL_NOTE);
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: "Take photos" })).toBeVisible();
  const editOnServer = (changes) =>
    admin.pushRecord("inspection", {
      ...draft,
      findings: [{ ...draft.findings[0], note: SERVER_NOTE }],
      ...changes,
    });
  return { admin, editOnServer };
}
