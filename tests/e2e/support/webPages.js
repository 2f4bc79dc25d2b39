import { getButton } from "./camera";

export const getLink = (page, name) => page.getByRole("link", { name, exact: true });

/** From a sign-in form of the app or of a server page, requests a code and types it. */
export async function enterMailedCode(page, server, email) {
  await page.getByLabel("Work e-mail").fill(email);
  await getButton(page, "E-mail me a code").click();
  const codeField = page.getByLabel("6-digit code");
  await codeField.waitFor();
  await codeField.fill(await server.waitForCode(email));
}

/** Signs in from the sign-in form of a server page. */
export async function signInWithPassword(page, { email, password }) {
  await page.getByLabel("Work e-mail").fill(email);
  await getButton(page, "Use my password").click();
  await page.getByLabel("Password").fill(password);
  await getButton(page, "Sign in").click();
  await page.waitForURL(({ pathname }) => !pathname.startsWith("/sign-in"));
}
