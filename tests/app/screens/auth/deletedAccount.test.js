import { act, screen, waitFor } from "@testing-library/react-native";

import { getDatabaseName } from "../../../../sync/session/openSession";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { queuePhoto } from "../../../support/createSyncedClient";
import { createSyncClient } from "../../../support/createSyncClient";
import { buildUser, COLLEAGUE_ID, USER_ID } from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { enterCode, enterText, pressControl, requestCode } from "../../../support/userActions";

const user = buildUser();
const colleague = buildUser({ id: COLLEAGUE_ID, email: "sam@example.com", name: "Sam Lee" });
const NOTICE = /account was deleted\. 1 file/;

async function createPhone({ hasUnsentPhoto = true, preferences } = {}) {
  const { services, server } = await createSignedInPhone({ preferences });
  if (hasUnsentPhoto) {
    const { database } = await createSyncClient(services, server.createAccount());
    const photo = await queuePhoto(database);
    await services.files.writeBytes(`${photo.id}.jpg`, new Uint8Array(1));
    await database.close();
  }
  return { services, server };
}

function deleteAccount(server) {
  server.setState({ unauthorizedCode: "account_deleted", deletedUserIds: [USER_ID] });
}

async function launchDeletedAccount(options) {
  const { services, server } = await createPhone(options);
  deleteAccount(server);
  services.biometrics.setKind(options?.preferences?.isBiometricEnabled ? "face" : null);
  services.biometrics.setResult("cancelled");
  renderApp({ services });
  return { services, server };
}

async function signInAs(server, signedInUser) {
  server.setState({ user: signedInUser });
  await requestCode(signedInUser.email);
  await enterCode();
  await screen.findByText("Harbor Warehouse");
}

function listStoredNames({ database, keyValueStore, secureStorage }) {
  return [...database.listNames(), ...keyValueStore.listKeys(), ...secureStorage.listKeys()];
}

describe("on a signed-in phone, a deleted account", () => {
  test("is erased at once if every file was uploaded", async () => {
    const { services } = await launchDeletedAccount({ hasUnsentPhoto: false });

    expect(await screen.findByText(/Your account is deleted/)).toBeVisible();
    expect(listStoredNames(services)).toEqual([]);
  });

  test("offers its unsent files, also after an offline restart", async () => {
    const { services } = await launchDeletedAccount();
    await screen.findByText("Account deleted");
    await act(async () => services.network.setIsOnline(false));
    const shareFiles = jest.spyOn(services.sharing, "shareFiles");

    restartApp({ services });
    await pressControl(/Share 1 file/);

    expect(shareFiles.mock.calls[0][0].paths).toHaveLength(1);
  });

  test("no longer fills in its address after a restart", async () => {
    const { services } = await launchDeletedAccount();
    await screen.findByText("Account deleted");
    await act(async () => services.network.setIsOnline(false));

    restartApp({ services });
    await pressControl("Not now");

    expect(screen.getByLabelText("Work e-mail")).toHaveDisplayValue("");
  });

  test("offers its unsent files on the phone that deleted it", async () => {
    const { services } = await createPhone();
    await renderRoute(services, "Settings");

    await pressControl("Delete account");
    await enterText("Type your e-mail to confirm", user.email);
    await pressControl("Delete my account");

    expect(await screen.findByRole("button", { name: /Share 1 file/ })).toBeVisible();
  });

  test("is erased when the user confirms", async () => {
    const { services } = await launchDeletedAccount();

    await pressControl("Erase from this phone");
    await pressControl("Erase");

    expect(await screen.findByText(/Your account is deleted/)).toBeVisible();
    expect(listStoredNames(services)).toEqual([]);
  });

  test("keeps its files after a storage error and another user's sign-in", async () => {
    const { services, server } = await createPhone();
    deleteAccount(server);
    services.database.setStatementInterceptor((sql) => {
      if (sql.includes("SELECT path, createdAt")) throw new Error("disk I/O error");
    });
    renderApp({ services });
    await screen.findByText(/couldn't use this phone's storage/);
    services.database.setStatementInterceptor(null);

    await signInAs(server, colleague);

    expect(await screen.findByText(NOTICE)).toBeVisible();
  });
});

describe("with biometric unlock, a deleted account", () => {
  const preferences = { isBiometricEnabled: true };

  test("keeps its files locked when another user signs in", async () => {
    const { services, server } = await launchDeletedAccount({ preferences });
    await pressControl("Not now");
    await signInAs(server, colleague);
    services.biometrics.setResult("failed");

    await pressControl("Review");
    await pressControl("Unlock with Face ID");

    expect(await screen.findByText("Not recognised. Try again.")).toBeVisible();
    expect(screen.queryByText(/Share 1 file|Erase from this phone/)).toBeNull();
    expect(services.database.listNames()).toContain(getDatabaseName(USER_ID));
  });

  test("offers its files after an unlock", async () => {
    const { services } = await launchDeletedAccount({ preferences });
    await screen.findByText("Account deleted");
    services.biometrics.setResult("success");

    await pressControl("Unlock with Face ID");

    expect(await screen.findByRole("button", { name: /Share 1 file/ })).toBeVisible();
  });
});

describe("once another user has signed in, a deleted account's files", () => {
  async function openOfferAs(nextUser) {
    const { server } = await launchDeletedAccount();
    await pressControl("Not now");
    await signInAs(server, nextUser);
    await pressControl("Review");
    await screen.findByText("Erase from this phone");
  }

  test("can be shared by the staff of its organisation", async () => {
    await openOfferAs(colleague);

    expect(screen.getByRole("button", { name: /Share 1 file/ })).toBeVisible();
  });

  test.each([
    ["another organisation's staff", { orgId: "00000000-0000-4000-8000-0000000000ff" }],
    ["a viewer", { role: "viewer" }],
  ])("cannot be shared by %s, who does not see its name", async (_, fields) => {
    await openOfferAs({ ...colleague, ...fields });

    expect(screen.queryByText(/Share 1 file|Dana Ortiz/)).toBeNull();
    expect(screen.getByText(/company's staff must sign in/)).toBeVisible();
  });
});

describe("on a signed-out phone", () => {
  async function launchSignedOutPhone(options) {
    const { services, server } = await createPhone(options);
    server.setState({ unauthorizedCode: "user_disabled" });
    renderApp({ services });
    await screen.findByText(/Your account was turned off/);
    return { services, server };
  }

  test("a deleted account offers its files on the next return to the app", async () => {
    const { services, server } = await launchSignedOutPhone();
    deleteAccount(server);

    await act(async () => services.appState.setIsActive(true));

    expect(await screen.findByRole("button", { name: /Share 1 file/ })).toBeVisible();
  });

  test("a deleted account without unsent files is erased, with its address", async () => {
    const { services, server } = await launchSignedOutPhone({ hasUnsentPhoto: false });
    deleteAccount(server);

    await act(async () => services.appState.setIsActive(true));

    expect(await screen.findByText(/Your account is deleted/)).toBeVisible();
    expect(screen.getByLabelText("Work e-mail")).toHaveDisplayValue("");
    expect(listStoredNames(services)).toEqual([]);
  });

  test("an account that the server does not report as deleted keeps its data", async () => {
    const { services } = await launchSignedOutPhone();

    await act(async () => services.appState.setIsActive(true));

    const [request] = services.http.getRequests("POST /auth/deleted-users");
    expect(request.body).toEqual({ userIds: [USER_ID] });
    expect(request.headers.Authorization).toBeUndefined();
    expect(services.database.listNames()).toEqual([getDatabaseName(USER_ID)]);
  });

  test("a deleted account that release 1.0 signed out offers its files", async () => {
    const { services, server } = await createPhone();
    const { keyValueStore, secureStorage } = services;
    await Promise.all(keyValueStore.listKeys().map(keyValueStore.removeItem));
    await Promise.all(secureStorage.listKeys().map(secureStorage.removeItem));
    await keyValueStore.setItem("lastEmail", user.email);
    await keyValueStore.setItem(`lastRoutes:${USER_ID}`, '[{"name":"Projects"}]');
    deleteAccount(server);

    renderApp({ services });

    expect(await screen.findByRole("button", { name: /Share 1 file/ })).toBeVisible();
  });

  test("erasing a deleted account leaves the next user signed in", async () => {
    const { services, server } = await launchSignedOutPhone();
    await signInAs(server, colleague);
    server.setState({ deletedUserIds: [USER_ID] });
    await act(async () => services.appState.setIsActive(true));

    await pressControl("Review");
    await pressControl("Erase from this phone");
    await pressControl("Erase");

    await waitFor(() => expect(screen.getByText("Harbor Warehouse")).toBeVisible());
    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(services.database.listNames()).toEqual([getDatabaseName(COLLEAGUE_ID)]);
  });
});

test("an account that a server restore brought back signs in with its work", async () => {
  const { services, server } = await launchDeletedAccount();
  await pressControl("Not now");
  server.setState({ deletedUserIds: [] });
  const removeDatabase = jest.spyOn(services.database, "remove");

  await signInAs(server, user);

  expect(screen.queryByText(NOTICE)).toBeNull();
  expect(removeDatabase).not.toHaveBeenCalled();
});
