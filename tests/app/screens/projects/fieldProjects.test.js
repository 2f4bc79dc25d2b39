import { randomUUID } from "node:crypto";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildProject, buildUser } from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { enterText, pressControl } from "../../../support/userActions";

const harbor = buildProject({ contactName: "Lee", contactPhone: "312-555-0100" });
const annex = buildProject({ id: randomUUID(), name: "Annex", lat: harbor.lat + 0.0005 });

async function renderProjects(options) {
  const phone = await createSignedInPhone({ projects: [harbor], ...options });
  renderApp(phone);
  await screen.findByText(harbor.name);
  return phone;
}

async function emitFixAtHarbor({ location }) {
  await waitFor(() => expect(location.getWatcherCount()).toBe(1));
  await act(async () => location.emitFix({ lat: harbor.lat, lng: harbor.lng }));
}

test("offers each roof when two are close", async () => {
  const { services } = await renderProjects({ projects: [harbor, annex] });

  await emitFixAtHarbor(services);

  expect(await screen.findAllByRole("button", { name: /^Take photos at/ })).toHaveLength(2);
  expect(screen.queryByText("You're here")).toBeNull();
});

test("does not ask for the location", async () => {
  const phone = await createSignedInPhone();
  const { location } = phone.services;
  location.setPermission("undetermined");

  renderApp(phone);
  await screen.findByText(harbor.name);

  expect([location.getPromptCount(), location.getWatcherCount()]).toEqual([0, 0]);
});

test("keeps the order until the finger has left the list", async () => {
  const { services } = await renderProjects();
  fireEvent(screen.getByTestId("project-list"), "touchStart");

  await emitFixAtHarbor(services);
  expect(screen.queryByText("You're here")).toBeNull();
  fireEvent(screen.getByTestId("project-list"), "touchEnd");

  expect(await screen.findByText("You're here", {}, { timeout: 10_000 })).toBeVisible();
});

test("needs a name for a new project", async () => {
  await renderProjects();
  await pressControl("New project");

  await pressControl("Create project");

  expect(await screen.findByText("Enter a name for the project.")).toBeVisible();
});

test("calls the site contact", async () => {
  const { services } = await renderProjects();
  await pressControl(/Harbor Warehouse/);
  await pressControl("Project details");

  await pressControl("Call Lee");

  expect(services.links.openedUrls).toEqual(["tel:3125550100"]);
});

test("keeps a project's name when its field is left blank", async () => {
  await renderProjects();
  await pressControl(/Harbor Warehouse/);
  await pressControl("Project details");
  await pressControl("Edit");

  await enterText("Project name", "H");
  await enterText("Project name", "");
  fireEvent(screen.getByLabelText("Project name"), "blur");

  expect(await screen.findByDisplayValue(harbor.name)).toBeVisible();
});

test("offers a viewer no new project", async () => {
  await renderProjects({ user: buildUser({ role: "viewer" }) });

  expect(screen.queryByText("New project")).toBeNull();
});
