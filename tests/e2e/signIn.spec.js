import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { signInWithPassword } from "./support/signIn";

test("acceptance check 1: an unknown e-mail is told to ask the admin and gets no account", async ({
  page,
  phone,
  server,
}) => {
  const email = "stranger@example.org";
  await phone.launchApp();

  await page.getByLabel("Work e-mail").fill(email);
  await getButton(page, "E-mail me a code").click();

  await expect(page.getByText("Ask your organisation admin for access")).toBeVisible();
  await expect(server.http.post("/auth/code", { email })).rejects.toMatchObject({ status: 404 });
  expect(await server.getMail(email)).toEqual([]);
});

test("a password sign-in verifies the e-mail address with a mailed code", async ({
  page,
  phone,
  server,
}) => {
  const org = await server.createOrg({ users: { inspector: { email_verified: false } } });
  const { inspector } = org.users;
  await phone.launchApp();

  await signInWithPassword(page, inspector);
  await expect(page.getByText("Verify your e-mail")).toBeVisible();
  await page.getByLabel("6-digit code").fill(await server.waitForCode(inspector.email));

  await expect(page.getByText(org.project.name)).toBeVisible();
});
