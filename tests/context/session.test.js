import { act, renderHook, waitFor } from "@testing-library/react-native";

import AppProviders from "../../context/AppProviders";
import { getCommentDraft, setCommentDraft } from "../../database/queries/reports/commentDrafts";
import { getProjects } from "../../database/queries/projects";
import { getReport } from "../../database/queries/reports/reports";
import { useAuth } from "../../hooks/auth/useAuth";
import { usePreferences } from "../../hooks/settings/usePreferences";
import { useSession } from "../../hooks/useSession";
import { getDatabaseName } from "../../sync/session/openSession";
import { runWithStoredSession } from "../../sync/session/runWithStoredSession";
import { loadAccount, readToken, saveProfile } from "../../sync/session/storedAccount";
import { createFakeServer, PASSWORD, SIGN_IN_CODE } from "../support/createFakeServer";
import { createFakeServices } from "../support/createFakeServices";
import { createSignedInPhone } from "../support/createSignedInPhone";
import {
  buildInspection,
  buildUser,
  COLLEAGUE_ID,
  PROJECT_ID,
  USER_ID,
} from "../support/factories";

const { email } = buildUser();
const report = buildInspection();

async function startApp({ services }, expectedStatus) {
  const { result, unmount } = renderHook(
    () => ({ ...useAuth(), preferences: usePreferences(), session: useSession() }),
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  const waitForStatus = (status) => waitFor(() => expect(result.current.status).toBe(status));
  await waitForStatus(expectedStatus);
  return { result, unmount, waitForStatus };
}

describe("start-up", () => {
  test("opens the stored data offline", async () => {
    const phone = await createSignedInPhone();
    phone.services.network.setIsOnline(false);

    const { result } = await startApp(phone, "signed_in");

    expect(await getProjects(result.current.session.database)).toHaveLength(1);
  });

  test("asks for a new sign-in offline once the token has expired", async () => {
    const phone = await createSignedInPhone();
    phone.services.network.setIsOnline(false);
    await saveProfile(phone.services, {
      ...phone.server.createAccount(),
      expiresAt: new Date().toISOString(),
    });

    const { result } = await startApp(phone, "signed_out");

    expect(result.current).toMatchObject({ signOutReason: "token_expired", lastEmail: email });
  });

  test("returns to the session offline once a clock that jumped ahead is corrected", async () => {
    const phone = await createSignedInPhone();
    const { appState, network } = phone.services;
    network.setIsOnline(false);
    const { result, waitForStatus } = await startApp(phone, "signed_in");
    const { expiresAt } = await loadAccount(phone.services);
    const getNow = jest.spyOn(Date, "now").mockReturnValue(Date.parse(expiresAt));
    await act(async () => appState.setIsActive(true));
    await waitForStatus("signed_out");
    getNow.mockRestore();

    await act(async () => appState.setIsActive(true));

    await waitForStatus("signed_in");
    expect(await getProjects(result.current.session.database)).toHaveLength(1);
  });

  test("keeps a session that the server accepts after the clock has jumped ahead", async () => {
    const phone = await createSignedInPhone();
    await saveProfile(phone.services, {
      ...phone.server.createAccount(),
      expiresAt: "2020-01-01T00:00:00Z",
    });
    const { result, unmount } = await startApp(phone, "signed_in");
    await act(() => result.current.session.syncEngine.syncNow());
    unmount();
    phone.services.network.setIsOnline(false);

    const restartedApp = await startApp(phone, "signed_in");

    expect(restartedApp.result.current.user.email).toBe(email);
  });

  test("keeps a new session offline although the clock is a year fast", async () => {
    const services = createFakeServices();
    const server = createFakeServer();
    server.connectPhone(services);
    const expiresAt = "2020-01-01T00:00:00Z";
    services.http.addRoute("POST /auth/verify", () => ({
      body: { ...server.createAccount(), expiresAt },
    }));
    const { result, unmount, waitForStatus } = await startApp({ services }, "signed_out");
    await act(() => result.current.signInWithPassword(email, PASSWORD));
    await waitForStatus("signed_in");
    unmount();
    services.network.setIsOnline(false);

    const restartedApp = await startApp({ services }, "signed_in");

    expect(restartedApp.result.current.user.email).toBe(email);
  });

  test("stays signed in while the keychain cannot be read", async () => {
    const phone = await createSignedInPhone();
    const readItem = jest
      .spyOn(phone.services.secureStorage, "getItem")
      .mockRejectedValue(new Error("keychain is locked"));
    const { result } = await startApp(phone, "signed_in");
    readItem.mockRestore();

    await act(() => result.current.session.syncEngine.syncNow());

    expect(result.current.session.getAuthHeaders()).toMatchObject({
      Authorization: `Bearer token-of-${USER_ID}`,
    });
  });
});

describe("lock", () => {
  const createLockedPhone = () =>
    createSignedInPhone({ preferences: { isBiometricEnabled: true } });

  test("opens no database and reads no token before unlock", async () => {
    const phone = await createLockedPhone();
    const openDatabase = jest.spyOn(phone.services.database, "open");
    const readItem = jest.spyOn(phone.services.secureStorage, "getItem");

    await startApp(phone, "locked");

    expect(openDatabase).not.toHaveBeenCalled();
    expect(readItem).not.toHaveBeenCalledWith(`token.${USER_ID}`);
  });

  test("shares the background task's session after unlock", async () => {
    const phone = await createLockedPhone();
    const { result } = await startApp(phone, "locked");

    await runWithStoredSession(phone.services, async (backgroundSession) => {
      await act(() => result.current.unlock());
      expect(result.current.session.media).toBe(backgroundSession.media);
    });

    expect(await getProjects(result.current.session.database)).toHaveLength(1);
  });

  test("keeps the data when the user falls back to a code", async () => {
    const phone = await createLockedPhone();
    const { result } = await startApp(phone, "locked");

    await act(() => result.current.abandonLock());

    expect(result.current).toMatchObject({ status: "signed_out", lastEmail: email });
    expect(phone.services.database.listNames()).toHaveLength(1);
  });

  test("keeps the token for uploads and pushes after three failed unlocks", async () => {
    const phone = await createLockedPhone();
    const { result } = await startApp(phone, "locked");

    await act(() => result.current.recordUnlockFailures(3));

    expect(result.current.status).toBe("signed_out");
    expect(await readToken(phone.services, USER_ID)).toBe(`token-of-${USER_ID}`);
  });

  test("signs the locked user out when another user signs in", async () => {
    const { services, server } = await createLockedPhone();
    const { result } = await startApp({ services }, "locked");
    await act(() => result.current.abandonLock());
    server.setState({ user: buildUser({ id: COLLEAGUE_ID, email: "sam@example.com" }) });

    await act(() => result.current.signInWithPassword("sam@example.com", PASSWORD));

    await waitFor(() => expect(services.http.getRequests("POST /auth/signout")).toHaveLength(1));
    expect(services.database.listNames()).toEqual([getDatabaseName(COLLEAGUE_ID)]);
    expect(services.images.getCacheClearCount()).toBe(1);
  });
});

test("signs in with an address and a code as they were pasted", async () => {
  const services = createFakeServices();
  createFakeServer().connectPhone(services);
  const { result } = await startApp({ services }, "signed_out");

  await act(() => result.current.signInWithCode(` ${email.toUpperCase()} `, ` ${SIGN_IN_CODE}\n`));

  await waitFor(() => expect(result.current.org.name).toBe("Summit Roofing"));
});

describe("sign-out", () => {
  async function signOutWithUnsyncedDraft() {
    const phone = await createSignedInPhone();
    phone.services.network.setIsOnline(false);
    const { result } = await startApp(phone, "signed_in");
    const reportId = await result.current.session.reportActions.createReport("inspection", {
      projectId: PROJECT_ID,
    });
    await result.current.session.reportActions.updateReport(reportId, (draft) => {
      draft.summary = "Unsynced";
    });
    await act(() => result.current.signOut());
    act(() => phone.services.network.setIsOnline(true));
    return { ...phone, result, reportId };
  }

  test("deletes the data and the token when nothing is unsynced", async () => {
    const { services } = await createSignedInPhone();
    const { result } = await startApp({ services }, "signed_in");

    await act(() => result.current.signOut());

    expect(services.database.listNames()).toEqual([]);
    await waitFor(() => expect(services.secureStorage.listKeys()).toEqual([]));
  });

  test("keeps a comment that was typed but not sent", async () => {
    const { result } = await startApp(
      await createSignedInPhone({ reports: [report] }),
      "signed_in",
    );
    await setCommentDraft(result.current.session.database, report.id, "Check the north drain");

    await act(() => result.current.signOut());
    await act(() => result.current.signInWithPassword(email, PASSWORD));

    const { database } = result.current.session;
    expect(await getCommentDraft(database, report.id)).toBe("Check the north drain");
  });

  test.each([
    ["is empty", report.id, ""],
    ["has lost its report", "removed-report", "Check the north drain"],
  ])("deletes the data when the only comment draft %s", async (_, reportId, text) => {
    const { services } = await createSignedInPhone({ reports: [report] });
    const { result } = await startApp({ services }, "signed_in");
    await setCommentDraft(result.current.session.database, reportId, text);

    await act(() => result.current.signOut());

    expect(services.database.listNames()).toEqual([]);
  });

  test("clears the image cache", async () => {
    const { services } = await signOutWithUnsyncedDraft();

    expect(services.images.getCacheClearCount()).toBe(1);
  });

  test("revokes the token of an offline sign-out on reconnecting", async () => {
    const { services } = await signOutWithUnsyncedDraft();

    await waitFor(() => expect(services.http.getRequests("POST /auth/signout")).toHaveLength(1));
  });

  test("uploads the unsynced work when the same user returns", async () => {
    const { result, server, reportId } = await signOutWithUnsyncedDraft();

    await act(() => result.current.signInWithPassword(email, PASSWORD));

    await waitFor(() => expect(server.getRecord(reportId)).toBeDefined());
  });

  test("neither shows nor uploads the unsynced work for another user", async () => {
    const { result, server, reportId } = await signOutWithUnsyncedDraft();
    server.setState({ user: buildUser({ id: COLLEAGUE_ID, email: "sam@example.com" }) });

    await act(() => result.current.signInWithPassword("sam@example.com", PASSWORD));
    await act(() => result.current.session.syncEngine.syncNow());

    expect(await getReport(result.current.session.database, reportId)).toBeNull();
    expect(server.getRecord(reportId)).toBeUndefined();
  });

  test.each(["user_disabled", "org_suspended"])(
    "follows a 401 with the reason %s",
    async (code) => {
      const phone = await createSignedInPhone();
      const { result, waitForStatus } = await startApp(phone, "signed_in");

      phone.server.setState({ unauthorizedCode: code });

      await waitForStatus("signed_out");
      expect(result.current.signOutReason).toBe(code);
    },
  );
});

test("erases everything about a deleted account, unsynced work included", async () => {
  const { services } = await createSignedInPhone();
  const { result } = await startApp({ services }, "signed_in");
  const { createReport, updateReport } = result.current.session.reportActions;
  await act(async () =>
    updateReport(await createReport("inspection", { projectId: PROJECT_ID }), (draft) => {
      draft.summary = "Unsynced";
    }),
  );

  await act(() => result.current.deleteAccount(email));

  expect(result.current).toMatchObject({ status: "signed_out", lastEmail: null });
  expect([
    ...services.database.listNames(),
    ...services.keyValueStore.listKeys(),
    ...services.secureStorage.listKeys(),
  ]).toEqual([]);
});

test("keeps preferences that were changed offline across a restart", async () => {
  const phone = await createSignedInPhone();
  phone.services.network.setIsOnline(false);
  const firstRun = await startApp(phone, "signed_in");
  await act(() => firstRun.result.current.preferences.setPreference("units", "metric"));
  await act(() => firstRun.result.current.preferences.setNotifyPref("analysisDone", false));
  firstRun.unmount();

  const { result } = await startApp(phone, "signed_in");

  expect(result.current.preferences).toMatchObject({
    units: "metric",
    notifyPrefs: { analysisDone: false },
  });
});
