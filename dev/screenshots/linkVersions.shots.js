import { randomUUID } from "node:crypto";

import { getButton } from "../../tests/e2e/support/camera";
import { expect, test } from "./support/fixtures";

test("links ahead of the phone's copy", async ({ page, phone, org, server, captureState }) => {
  const author = await server.createApiClient(org.users.inspector);
  const admin = await server.createApiClient(org.users.admin);
  const photoId = randomUUID();
  const report = await author.createInspection(org.project, {
    findings: [{ photoIds: [photoId] }],
  });
  await admin.http.post(`/reports/${report.id}/reopen`, { reason: "Add the claim number." });
  const url = server.getReportUrl(report.id);

  await phone.signIn(org.users.foreman, { url });
  await expect(getButton(page, "View draft")).toBeVisible();
  await captureState("submitted-version");

  await phone.openLink(`${url}?photo=${photoId}`);
  await expect(page.getByText("This photo hasn't arrived yet")).toBeVisible();
  await captureState("photo-not-arrived");

  await phone.setOffline(true);
  await phone.openLink(`${url}?finding=${randomUUID()}`);
  await expect(page.getByText("That finding isn't on your phone yet")).toBeVisible();
  await captureState("finding-not-on-phone");
});
