import { act, fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import {
  buildAnalysisJob,
  buildInspection,
  buildOrg,
  buildPhoto,
} from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { pressControl } from "../../../support/userActions";

const QUOTE_ROUTE = "POST /analysis/quote";
const CONFIRM_ROUTE = "POST /analysis/:id/confirm";

const buildPhotos = (count) => Array.from({ length: count }, () => buildPhoto());
const getStartButton = () => screen.getByRole("button", { name: /^Start for/ });

function dropConnection() {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

async function renderSelection({ photos = buildPhotos(4), creditBalance = 5, earlierJob } = {}) {
  const inspection = buildInspection({ photoIds: photos.map(({ id }) => id) });
  const inspectionId = inspection.id;
  const { services, server } = await createSignedInPhone({
    org: buildOrg({ creditBalance }),
    reports: [inspection],
    photos,
    analysisJobs: earlierJob ? [buildAnalysisJob({ inspectionId, ...earlierJob })] : [],
  });
  const job = buildAnalysisJob({ inspectionId, state: "confirmed", photoIds: inspection.photoIds });
  services.http.addRoute(QUOTE_ROUTE, ({ body }) => ({
    body: { jobId: job.id, costCredits: body.photoIds.length, balance: creditBalance },
  }));
  services.http.addRoute(CONFIRM_ROUTE, () => ({ body: job }));
  await renderRoute(services, "Analysis", { reportId: inspectionId });
  return { http: services.http, network: services.network, server, job };
}

test("shows the cost and the remaining balance before anything is requested", async () => {
  const { http } = await renderSelection();

  await pressControl("Select all");

  expect(screen.getByText("4 credits")).toBeOnTheScreen();
  expect(screen.getByText("5 credits, 1 after this")).toBeOnTheScreen();
  expect(http.getRequests(QUOTE_ROUTE)).toEqual([]);
});

test("starts the job for the selected photos and shows its progress", async () => {
  const { http, job } = await renderSelection();

  await pressControl("Select all");
  await pressControl("Start for 4 credits");

  expect(await screen.findByText("Checking 4 photos")).toBeOnTheScreen();
  expect(http.getRequests(QUOTE_ROUTE).map(({ body }) => body)).toEqual([
    { inspectionId: job.inspectionId, photoIds: job.photoIds },
  ]);
});

test("disables the start when the cost exceeds the balance", async () => {
  await renderSelection({ photos: buildPhotos(3), creditBalance: 2 });

  await pressControl("Select all");

  expect(screen.getByText("Not enough credits")).toBeOnTheScreen();
  expect(getStartButton()).toBeDisabled();
});

test("allows a start that uses the whole balance", async () => {
  await renderSelection({ creditBalance: 4 });

  await pressControl("Select all");

  expect(getStartButton()).toBeEnabled();
});

test("disables the start while offline", async () => {
  const { network } = await renderSelection();
  await pressControl("Select all");

  await act(async () => network.setIsOnline(false));

  expect(await screen.findByText(/AI analysis needs a connection/)).toBeOnTheScreen();
  expect(getStartButton()).toBeDisabled();
});

test("disables the start while the server is unreachable", async () => {
  const { http } = await renderSelection();
  await pressControl("Select all");
  http.addRoute("*", dropConnection);

  fireEvent.press(getStartButton());

  expect(await screen.findByText("Can't reach Parapet.")).toBeOnTheScreen();
  expect(getStartButton()).toBeDisabled();
});

test("does not call a phone with a network offline", async () => {
  const { network } = await renderSelection();

  await act(async () => network.setIsServerUnreachable(true));

  expect(await screen.findByText("Can't reach Parapet.")).toBeOnTheScreen();
});

test("selects at most 20 photos", async () => {
  await renderSelection({ photos: buildPhotos(23), creditBalance: 50 });

  await pressControl("Select all");

  expect(getStartButton()).toHaveAccessibleName("Start for 20 credits");
});

test("leaves out photos that are not uploaded or were already checked", async () => {
  const photos = [buildPhoto(), buildPhoto(), buildPhoto({ remoteKey: null })];
  await renderSelection({ photos, earlierJob: { photoIds: [photos[0].id] } });

  await pressControl("Select all");

  expect(screen.getByText("Still uploading")).toBeOnTheScreen();
  expect(screen.getByText("Checked")).toBeOnTheScreen();
  expect(getStartButton()).toHaveAccessibleName("Start for 1 credit");
});

test("confirms the same quote again after a lost reply", async () => {
  const { http, job } = await renderSelection();
  http.addRoute(
    CONFIRM_ROUTE,
    jest.fn(() => ({ body: job })).mockImplementationOnce(dropConnection),
  );
  await pressControl("Select all");
  await pressControl("Start for 4 credits");
  await screen.findByText(/Check your connection/);

  await pressControl("Start for 4 credits");

  expect(await screen.findByText("Checking 4 photos")).toBeOnTheScreen();
  expect(http.getRequests(QUOTE_ROUTE)).toHaveLength(1);
});

test("shows the job that a sync delivers after a lost reply", async () => {
  const { http, server, job } = await renderSelection();
  http.addRoute(CONFIRM_ROUTE, () => {
    server.putRecords({ analysisJobs: [job] });
    dropConnection();
  });

  await pressControl("Select all");
  await pressControl("Start for 4 credits");

  expect(await screen.findByText("Checking 4 photos")).toBeOnTheScreen();
});

test("does not confirm a price that the user has not seen", async () => {
  const { http, job } = await renderSelection({ creditBalance: 20 });
  http.addRoute(QUOTE_ROUTE, () => ({ body: { jobId: job.id, costCredits: 8, balance: 20 } }));

  await pressControl("Select all");
  await pressControl("Start for 4 credits");

  expect(await screen.findByText("Start for 8 credits")).toBeOnTheScreen();
  expect(http.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

test("shows the new balance when a colleague spent the credits first", async () => {
  const { http, server } = await renderSelection();
  http.addRoute(CONFIRM_ROUTE, () => {
    server.setState({ org: buildOrg({ creditBalance: 1 }) });
    return { status: 402, body: { error: { code: "insufficient_credits" } } };
  });

  await pressControl("Select all");
  await pressControl("Start for 4 credits");

  expect(await screen.findByText("1 credit, 3 short")).toBeOnTheScreen();
});

test("offers the camera when the inspection has no photos", async () => {
  await renderSelection({ photos: [] });

  expect(await screen.findByText("No photos to check yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Take photos" })).toBeOnTheScreen();
});
