import { editFindingOffline, LOCAL_NOTE, SERVER_NOTE } from "./support/conflicts";
import { expect, test } from "./support/fixtures";

test("keeps an offline edit that conflicts as a new draft", async ({
  page,
  phone,
  server,
  org,
}) => {
  const { admin, editOnServer } = await editFindingOffline({ phone, server, org });
  await editOnServer();
  await phone.setOffline(false);

  await page.getByRole("button", { name: "View", exact: true }).click();
  await page.getByRole("button", { name: "Keep as new draft" }).click();

  const getNotes = async () =>
    (await admin.pullProject(org.project.id)).inspections.map(({ findings }) => findings[0].note);
  await expect.poll(getNotes).toEqual([SERVER_NOTE, LOCAL_NOTE]);
});
