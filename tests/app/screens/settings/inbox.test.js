import { act, screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildInspection, buildNotification, RECORD_TIME } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { pressControl } from "../../../support/userActions";

const REPORT = buildInspection({
  state: "locked",
  submittedAt: RECORD_TIME,
  summary: "Patch the lap",
});

function buildReportNotification(fields) {
  return buildNotification({ reportId: REPORT.id, ...fields });
}

async function openInbox({ notifications = [], permission = "granted", isOnline = true } = {}) {
  const { services } = await createSignedInPhone({ reports: [REPORT], notifications });
  services.notifications.setPermission(permission);
  services.network.setIsOnline(isOnline);
  await renderRoute(services, "Inbox");
  return services;
}

async function waitForRequest(http, pattern) {
  await waitFor(() => expect(http.getRequests(pattern)).not.toEqual([]));
  return http.getRequests(pattern)[0];
}

test("has an empty state", async () => {
  await openInbox();

  expect(await screen.findByText("No notifications yet")).toBeVisible();
});

test("labels only the unread entries as unread", async () => {
  await openInbox({
    notifications: [buildReportNotification(), buildReportNotification({ readAt: RECORD_TIME })],
  });

  expect(await screen.findAllByText("Sam Lee submitted an inspection")).toHaveLength(2);
  expect(screen.getAllByLabelText(/^Unread/)).toHaveLength(1);
});

test("opens the report of a tapped entry", async () => {
  await openInbox({ notifications: [buildReportNotification()] });

  await pressControl(/^Unread/);

  expect(await screen.findByText("Patch the lap")).toBeVisible();
});

test("tells the server about entries that were read offline", async () => {
  const notifications = [buildReportNotification(), buildReportNotification()];
  const { http, network } = await openInbox({
    notifications,
    permission: "undetermined",
    isOnline: false,
  });
  await pressControl("Mark all as read");
  await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/)).toHaveLength(0));

  await act(async () => network.setIsOnline(true));

  expect((await waitForRequest(http, "POST /notifications/read")).body.ids).toHaveLength(2);
});

describe("push registration", () => {
  test("does not prompt by itself", async () => {
    const { notifications } = await openInbox({ permission: "undetermined" });

    await screen.findByRole("button", { name: "Turn on" });

    expect(notifications.getPromptCount()).toBe(0);
  });

  test("registers the token once the user allows notifications", async () => {
    const { http, notifications } = await openInbox({ permission: "undetermined" });

    await pressControl("Turn on");

    expect((await waitForRequest(http, "POST /devices")).body).toEqual(
      await notifications.getDeviceToken(),
    );
  });

  test("leads to the system settings when the permission is denied", async () => {
    const { system } = await openInbox({ permission: "denied" });

    await pressControl("Open Settings");

    expect(system.openSettings.calls).toHaveLength(1);
  });

  test("registers when the user allows notifications in the system settings", async () => {
    const { appState, http, notifications } = await openInbox({ permission: "denied" });
    await screen.findByText("Notifications are off on this phone.");

    notifications.setPermission("granted");
    await act(async () => appState.setIsActive(true));

    await waitFor(() => expect(http.getRequests("POST /devices")).toHaveLength(1));
  });

  // Android can ask again for a revoked permission, so it becomes "undetermined".
  test.each(["denied", "undetermined"])(
    "unregisters when the permission becomes %s",
    async (status) => {
      const { appState, http, notifications } = await openInbox();
      await waitForRequest(http, "POST /devices");

      notifications.setPermission(status);
      await act(async () => appState.setIsActive(true));

      await waitForRequest(http, "DELETE /devices");
      expect(http.getRequests("POST /devices")).toHaveLength(1);
    },
  );
});
