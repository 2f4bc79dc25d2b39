import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { updateLocalRecord } from "../../../../database/sync/localEdits";
import { runWithStoredSession } from "../../../../sync/session/runWithStoredSession";
import { readPhotoMetadata } from "../../../../domain/photos/photoMetadata";
import { acceptUploads } from "../../../support/acceptUploads";
import { buildErrorReply } from "../../../support/createFakeServer";
import { createFix } from "../../../support/createMediaHarness";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildInspection, PROJECT_ID } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";

const inspection = buildInspection();

let services;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ services, server } = await createSignedInPhone({ reports: [inspection] }));
});

// An asynchronous act also covers the database writes that the press starts.
async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

const failUploads = (status, code) =>
  services.http.addRoute("POST /media", () => buildErrorReply(status, code));

async function renderWithQueuedPhoto() {
  await runWithStoredSession(services, ({ media }) =>
    media.capturePhoto({
      takePicture: services.camera.takePicture,
      reading: { fix: createFix() },
      target: { projectId: PROJECT_ID },
    }),
  );
  await renderRoute(services, "Uploads");
}

async function renderWithPendingEdit(routeName = "Uploads") {
  await runWithStoredSession(services, ({ database }) =>
    updateLocalRecord(database, "reports", inspection.id, (report) => {
      report.summary = "Ponding at the north drain.";
    }),
  );
  await renderRoute(services, routeName);
}

test("shows a photo as queued offline, and uploads it on reconnecting", async () => {
  acceptUploads({ services, server });
  services.network.setIsOnline(false);
  await renderWithQueuedPhoto();
  await screen.findByText("Queued");

  await act(async () => services.network.setIsOnline(true));

  expect(await screen.findByText("Everything is uploaded")).toBeOnTheScreen();
});

test("shows a transfer's progress", async () => {
  services.http.addRoute("POST /media", ({ onProgress }) => new Promise(() => onProgress(0.64)));

  await renderWithQueuedPhoto();

  expect(await screen.findByText("64%")).toBeOnTheScreen();
  expect(screen.getByText("Uploading 1 of 1")).toBeOnTheScreen();
});

test("does not show 100% while the server has not answered", async () => {
  services.http.addRoute("POST /media", ({ onProgress }) => new Promise(() => onProgress(1)));

  await renderWithQueuedPhoto();

  expect(await screen.findByText("Waiting for the server to confirm it.")).toBeOnTheScreen();
  expect(screen.queryByText("100%")).not.toBeOnTheScreen();
});

test("names an unavailable server and offers Retry now", async () => {
  services.network.setIsServerUnavailable(true);

  await renderWithQueuedPhoto();

  expect(await screen.findByText("The server is unavailable.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry now" })).toBeOnTheScreen();
});

test("does not call a phone with a network offline, and Retry tries the server again", async () => {
  acceptUploads({ services, server });
  services.network.setIsServerUnreachable(true);
  services.network.refreshStatus = async () => services.network.setIsServerUnreachable(false);
  await renderWithQueuedPhoto();
  await screen.findByText("Can't reach Parapet.");
  expect(screen.queryByText("You're offline.")).not.toBeOnTheScreen();

  await pressButton("Retry");

  expect(await screen.findByText("Everything is uploaded")).toBeOnTheScreen();
});

test("Review names a photo that failed to upload, and leads to it", async () => {
  failUploads(415, "unsupported_media");
  await runWithStoredSession(services, async ({ media, database }) => {
    const { photoId } = await media.capturePhoto({
      takePicture: services.camera.takePicture,
      reading: { fix: createFix() },
      target: { projectId: PROJECT_ID },
    });
    await updateLocalRecord(database, "reports", inspection.id, (report) => {
      report.photoIds = [photoId];
    });
  });
  await renderRoute(services, "InspectionReview", { reportId: inspection.id });

  await pressButton(/1 of 1 photo didn't upload/);

  expect(await screen.findByText("1 upload failed")).toBeOnTheScreen();
});

test("shows why an attempt failed and when the next one is", async () => {
  failUploads(503, "unavailable");

  await renderWithQueuedPhoto();

  expect(
    await screen.findByText(/^The server is unavailable. Next try in \d+ s.$/),
  ).toBeOnTheScreen();
});

test("Retry now sends a failed upload again", async () => {
  failUploads(403, "forbidden");
  await renderWithQueuedPhoto();
  await screen.findByText("Your role can't add to this project.");
  acceptUploads({ services, server });

  await pressButton("Retry now");

  expect(await screen.findByText("Everything is uploaded")).toBeOnTheScreen();
});

test("deleting a photo that the server refuses empties the queue", async () => {
  failUploads(415, "unsupported_media");
  await renderWithQueuedPhoto();

  await pressButton(/couldn't read this file/);
  await pressButton("Delete photo");

  expect(await screen.findByText("Everything is uploaded")).toBeOnTheScreen();
});

test("shares a stamped copy of a photo whose project was taken away", async () => {
  failUploads(404, "not_found");
  server.setState({ projects: [] });
  await renderWithQueuedPhoto();
  await screen.findByText("You were taken off a project.");

  await pressButton(/no longer have access/);
  await pressButton("Share a copy");
  const canvasImage = await screen.findByTestId("stamped-copy-image", {
    includeHiddenElements: true,
  });
  await act(async () => canvasImage.props.onDisplay());

  await waitFor(() => expect(services.sharing.shareFile.calls).toHaveLength(1));
  const sharedUri = services.files.getUri(services.sharing.shareFile.calls[0].path);
  expect(readPhotoMetadata(await services.files.readBytes(sharedUri)).lat).toBeCloseTo(41.87811, 5);
});

test("lists an edit that waits for a connection", async () => {
  services.network.setIsOnline(false);

  await renderWithPendingEdit();

  expect(await screen.findByText("1 change to send")).toBeOnTheScreen();
});

test("Settings does not call everything uploaded while an edit is unsent", async () => {
  services.network.setIsOnline(false);

  await renderWithPendingEdit("Settings");

  expect(await screen.findByText("1 change to send")).toBeOnTheScreen();
});

test("lists a conflict under its project", async () => {
  server.updateRecord(inspection.id, { summary: "Edited in the office." });

  await renderWithPendingEdit();

  expect(await screen.findByText("1 change for you to review")).toBeOnTheScreen();
});

test("lists an edit of a project that was taken away as kept, not as being sent", async () => {
  server.setState({ projects: [] });

  await renderWithPendingEdit();

  expect(await screen.findByText("1 change kept until you're added back")).toBeOnTheScreen();
  expect(screen.queryByText(/to send/)).not.toBeOnTheScreen();
});
