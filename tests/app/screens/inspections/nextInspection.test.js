import { screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildFinding, buildInspection, buildPhoto } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";

const photo = buildPhoto({ takenAt: "2026-01-02T18:00:00.000Z" });
const earlierFinding = buildFinding({ severity: "high", photoIds: [photo.id] });
const earlierInspection = buildInspection({
  state: "submitted",
  startedAt: "2026-01-05T18:00:00.000Z",
  findings: [earlierFinding],
});

async function openDraft(routeName, fields) {
  const draft = buildInspection(fields);
  const { services, server } = await createSignedInPhone({
    reports: [earlierInspection, draft],
    photos: [photo],
  });
  await renderRoute(services, routeName, { reportId: draft.id });
  return (expected) => waitFor(() => expect(server.getRecord(draft.id)).toMatchObject(expected));
}

test("adds a finding for Worse and invites a new photo", async () => {
  const waitForStoredDraft = await openDraft("InspectionEditor");
  await pressControl(/From earlier visits/);

  await pressControl("Worse", "radio");

  expect(await screen.findByRole("button", { name: "New photo" })).toBeOnTheScreen();
  await waitForStoredDraft({ findings: [{ defectId: earlierFinding.id, trend: "worse" }] });
});

test("asks for today's severity of a defect that is worse", async () => {
  const finding = buildFinding({ defectId: earlierFinding.id, trend: "worse", severity: "low" });
  const waitForStoredDraft = await openDraft("EarlierDefects", { findings: [finding] });

  await pressControl(/Medium/, "radio");

  await waitForStoredDraft({ findings: [{ severity: "medium" }] });
});

test("dates an earlier photo by its own time", async () => {
  await openDraft("EarlierDefects");
  expect(await screen.findByText("Jan 2, 2026")).toBeOnTheScreen();
});

test("restores an edited finding that Gone has removed", async () => {
  const finding = buildFinding({ defectId: earlierFinding.id, trend: "worse", note: "Wet now" });
  await openDraft("EarlierDefects", { findings: [finding] });
  await pressControl("Gone", "radio");

  await pressControl("Undo");

  expect(await screen.findByRole("radio", { name: "Worse", checked: true })).toBeOnTheScreen();
});

test("lists a skipped defect as not checked in the report", async () => {
  await openDraft("InspectionReview", { noIssueCategories: ["damage"] });
  await screen.findByText("1 earlier defect will show as not checked");

  await pressControl("Submit inspection");

  expect(await screen.findByText("Not checked")).toBeOnTheScreen();
});

test("takes the insurer of a storm inspection", async () => {
  const waitForStoredDraft = await openDraft("InspectionDetails");
  await pressControl("Storm", "radio");

  await enterText("Insurer", "Lakeshore Mutual");

  await waitForStoredDraft({ insurerName: "Lakeshore Mutual" });
});

test("opens a submitted finding's history", async () => {
  const { services } = await createSignedInPhone({ reports: [earlierInspection], photos: [photo] });
  await renderRoute(services, "Report", { reportId: earlierInspection.id });

  await pressControl("History of finding 1");

  expect(await screen.findByText(/^Found/)).toBeOnTheScreen();
});
