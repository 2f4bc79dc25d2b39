import { act, screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { PASSWORD, SIGN_IN_CODE } from "../../../support/createFakeServer";
import { buildOrg, buildUser } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl, signInWithCode } from "../../../support/userActions";

async function openSettings({ isOnline = true, ...serverOptions } = {}) {
  const { services } = await createSignedInPhone(serverOptions);
  services.network.setIsOnline(isOnline);
  await renderRoute(services, "Settings");
  return services;
}

async function openSettingsWithUnsyncedWork() {
  const services = await openSettings({ isOnline: false });
  await pressControl("Report a problem");
  await enterText("What went wrong?", "The camera froze");
  await pressControl("Send report");
  return services;
}

async function submitDeletion(email) {
  await pressControl("Delete account");
  await enterText("Type your e-mail to confirm", email);
  await pressControl("Delete my account");
}

describe("sign-out", () => {
  test("says when everything is uploaded", async () => {
    await openSettings();

    await pressControl("Sign out");

    expect(await screen.findByText(/All your work is uploaded/)).toBeVisible();
  });

  test("says how much is unsynced", async () => {
    await openSettingsWithUnsyncedWork();

    await pressControl("Sign out");

    expect(await screen.findByText("1 change is only on this phone.")).toBeVisible();
  });

  test("keeps unsynced work for the next sign-in", async () => {
    const { http, network } = await openSettingsWithUnsyncedWork();
    await pressControl("Sign out");
    await pressControl("Yes, sign out");
    await screen.findByLabelText("Work e-mail");
    await act(async () => network.setIsOnline(true));

    await signInWithCode();

    await waitFor(() => expect(http.getRequests("POST /problems")).toHaveLength(1));
  });
});

describe("account deletion", () => {
  test("warns about unsynced work first", async () => {
    await openSettingsWithUnsyncedWork();

    await pressControl("Delete account");

    expect(
      await screen.findByText(/1 change is only on this phone.* never reaches your organisation/),
    ).toBeVisible();
  });

  test("warns the only admin", async () => {
    await openSettings({ org: buildOrg({ isOnlyAdmin: true }) });

    await pressControl("Delete account");

    expect(await screen.findByText("You're the only admin.")).toBeVisible();
  });

  test("is confirmed on screen", async () => {
    await openSettings();

    await submitDeletion("dana@example.com");

    expect(await screen.findByText(/Your account is deleted/)).toBeVisible();
  });

  test("is refused for another address", async () => {
    const { http } = await openSettings();

    await submitDeletion("sam@example.com");

    expect(await screen.findByText("That doesn't match dana@example.com.")).toBeVisible();
    expect(http.getRequests("DELETE /me")).toEqual([]);
  });

  test("signs out and removes the user's data from the phone", async () => {
    const { database } = await openSettings();

    await submitDeletion(" Dana@Example.com ");

    expect(await screen.findByLabelText("Work e-mail")).toBeVisible();
    await waitFor(() => expect(database.listNames()).toEqual([]));
  });

  test("shows the failure and stays signed in when offline", async () => {
    await openSettings({ isOnline: false });

    await submitDeletion("dana@example.com");

    expect(await screen.findByText(/Can't reach Parapet/)).toBeVisible();
  });
});

describe("a password change", () => {
  async function enterNewPassword() {
    await openSettings({ user: buildUser({ hasPassword: true }) });
    await pressControl("Change password");
    await enterText("New password", "Ponding at drain 4");
  }

  test("says that other sessions end, and takes the current password", async () => {
    await enterNewPassword();
    expect(screen.getByText(/signs you out on your other phones and browsers/)).toBeVisible();

    await enterText("Current password", PASSWORD);
    await pressControl("Save password");

    expect(await screen.findByText(/Password changed/)).toBeVisible();
  });

  test("shows a wrong current password beside its field", async () => {
    await enterNewPassword();

    await enterText("Current password", "not the password");
    await pressControl("Save password");

    expect(await screen.findByText(/That isn't your current password/)).toBeVisible();
  });

  test("takes a mailed code in place of the current password", async () => {
    await enterNewPassword();

    await pressControl("Forgot it? E-mail me a code");
    await enterText("6-digit code", SIGN_IN_CODE);
    await pressControl("Save password");

    expect(await screen.findByText(/Password changed/)).toBeVisible();
  });
});

test("a first password takes a mailed code when the sign-in is not fresh", async () => {
  const { services, server } = await createSignedInPhone({
    user: buildUser({ hasPassword: false }),
  });
  server.setState({ isSignInFresh: false });
  await renderRoute(services, "Settings");
  await pressControl("Set a password");
  await enterText("New password", "Ponding at drain 4");

  await pressControl("Save password");
  await enterText("6-digit code", SIGN_IN_CODE);
  await pressControl("Save password");

  expect(await screen.findByText("Password saved")).toBeVisible();
  expect(services.http.getRequests("POST /auth/code")).toHaveLength(1);
});
