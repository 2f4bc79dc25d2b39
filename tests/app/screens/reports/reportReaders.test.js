import { act, screen, waitFor } from "@testing-library/react-native";

import { SERVER_URL } from "../../../support/createFakeServices";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildInspection, buildPhoto, buildUser } from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import { enterText, pressControl } from "../../../support/userActions";

const SUBMITTED_FIELDS = { state: "locked", snapshotNumber: 1 };

async function openReport(role, fields) {
  const report = buildInspection({ ...SUBMITTED_FIELDS, ...fields });
  const phone = await createSignedInPhone({ user: buildUser({ role }), reports: [report] });
  renderApp({ ...phone, initialUrl: `${SERVER_URL}/r/${report.id}` });
  await screen.findByText("Share link");
  return { ...phone, report };
}

async function writeComment(readers) {
  await pressControl("0 comments");
  await enterText("Comment", "Bid high");
  if (readers) await pressControl(readers, "radio");
}

async function expectPushedComment(server, isInternal) {
  await pressControl("Send");
  await waitFor(() => expect(server.listRecords("comment")).toMatchObject([{ isInternal }]));
}

test("a comment begun on a draft stays internal when the report is submitted", async () => {
  const { server, report, services } = await openReport("foreman", {
    state: "draft",
    snapshotNumber: 0,
    authorId: "7d1f6c1e-58a2-4c56-9d55-0c2f6e1b7a11",
  });
  await act(async () => services.network.setIsOnline(false));
  await writeComment();

  server.updateRecord(report.id, SUBMITTED_FIELDS);
  await act(async () => services.network.setIsOnline(true));

  await expectPushedComment(server, true);
  expect(await screen.findByText("Internal")).toBeVisible();
});

test("a comment on a submitted report is for everyone", async () => {
  const { server } = await openReport("admin");
  await writeComment();
  await expectPushedComment(server, false);
});

test("an unsent internal comment stays internal across a restart", async () => {
  const { services } = await openReport("admin");
  await writeComment("Team only");

  restartApp({ services });

  await screen.findByDisplayValue("Bid high");
  expect(screen.getByText("Only your team will read it.")).toBeVisible();
});

test("a viewer sees the caption that the report was submitted with", async () => {
  const photo = buildPhoto({ caption: "From another report" });
  const photoFields = { [photo.id]: { caption: "As submitted" } };
  const report = buildInspection({ ...SUBMITTED_FIELDS, photoIds: [photo.id], photoFields });
  const user = buildUser({ role: "viewer" });
  const phone = await createSignedInPhone({ user, reports: [report], photos: [photo] });

  renderApp({ ...phone, initialUrl: `${SERVER_URL}/r/${report.id}?photo=${photo.id}` });

  expect(await screen.findByText("As submitted")).toBeVisible();
  expect(screen.queryByText(/From another report/)).toBeNull();
});

test("a viewer's opening reaches the server", async () => {
  const { services } = await openReport("viewer");

  await waitFor(() =>
    expect(services.http.getRequests("POST /reports/:id/openings")).toMatchObject([
      { body: { snapshotNumber: 1 } },
    ]),
  );
});
