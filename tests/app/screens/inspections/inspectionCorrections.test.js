import { screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import {
  buildFinding,
  buildInspection,
  buildProject,
  COLLEAGUE_ID,
} from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";

async function openDraft(routeName, fields) {
  const draft = buildInspection(fields);
  const { services, server } = await createSignedInPhone({ reports: [draft] });
  await renderRoute(services, routeName, { reportId: draft.id });
  return (expected) => waitFor(() => expect(server.getRecord(draft.id)).toMatchObject(expected));
}

test("asks before submitting an inspection with nothing inspected", async () => {
  await openDraft("InspectionReview");
  await pressControl("Submit inspection");
  expect(await screen.findByText("Submit with nothing inspected?")).toBeOnTheScreen();
});

test("keeps No issues when a new finding is left blank", async () => {
  await openDraft("InspectionEditor", { noIssueCategories: ["seam"] });
  await pressControl("Add finding to Seams");
  await pressControl("Done");
  expect(await screen.findByRole("checkbox", { name: "Seams: no issues" })).toBeChecked();
});

test("moves a finding to another section with its defect type", async () => {
  const waitForStoredDraft = await openDraft("InspectionEditor", {
    findings: [buildFinding()],
    noIssueCategories: ["damage"],
  });
  await pressControl(/Open lap/);

  await pressControl(/Listed under/);
  await pressControl("Damage", "radio");

  await waitForStoredDraft({
    findings: [{ category: "damage", defectType: "open_seam" }],
    noIssueCategories: [],
  });
});

test("lists an Other finding under its own title", async () => {
  await openDraft("InspectionEditor");
  await pressControl("Add finding to Repairs");
  await pressControl("More");
  await pressControl("Other", "radio");

  await enterText("Title", "Loose lightning cable");
  await pressControl("Done");

  expect(await screen.findByRole("button", { name: /Loose lightning cable/ })).toBeVisible();
});

test("clears the condition and the purpose with a second tap", async () => {
  const waitForStoredDraft = await openDraft("InspectionDetails", {
    overallCondition: "poor",
    inspectionPurpose: "storm",
  });

  await pressControl("Poor", "radio");
  await pressControl("Storm", "radio");

  await waitForStoredDraft({ overallCondition: null, inspectionPurpose: null });
});

test("marks a project with the user's own reopened reports", async () => {
  const reopened = { isBeingRevised: true, snapshotNumber: 1 };
  const reports = [reopened, { ...reopened, authorId: COLLEAGUE_ID }, {}].map((fields) =>
    buildInspection(fields),
  );
  renderApp(await createSignedInPhone({ reports }));
  expect(await screen.findByText("1 reopened")).toBeVisible();
});

test("says that a closed project's drafts can be finished", async () => {
  renderApp(await createSignedInPhone({ projects: [buildProject({ status: "closed" })] }));
  await pressControl(/Harbor Warehouse/);
  expect(await screen.findByText(/You can finish your drafts/)).toBeVisible();
});
