import { act, screen, waitFor } from "@testing-library/react-native";

import { loadAccount, saveProfile } from "../../../../sync/session/storedAccount";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { queuePhoto } from "../../../support/createSyncedClient";
import { createSyncClient } from "../../../support/createSyncClient";
import { renderApp, restartApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { pressControl, signInWithCode } from "../../../support/userActions";

const DAY_MS = 24 * 60 * 60 * 1000;

describe("the last days of a session", () => {
  async function openSettings(remainingDayCount) {
    const { services, server } = await createSignedInPhone();
    const expiresAt = new Date(Date.now() + remainingDayCount * DAY_MS).toISOString();
    await saveProfile(services, { ...server.createAccount(), expiresAt });
    await renderRoute(services, "Settings");
    await screen.findByText("Sign out");
    return services;
  }

  test("do not begin a week before its end", async () => {
    await openSettings(7);
    expect(screen.queryByText(/Your sign-in ends/)).toBeNull();
  });

  test("prompt a sign-in that renews it and keeps the data", async () => {
    const services = await openSettings(2.5);
    const removeDatabase = jest.spyOn(services.database, "remove");
    await screen.findByText("Your sign-in ends in 2 days.");

    await pressControl("Sign in again");
    await signInWithCode();
    await screen.findByText("Sign out");

    const { expiresAt } = await loadAccount(services);
    expect(Date.parse(expiresAt) - Date.now()).toBeGreaterThan(29 * DAY_MS);
    expect(removeDatabase).not.toHaveBeenCalled();
  });

  test("let the user return without signing in", async () => {
    await openSettings(0.5);

    await pressControl("Sign in again");
    await pressControl("Not now");

    expect(await screen.findByText("Sign out")).toBeVisible();
  });
});

describe("an account that was deleted elsewhere", () => {
  async function launchApp({ hasUnsentPhoto }) {
    const { services, server } = await createSignedInPhone();
    if (hasUnsentPhoto) {
      const { database } = await createSyncClient(services, server.createAccount());
      await queuePhoto(database);
      await database.close();
    }
    server.setState({ unauthorizedCode: "account_deleted" });
    renderApp({ services });
    return services;
  }

  test("is erased at once if every file was uploaded", async () => {
    const { database } = await launchApp({ hasUnsentPhoto: false });

    expect(await screen.findByText(/Your account is deleted/)).toBeVisible();
    await waitFor(() => expect(database.listNames()).toEqual([]));
  });

  test("offers its unsent files, also after an offline restart", async () => {
    const services = await launchApp({ hasUnsentPhoto: true });
    await screen.findByText("Your account was deleted");
    await act(async () => services.network.setIsOnline(false));
    const shareFiles = jest.spyOn(services.sharing, "shareFiles");

    restartApp({ services });
    await pressControl(/Share 1 file/);

    expect(shareFiles.mock.calls[0][0].paths).toHaveLength(1);
  });

  test("is erased when the user confirms", async () => {
    const { database, secureStorage } = await launchApp({ hasUnsentPhoto: true });

    await pressControl("Erase from this phone");
    await pressControl("Erase");

    await screen.findByLabelText("Work e-mail");
    await waitFor(() => expect([...database.listNames(), ...secureStorage.listKeys()]).toEqual([]));
  });
});
