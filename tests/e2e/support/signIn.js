import { getButton } from "./camera";

/** Signs in on the sign-in screen, with the code that the server mails. */
export async function signInWithCode(page, server, { email }) {
  await page.getByLabel("Work e-mail").fill(email);
  await getButton(page, "E-mail me a code").click();
  await page.getByLabel("6-digit code").fill(await server.waitForCode(email));
}

export async function signInWithPassword(page, { email, password }) {
  await page.getByLabel("Work e-mail").fill(email);
  await getButton(page, "Use my password").click();
  await page.getByLabel("Password", { exact: true }).fill(password);
  await getButton(page, "Sign in").click();
}
