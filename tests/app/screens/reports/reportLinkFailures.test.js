import { act, screen } from "@testing-library/react-native";

import { SERVER_URL } from "../../../support/createFakeServices";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildInspection, buildUser, COLLEAGUE_ID } from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import { enterCode, enterText, pressControl, requestCode } from "../../../support/userActions";

const report = buildInspection({ state: "locked", summary: "Repair the open lap." });
const link = `${SERVER_URL}/r/${report.id}`;

async function openLinkOffline() {
  const { services, server } = await createSignedInPhone();
  server.putRecords({ reports: [report] });
  services.network.setIsOnline(false);
  renderApp({ services, initialUrl: link });
  await screen.findByText("This report isn't on your phone yet");
  return services;
}

async function openUnavailableLink() {
  const phone = await createSignedInPhone();
  renderApp({ ...phone, initialUrl: link });
  await screen.findByText("This report isn't available");
  return phone;
}

test("opens the report by itself on reconnecting", async () => {
  const services = await openLinkOffline();
  await act(async () => services.network.setIsOnline(true));
  expect(await screen.findByText(report.summary)).toBeVisible();
});

test("keeps a waiting link across a restart", async () => {
  const services = await openLinkOffline();
  restartApp({ services });
  expect(await screen.findByText("This report isn't on your phone yet")).toBeVisible();
});

test("drops the link when the user goes to the projects", async () => {
  const services = await openLinkOffline();
  await pressControl("Go to projects");
  restartApp({ services });
  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});

test("going to the projects asks about an unsaved form beneath the link", async () => {
  const { services } = renderApp(await createSignedInPhone());
  await pressControl("New project");
  await enterText("Project name", "Keystone");
  await act(async () => services.links.emitUrl(link));

  await pressControl("Go to projects");
  await pressControl("Keep editing");

  expect(screen.getByDisplayValue("Keystone")).toBeVisible();
});

test("keeps requesting a report until it is uploaded", async () => {
  const { services, server } = await openUnavailableLink();
  services.http.addRoute("GET /sync", () => new Promise(() => {}));
  server.putRecords({ reports: [report] });
  expect(await screen.findByText(report.summary)).toBeVisible();
});

test("shows who is signed in when the report is not available", async () => {
  await openUnavailableLink();
  expect(screen.getByText("Signed in as Dana Ortiz")).toBeVisible();
});

test("keeps the link while the user switches account", async () => {
  const { server } = await openUnavailableLink();
  await pressControl(/Switch account/);
  await screen.findByText("Sign in to open the report.");
  server.setState({ user: buildUser({ id: COLLEAGUE_ID, email: "sam@example.com" }) });
  server.putRecords({ reports: [report] });

  await requestCode("sam@example.com");
  await enterCode();

  expect(await screen.findByText(report.summary)).toBeVisible();
});

test("says that the server is unreachable", async () => {
  const { services } = await createSignedInPhone();
  services.http.addRoute("GET /reports/:id", () => ({ status: 502 }));
  renderApp({ services, initialUrl: link });
  expect(await screen.findByText("Can't reach Parapet")).toBeVisible();
});

test("says that a truncated link is damaged", async () => {
  renderApp({ ...(await createSignedInPhone()), initialUrl: link.slice(0, -6) });
  expect(await screen.findByText("This link is damaged")).toBeVisible();
});

test("opens a second link that arrives while the first is damaged", async () => {
  const { services } = await createSignedInPhone({ reports: [report] });
  renderApp({ services, initialUrl: link.slice(0, -6) });
  await screen.findByText("This link is damaged");

  await act(async () => services.links.emitUrl(link));

  expect(await screen.findByText(report.summary)).toBeVisible();
});
