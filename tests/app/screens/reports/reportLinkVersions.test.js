import { act, screen } from "@testing-library/react-native";

import { SERVER_URL } from "../../../support/createFakeServices";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  COLLEAGUE_ID,
  USER_ID,
} from "../../../support/factories";
import { buildErrorReply } from "../../../support/fakeServer/replies";
import { renderApp, restartApp } from "../../../support/renderApp";
import { pressControl } from "../../../support/userActions";

const photo = buildPhoto({ caption: "Draft caption", authorId: COLLEAGUE_ID });
const finding = buildFinding({ photoIds: [photo.id] });
const report = buildInspection({
  authorId: COLLEAGUE_ID,
  state: "locked",
  snapshotNumber: 1,
  summary: "Submitted summary",
  findings: [finding],
});
const link = `${SERVER_URL}/r/${report.id}`;

const reopenedFields = {
  state: "draft",
  isBeingRevised: true,
  summary: "Half-edited summary",
  findings: [],
  lastSnapshot: { ...report, photoFields: { [photo.id]: { caption: "Submitted caption" } } },
};

describe("a link to a reopened report", () => {
  async function openLink(url, authorId = COLLEAGUE_ID) {
    const draft = { ...report, ...reopenedFields, authorId };
    const { services } = await createSignedInPhone({ reports: [draft], photos: [photo] });
    services.network.setIsOnline(false);
    renderApp({ services, initialUrl: url });
  }

  test("shows a colleague the last submitted version, and the draft on request", async () => {
    await openLink(link);
    await screen.findByText("Submitted summary");

    await pressControl("View draft");

    expect(await screen.findByText("Half-edited summary")).toBeVisible();
  });

  test("shows a photo that the draft has dropped, with its submitted caption", async () => {
    await openLink(`${link}?photo=${photo.id}`);
    expect(await screen.findByText("Submitted caption")).toBeVisible();
  });

  test("leads from its roof plan to a finding that the draft has dropped", async () => {
    await openLink(link);
    await pressControl(/^Roof plan,/);
    await screen.findByText("Finding 1 · Open lap");

    await pressControl("Open");

    expect(await screen.findByLabelText("Finding 1, opened from the link")).toBeVisible();
  });

  test("keeps the submitted version when the phone learns of the reopening later", async () => {
    const phone = await createSignedInPhone({ reports: [report], photos: [photo] });
    phone.services.network.setIsOnline(false);
    phone.server.updateRecord(report.id, reopenedFields);
    renderApp({ ...phone, initialUrl: link });
    await screen.findByText("Submitted summary");

    await act(async () => phone.services.network.setIsOnline(true));

    await screen.findByText("Being revised.");
    expect(screen.getByText("Submitted summary")).toBeVisible();
  });

  test("shows its author the draft", async () => {
    await openLink(link, USER_ID);
    expect(await screen.findByText("Half-edited summary")).toBeVisible();
  });
});

describe("an offline link to a finding of a later revision", () => {
  async function openLink() {
    const { services, server } = await createSignedInPhone({
      reports: [{ ...report, findings: [] }],
    });
    server.putRecords({ reports: [{ ...report, rev: report.rev + 2 }], photos: [photo] });
    services.network.setIsOnline(false);
    renderApp({ services, initialUrl: `${link}?finding=${finding.id}` });
    await screen.findByText("That finding isn't on your phone yet");
    return services;
  }

  test("survives a restart and opens on reconnecting", async () => {
    const services = await openLink();
    restartApp({ services });
    await screen.findByText("That finding isn't on your phone yet");

    await act(async () => services.network.setIsOnline(true));

    expect(await screen.findByLabelText("Finding 1, opened from the link")).toBeVisible();
  });

  test("offers the version on the phone", async () => {
    await openLink();
    await pressControl("Open the saved version");
    expect(await screen.findByText("Submitted summary")).toBeVisible();
  });
});

test("offers the version on the phone while the app needs an update", async () => {
  const { services } = await createSignedInPhone({ reports: [{ ...report, findings: [] }] });
  services.http.addRoute("*", () => buildErrorReply(426, "update_required"));
  renderApp({ services, initialUrl: `${link}?finding=${finding.id}` });
  await screen.findByText(/^That finding opens after the update/);

  await pressControl("Open the saved version");

  expect(await screen.findByText("Submitted summary")).toBeVisible();
});

test("counts a photo that has not arrived", async () => {
  renderApp({ ...(await createSignedInPhone({ reports: [report] })), initialUrl: link });
  await screen.findByText("1 of 1 photo still uploading");
  expect(screen.queryByText("Photos")).toBeNull();
  expect(screen.getByText("Photo")).toBeVisible();
});

test("waits for a linked photo that has not arrived", async () => {
  const { services, server } = await createSignedInPhone({ reports: [report] });
  renderApp({ services, initialUrl: `${link}?photo=${photo.id}` });
  await screen.findByText("This photo hasn't arrived yet");

  await act(async () => server.putRecords({ photos: [photo] }));

  expect(await screen.findByText(photo.caption)).toBeVisible();
});

test("opens the thread of a comment notification", async () => {
  const { services } = await createSignedInPhone({ reports: [report] });
  services.notifications.setInitialUrl(`${link}#comment-${finding.id}`);
  renderApp({ services });
  expect(await screen.findByPlaceholderText(/comment/i)).toBeVisible();
});

test("reopens the saved stack without the screen whose record is gone", async () => {
  const { services } = await createSignedInPhone({ reports: [report] });
  const routes = [
    { name: "Projects" },
    { name: "Report", params: { reportId: photo.id } },
    { name: "Report", params: { reportId: report.id, findingId: photo.id } },
  ];
  await services.keyValueStore.setItem(`lastRoutes:${USER_ID}`, JSON.stringify(routes));

  renderApp({ services });

  expect(await screen.findByText("Submitted summary")).toBeVisible();
});
