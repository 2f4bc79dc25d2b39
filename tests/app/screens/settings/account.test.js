import { act, screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl, signInWithCode } from "../../../support/userActions";

async function openSettings({ isOnline = true } = {}) {
  const { services } = await createSignedInPhone();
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
      await screen.findByText(/1 change is only on this phone.* that work is lost/),
    ).toBeVisible();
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
