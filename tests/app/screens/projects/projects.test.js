import { randomUUID } from "node:crypto";

import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorReply } from "../../../support/createFakeServer";
import { SERVER_URL } from "../../../support/createFakeServices";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { createSyncClient } from "../../../support/createSyncClient";
import { queuePhoto } from "../../../support/createSyncedClient";
import { buildInspection, buildProject, buildUser } from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { enterText, pressControl } from "../../../support/userActions";

const SEARCH_LABEL = "Search name, address or customer";
const projects = [
  buildProject(),
  buildProject({
    id: randomUUID(),
    name: "O'Hare Café",
    siteAddressLabel: "310 Elm St.",
    status: "closed",
  }),
];

async function renderProjects(options) {
  const phone = await createSignedInPhone({ projects, ...options });
  renderApp(phone);
  await screen.findByText("Harbor Warehouse");
  return phone;
}

const getListedNames = () =>
  projects.map(({ name }) => name).filter((name) => screen.queryByText(name));

test.each(["o’hare cafe", " ELM  st ", "café 310"])(
  "finds a project by the search text %p",
  async (text) => {
    await renderProjects();
    await enterText(SEARCH_LABEL, text);
    expect(getListedNames()).toEqual(["O'Hare Café"]);
  },
);

test("filters by status", async () => {
  await renderProjects();
  await pressControl("Active", "radio");
  expect(getListedNames()).toEqual(["Harbor Warehouse"]);
});

test("says that nothing matches", async () => {
  await renderProjects();
  await enterText(SEARCH_LABEL, "stadium");
  expect(screen.getByText("No matching projects")).toBeVisible();
});

test("says that no project is assigned", async () => {
  renderApp(await createSignedInPhone({ projects: [] }));
  expect(await screen.findByText("No projects assigned yet")).toBeVisible();
});

test("opens a report link that is pasted into the search", async () => {
  const report = buildInspection({ state: "locked", summary: "Sound roof." });
  await renderProjects({ reports: [report] });
  await enterText(SEARCH_LABEL, `See ${SERVER_URL}/r/${report.id}.`);
  expect(await screen.findByText("Sound roof.")).toBeVisible();
});

test.each([
  ["a viewer", "viewer", /Harbor Warehouse/],
  ["a closed project", "inspector", /O'Hare Café/],
])("offers no new inspection for %s", async (_, role, projectName) => {
  await renderProjects({ user: buildUser({ role }) });
  await pressControl(projectName);
  await screen.findByText("No inspections yet");
  expect(screen.queryByText("New inspection")).toBeNull();
});

test("says so when the open project is taken away", async () => {
  const { server } = await renderProjects();
  await pressControl(/Harbor Warehouse/);
  await screen.findByText("No inspections yet");
  server.setState({ projects: [] });
  expect(await screen.findByText("This project is no longer here")).toBeVisible();
});

test("asks for an update and still lists the projects when the server answers 426", async () => {
  const phone = await createSignedInPhone({ projects });
  phone.services.http.addRoute("*", () => buildErrorReply(426, "update_required"));

  renderApp(phone);

  expect(await screen.findByText("Update Parapet.")).toBeVisible();
  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});

test("says that a project's history is missing above a photo taken offline", async () => {
  const phone = await createSignedInPhone({ projects: [buildProject({ status: "closed" })] });
  const { database } = await createSyncClient(phone.services, phone.server.createAccount());
  await queuePhoto(database);
  await database.close();
  phone.services.network.setIsOnline(false);
  renderApp(phone);

  await pressControl(/Harbor Warehouse/);
  fireEvent.press(await screen.findByLabelText("Photos"));

  expect(await screen.findByText(/Earlier work on this project isn't on your phone/)).toBeVisible();
});
