import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { enterMailedCode } from "./support/webPages";

test("acceptance check 12: a deleted account is signed out and has no access", async ({
  org,
  phone,
  page,
}) => {
  const { email } = org.users.inspector;
  await phone.signIn(org.users.inspector);

  await getButton(page, "Settings").click();
  await getButton(page, "Delete account").click();
  await page.getByLabel("Type your e-mail to confirm").fill(email);
  await getButton(page, "Delete my account").click();

  await page.getByLabel("Work e-mail").fill(email);
  await getButton(page, "E-mail me a code").click();
  await expect(page.getByText("Ask your organisation admin for access")).toBeVisible();
});

test("deleting the account in a browser signs the phone out", async ({
  server,
  org,
  secondPhone,
  page,
}) => {
  await secondPhone.signIn(org.users.foreman);
  await expect(secondPhone.page.getByText(org.project.name)).toBeVisible();

  await page.goto(`${server.url}/delete-account`);
  await enterMailedCode(page, server, org.users.foreman.email);
  await getButton(page, "Delete my account").click();

  await expect(page.getByRole("heading", { name: "Your account is deleted" })).toBeVisible();
  await expect(secondPhone.page.getByLabel("Work e-mail")).toBeVisible();
});

test("a password set in Settings signs in", async ({ server, org, phone, page }) => {
  const { id, email } = org.users.estimator;
  const password = "ponding at drain 4";
  await phone.signIn(org.users.estimator);

  await getButton(page, "Settings").click();
  await getButton(page, "Change password").click();
  await page.getByLabel("Current password").fill(org.users.estimator.password);
  await page.getByLabel("New password").fill(password);
  await getButton(page, "Save password").click();
  await expect(page.getByLabel("New password")).toBeHidden();

  const apiClient = await server.createApiClient({ email, password });
  expect((await apiClient.http.get("/me")).user.id).toBe(id);
});
