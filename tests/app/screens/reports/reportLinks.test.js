import { act, screen, waitFor } from "@testing-library/react-native";

import { saveAccount } from "../../../../sync/session/storedAccount";
import { createFakeServer } from "../../../support/createFakeServer";
import { createFakeServices, SERVER_URL } from "../../../support/createFakeServices";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildFinding, buildInspection, buildPhoto, buildUser } from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import {
  enterCode,
  enterText,
  pressControl,
  requestCode,
  signInWithCode,
  signInWithPassword,
} from "../../../support/userActions";

const SUMMARY = "Repair the open lap before the next rain.";
const photo = buildPhoto({ caption: "Lap east of the unit" });
const findings = [buildFinding(), buildFinding({ photoIds: [photo.id] })];
const report = buildInspection({ state: "locked", summary: SUMMARY, findings });
const records = { reports: [report], photos: [photo] };
const link = `${SERVER_URL}/r/${report.id}`;

const findReport = () => screen.findByText(SUMMARY);
const tapLink = (services, url = link) => act(async () => services.links.emitUrl(url));

function createPhone(options) {
  return createSignedInPhone({ ...records, ...options });
}

async function renderProjects(options) {
  const phone = await createPhone(options);
  renderApp(phone);
  await screen.findByText("Harbor Warehouse");
  return phone;
}

async function launchLockedApp(biometricResult) {
  const { services } = await createPhone({ preferences: { isBiometricEnabled: true } });
  services.biometrics.setKind("face");
  services.biometrics.setResult(biometricResult);
  return renderApp({ services, initialUrl: link });
}

function launchSignedOutApp({ services = createFakeServices(), ...serverOptions } = {}) {
  createFakeServer({ ...records, ...serverOptions }).connectPhone(services);
  return renderApp({ services, initialUrl: link });
}

describe("a link opens its report when", () => {
  test("the app is open", async () => {
    const { services } = await renderProjects();
    await tapLink(services);
    expect(await findReport()).toBeVisible();
  });

  test("the app is in the background", async () => {
    const { services } = await renderProjects();
    await act(async () => services.appState.setIsActive(false));
    await tapLink(services);
    await act(async () => services.appState.setIsActive(true));
    expect(await findReport()).toBeVisible();
  });

  test("the app is closed", async () => {
    renderApp({ ...(await createPhone()), initialUrl: link });
    expect(await findReport()).toBeVisible();
  });

  test("the app is closed and locked", async () => {
    const { services } = await launchLockedApp("pending");
    await screen.findByText("Unlock to open the report.");
    await act(async () => services.biometrics.setResult("success"));
    expect(await findReport()).toBeVisible();
  });

  test("biometrics fail and the user signs in with a code", async () => {
    await launchLockedApp("lockout");
    await signInWithCode();
    expect(await findReport()).toBeVisible();
  });

  test("the user is signed out", async () => {
    launchSignedOutApp();
    await screen.findByText("Sign in to open the report.");
    await signInWithCode();
    expect(await findReport()).toBeVisible();
  });

  test("the e-mail address is unverified", async () => {
    launchSignedOutApp({ user: buildUser({ emailVerified: false }) });
    await signInWithPassword();
    await enterCode();
    expect(await findReport()).toBeVisible();
  });

  test("the stored token has expired", async () => {
    const { services, server } = await createPhone();
    await saveAccount(services, { ...server.createAccount(), expiresAt: "2020-01-01T00:00:00Z" });
    server.setState({ unauthorizedCode: "token_expired" });
    renderApp({ services, initialUrl: link });
    await screen.findByText(/Your sign-in ended after 30 days/);
    await signInWithCode();
    expect(await findReport()).toBeVisible();
  });

  test("the server refuses the token while the report loads", async () => {
    const { services, server } = await createPhone({ hasSynced: false });
    server.setState({ unauthorizedCode: "token_invalid" });
    renderApp({ services, initialUrl: link });
    await signInWithCode();
    expect(await findReport()).toBeVisible();
  });

  test("the app is killed while the user fetches the code", async () => {
    const { services } = launchSignedOutApp();
    await requestCode();
    await screen.findByText("Check your e-mail");
    restartApp({ services });
    await enterCode();
    expect(await findReport()).toBeVisible();
  });

  test("another screen is the last route", async () => {
    const { services } = await renderProjects();
    await pressControl("Settings");
    await screen.findByText("Sign out");
    restartApp({ services, initialUrl: link });
    expect(await findReport()).toBeVisible();
  });

  test("the phone is offline and has the report", async () => {
    const { services } = await createPhone();
    services.network.setIsOnline(false);
    renderApp({ services, initialUrl: link });
    expect(await findReport()).toBeVisible();
  });

  test("the same link is tapped again", async () => {
    const { services } = await renderProjects();
    await tapLink(services);
    await pressControl("0 comments");
    await screen.findByText("No comments yet");
    await tapLink(services);
    expect(await findReport()).toBeVisible();
  });

  test("it has the app's own scheme", async () => {
    const { services } = await renderProjects();
    await tapLink(services, `parapet://r/${report.id}`);
    expect(await findReport()).toBeVisible();
  });

  test("a notification launches the app", async () => {
    const { services } = await createPhone();
    services.notifications.setInitialUrl(link);
    renderApp({ services });
    expect(await findReport()).toBeVisible();
  });
});

test("shows an unsynced report after one request, while sync has not replied", async () => {
  const { services } = await createPhone({ hasSynced: false });
  services.http.addRoute("GET /projects", () => new Promise(() => {}));

  renderApp({ services, initialUrl: link });
  await findReport();

  expect(services.http.getRequests("GET /reports/:id")).toHaveLength(1);
});

test("makes no request for a synced report", async () => {
  const { services } = await renderProjects();
  await tapLink(services);
  await findReport();
  expect(services.http.getRequests("GET /reports/:id")).toEqual([]);
});

test("marks the finding that the link names", async () => {
  const { services } = await renderProjects();
  await tapLink(services, `${link}?finding=${findings[1].id}`);
  expect(await screen.findByLabelText("Finding 2, opened from the link")).toBeVisible();
});

test("opens the photo that the link names", async () => {
  const { services } = await renderProjects();
  await tapLink(services, `${link}?photo=${photo.id}`);
  expect(await screen.findByText(photo.caption)).toBeVisible();
});

test("opens the report and says so when the link's finding is gone", async () => {
  const { services } = await renderProjects();
  await tapLink(services, `${link}?finding=${photo.id}`);
  await findReport();
  expect(screen.getByText("That finding isn't in this version of the report.")).toBeVisible();
});

test("does not cover the report with the biometric offer", async () => {
  const services = createFakeServices();
  services.biometrics.setKind("face");
  launchSignedOutApp({ services });
  await signInWithCode();
  await findReport();
  expect(screen.queryByText("Unlock with Face ID?", { includeHiddenElements: true })).toBeNull();
});

test("closes an open sheet", async () => {
  const { services } = await renderProjects();
  await tapLink(services);
  await pressControl("More actions");
  await screen.findByText("Copy link");

  await tapLink(services);
  await findReport();

  expect(screen.queryByText("Copy link", { includeHiddenElements: true })).toBeNull();
});

test("saves a caption that is being typed", async () => {
  const unsortedPhoto = buildPhoto();
  const { services, server } = await createPhone({ photos: [photo, unsortedPhoto] });
  const { id: photoId, projectId } = unsortedPhoto;
  await renderRoute(services, "PhotoViewer", { projectId, photoId });
  await pressControl("Add a caption");
  await enterText("What does this photo show?", "Split boot");

  await tapLink(services);
  await findReport();

  await waitFor(() => expect(server.getRecord(photoId).caption).toBe("Split boot"));
});

test.each([
  ["resumes", (services) => act(async () => [false, true].forEach(services.appState.setIsActive))],
  ["restarts", (services) => restartApp({ services })],
])("does not open a consumed link again when the app %s", async (_, reopenApp) => {
  const { services } = await renderProjects();
  await tapLink(services);
  await pressControl("0 comments");
  await screen.findByText("No comments yet");

  await reopenApp(services);

  expect(await screen.findByText("No comments yet")).toBeVisible();
});
