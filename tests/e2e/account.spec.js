import { getButton, openPhotosTab, takePhotos } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";
import { enterMailedCode } from "./support/webPages";

const isSignOut = (message) => message.url().endsWith("/auth/signout");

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

test("the deletion page scrolls to its error", async ({ server, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto(`${server.url}/delete-account`);

  await page.getByLabel("Work e-mail").fill("nobody@example.com");
  await getButton(page, "E-mail me a code").click();

  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("a signed-out phone offers a deleted account's unsent photo, then erases it", async ({
  server,
  org,
  phone,
  page,
}) => {
  const api = await server.createApiClient(org.users.inspector);
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  await phone.setOffline(true);
  await getButton(page, "Take photos").first().click();
  await takePhotos(page, 1);
  await getButton(page, "Done").click();
  await page.getByLabel("Projects, back").click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await getButton(page, "Yes, sign out").click();
  await expect(page.getByLabel("Work e-mail")).toBeVisible();

  await api.http.delete("/me", { data: { email: org.users.inspector.email } });
  await phone.setOffline(false);
  const file = await phone.waitForSharedFile(() => page.getByText("Share 1 file").click());
  await getButton(page, "Erase from this phone").click();
  await getButton(page, "Erase").click();

  expect(file.bytes.subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
  await expect(page.getByText("Your account is deleted")).toBeVisible();
  await expect(page.getByLabel("Work e-mail")).toHaveValue("");
});

test("a sign-out whose request fails is repeated", async ({ org, phone, page }) => {
  await phone.signIn(org.users.inspector);
  await page.route("**/auth/signout", (route) => route.abort());
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await Promise.all([
    page.waitForEvent("requestfailed", isSignOut),
    getButton(page, "Yes, sign out").click(),
  ]);
  await page.unroute("**/auth/signout");

  const [response] = await Promise.all([page.waitForResponse(isSignOut), phone.launchApp()]);

  expect(response.status()).toBe(204);
});

test("the sign-in's code is the proof for a first password", async ({ server, phone, page }) => {
  const org = await server.createOrg({ users: { foreman: { password_hash: null } } });
  await phone.launchApp();
  await signInWithCode(page, server, org.users.foreman);

  await getButton(page, "Settings").click();
  await getButton(page, "Set a password").click();
  await page.getByLabel("New password").fill("ponding at drain 4");
  await getButton(page, "Save password").click();

  await expect(page.getByText("Password saved")).toBeVisible();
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
