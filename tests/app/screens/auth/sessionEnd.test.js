import { act, screen } from "@testing-library/react-native";

import { loadAccount, saveProfile } from "../../../../sync/session/storedAccount";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { PROJECT_ID } from "../../../support/factories";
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

describe("the last days of a session, inside a project", () => {
  async function openProject({ isOnline }) {
    const { services, server } = await createSignedInPhone();
    const expiresAt = new Date(Date.now() + 2.5 * DAY_MS).toISOString();
    await saveProfile(services, { ...server.createAccount(), expiresAt });
    services.network.setIsOnline(isOnline);
    await renderRoute(services, "Project", { projectId: PROJECT_ID });
    await screen.findByRole("button", { name: "New inspection" });
    return services;
  }

  test("prompt a sign-in that returns to the project", async () => {
    await openProject({ isOnline: true });

    await pressControl("Sign in again");
    await signInWithCode();

    expect(await screen.findByRole("button", { name: "New inspection" })).toBeVisible();
    expect(screen.queryByText(/Your sign-in ends/)).toBeNull();
  });

  test("prompt only once the phone has signal", async () => {
    const { network } = await openProject({ isOnline: false });
    expect(screen.queryByText(/Your sign-in ends/)).toBeNull();

    await act(async () => network.setIsOnline(true));

    expect(await screen.findByText("Your sign-in ends in 2 days.")).toBeVisible();
  });
});
