import { act, screen, waitFor } from "@testing-library/react-native";

import { SERVER_URL } from "../../../support/createFakeServices";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildFinding, buildInspection, buildPhoto, buildUser } from "../../../support/factories";
import { buildErrorReply } from "../../../support/fakeServer/replies";
import { renderApp, restartApp } from "../../../support/renderApp";
import { enterText, pressControl } from "../../../support/userActions";

async function openReport({ role = "viewer", photos, ...fields } = {}) {
  const report = buildInspection({
    state: "locked",
    overallCondition: "fair",
    findings: [buildFinding()],
    ...fields,
  });
  const phone = await createSignedInPhone({ user: buildUser({ role }), reports: [report], photos });
  const link = `${SERVER_URL}/r/${report.id}`;
  renderApp({ ...phone, initialUrl: link });
  await screen.findByText("Roof condition: Fair");
  return { ...phone, report, link };
}

test("tells sections with no issues from those not inspected", async () => {
  await openReport({ noIssueCategories: ["penetration"] });
  expect(screen.getAllByText("No issues")).toHaveLength(1);
  expect(screen.getAllByText("Not inspected")).toHaveLength(3);
});

test("shares the link on a line of its own", async () => {
  const { services, link } = await openReport();
  await pressControl("Share link");
  await waitFor(() =>
    expect(services.sharing.shareText.calls[0].message.split("\n")).toContain(link),
  );
});

test("shares a link to one finding", async () => {
  const { services, report, link } = await openReport();
  await pressControl("Share finding 1");
  await waitFor(() =>
    expect(services.sharing.shareText.calls[0].message).toContain(
      `${link}?finding=${report.findings[0].id}`,
    ),
  );
});

test("hands the downloaded PDF to the share sheet", async () => {
  const { services } = await openReport();
  services.http.addRoute("GET /reports/:id/pdf", () => ({ body: "%PDF-1.4" }));

  await pressControl("PDF");

  await waitFor(() =>
    expect(services.sharing.shareFile.calls).toMatchObject([
      {
        mimeType: "application/pdf",
        path: expect.stringContaining("Harbor Warehouse Roof inspection Jun 15 2026.pdf"),
      },
    ]),
  );
});

test.each([
  ["customer", ["PDF"]],
  ["insurer", ["More actions", "PDF for the insurer"]],
])("requests the PDF for the %s", async (audience, labels) => {
  const photo = buildPhoto();
  const { services } = await openReport({ photos: [photo], photoIds: [photo.id] });
  const sendPdf = jest.fn(() => ({ body: "%PDF-1.4" }));
  services.http.addRoute("GET /reports/:id/pdf", sendPdf);

  for (const label of labels) await pressControl(label);

  await waitFor(() => expect(services.sharing.shareFile.calls).toHaveLength(1));
  expect(sendPdf.mock.calls[0][0].query.audience).toBe(audience);
});

test("says that the PDF needs a connection", async () => {
  const { services } = await openReport();
  await act(async () => services.network.setIsOnline(false));
  await pressControl("PDF");
  expect(await screen.findByText("This file needs a connection to Parapet.")).toBeVisible();
});

test("does not share a captive portal's page as the PDF", async () => {
  const { services } = await openReport();
  services.http.addRoute("GET /reports/:id/pdf", () => ({ body: "<html>Hotel Wi-Fi</html>" }));

  await pressControl("PDF");

  expect(await screen.findByText(/^The file didn't download/)).toBeVisible();
  expect(services.sharing.shareFile.calls).toEqual([]);
});

test("counts photos that are still uploading until they arrive", async () => {
  const photos = [buildPhoto(), buildPhoto({ remoteKey: null })];
  const { server } = await openReport({ photos, photoIds: photos.map(({ id }) => id) });
  await screen.findByText("1 of 2 photos still uploading");

  server.putRecords({ photos: [{ ...photos[1], remoteKey: photos[1].id }] });

  await waitFor(() => expect(screen.queryByText(/photos still uploading/)).toBeNull());
});

test("tells a viewer that the report is being revised", async () => {
  await openReport({ isBeingRevised: true });
  expect(screen.getByText(/This is the last submitted version/)).toBeVisible();
});

test("lets an admin reopen the report with a reason", async () => {
  const { services } = await openReport({ role: "admin" });

  await pressControl("More actions");
  await pressControl("Reopen for changes");
  await enterText("Reason", "Wrong roof section");
  await pressControl("Reopen");

  await screen.findByRole("button", { name: "Edit" });
  expect(services.http.getRequests("POST /reports/:id/reopen")).toMatchObject([
    { body: { reason: "Wrong roof section" } },
  ]);
});

test("says that a report is already reopened", async () => {
  const { services } = await openReport({ role: "admin" });
  services.http.addRoute("POST /reports/:id/reopen", () => buildErrorReply(409, "invalid_state"));
  await pressControl("More actions");
  await pressControl("Reopen for changes");
  await enterText("Reason", "Wrong roof section");

  await pressControl("Reopen");

  expect(await screen.findByText(/^This report is already reopened/)).toBeVisible();
});

test("does not offer reopening to the author", async () => {
  await openReport({ role: "inspector" });
  await pressControl("More actions");
  await screen.findByText("Copy link");
  expect(screen.queryByText("Reopen for changes")).toBeNull();
});

test("sends a viewer's offline comment on reconnecting", async () => {
  const { services, server } = await openReport();
  await act(async () => services.network.setIsOnline(false));
  await pressControl("0 comments");
  await enterText("Comment", "When can the crew come?");
  await pressControl("Send");
  await screen.findByText("Waiting to send");

  await act(async () => services.network.setIsOnline(true));

  await waitFor(() =>
    expect(server.listRecords("comment")).toMatchObject([{ text: "When can the crew come?" }]),
  );
});

test("keeps an unsent comment across a restart", async () => {
  const { services } = await openReport();
  await pressControl("0 comments");
  await enterText("Comment", "Half a thought");
  await screen.findByDisplayValue("Half a thought");

  restartApp({ services });

  expect(await screen.findByDisplayValue("Half a thought")).toBeVisible();
});
