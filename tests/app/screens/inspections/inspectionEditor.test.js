import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import ChecklistCell from "../../../../components/inspections/ChecklistCell";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import {
  buildComment,
  buildFinding,
  buildInspection,
  buildPhoto,
  COLLEAGUE_ID,
  RECORD_TIME,
} from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import { enterText, pressControl } from "../../../support/userActions";

async function openDraft(fields) {
  const draft = buildInspection(fields);
  const phone = await createSignedInPhone({ reports: [draft] });
  renderApp(phone);
  await pressControl(/Harbor Warehouse/);
  await pressControl(/Roof inspection/);
  const waitForStoredDraft = (expected) =>
    waitFor(() => expect(phone.server.getRecord(draft.id)).toMatchObject(expected));
  return { ...phone, draft, waitForStoredDraft };
}

test("marks a section as having no issues", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl("Repairs: no issues", "checkbox");
  await waitForStoredDraft({ noIssueCategories: ["repair"] });
});

test("saves a finding with its defect type's recommendation", async () => {
  const { waitForStoredDraft } = await openDraft();

  await pressControl("Add finding to Seams");
  await pressControl("Fishmouth", "radio");
  await pressControl("High", "radio");
  await enterText("Note", "Near the hatch");

  await waitForStoredDraft({
    findings: [
      {
        category: "seam",
        defectType: "fishmouth",
        severity: "high",
        note: "Near the hatch",
        recommendation: "Cut flat; patch",
      },
    ],
  });
});

test("keeps the user's recommendation when the defect type changes", async () => {
  const { waitForStoredDraft } = await openDraft({
    findings: [buildFinding({ recommendation: "Call the maker" })],
  });
  await pressControl(/Open lap/);
  await pressControl("Fishmouth", "radio");
  await waitForStoredDraft({
    findings: [{ defectType: "fishmouth", recommendation: "Call the maker" }],
  });
});

test("stores an extent typed in feet and inches", async () => {
  const { waitForStoredDraft } = await openDraft({ findings: [buildFinding()] });

  await pressControl(/Open lap/);
  await pressControl("Extent");
  await enterText("How much?", `6'6"`);
  await pressControl("Save extent");

  await waitForStoredDraft({ findings: [{ qty: 6.5, unit: "ft" }] });
});

test("discards a finding that was left blank", async () => {
  await openDraft();
  await pressControl("Add finding to Seams");
  await pressControl("Done");
  expect(await screen.findByRole("checkbox", { name: "Seams: no issues" })).not.toBeChecked();
});

test("restores a deleted finding with its number", async () => {
  await openDraft({ findings: [buildFinding(), buildFinding({ defectType: "fishmouth" })] });
  await pressControl(/Open lap/);
  await pressControl("Delete finding");

  await pressControl("Undo");

  await pressControl(/Open lap/);
  expect(await screen.findByText("Finding 1")).toBeVisible();
});

test("deletes a draft", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl("Delete draft");
  await waitForStoredDraft({ deletedAt: expect.any(String) });
});

test("restores a deleted draft", async () => {
  await openDraft();
  await pressControl("Delete draft");
  await screen.findByText("No inspections yet");
  await pressControl("Undo");
  expect(await screen.findByText("Roof inspection")).toBeVisible();
});

test("blocks submitting while a finding has no severity", async () => {
  await openDraft({ findings: [buildFinding({ severity: null })] });
  await pressControl("Review");
  await screen.findByText("Finding 1 needs a severity");
  expect(screen.getByRole("button", { name: "Submit inspection" })).toBeDisabled();
});

test("submits with the details entered at review", async () => {
  const { waitForStoredDraft } = await openDraft();

  await pressControl("Review");
  await pressControl("Fair", "radio");
  await pressControl("Storm", "radio");
  await pressControl("Membrane: Not set");
  fireEvent(screen.getByLabelText("Membrane"), "valueChange", 1, 1);
  await enterText("Summary", "Serviceable.");
  await pressControl("Submit inspection");
  await pressControl("Submit anyway");

  await waitForStoredDraft({
    state: "submitted",
    overallCondition: "fair",
    inspectionPurpose: "storm",
    membraneType: "tpo",
    summary: "Serviceable.",
  });
});

test("says when the link of a report submitted offline will work", async () => {
  const { services } = await openDraft({ noIssueCategories: ["seam"] });
  await act(async () => services.network.setIsOnline(false));
  await pressControl("Review");
  await pressControl("Submit inspection");

  await pressControl("Share link");

  expect(await screen.findByText(/The link will work once this phone has signal/)).toBeVisible();
});

test("opens a colleague's draft without editing controls", async () => {
  await openDraft({ authorId: COLLEAGUE_ID });
  await screen.findByText(/This hasn't been submitted yet/);
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

test("turns read-only when the draft is submitted from another phone", async () => {
  const { server, draft } = await openDraft();
  await screen.findByText("Review");
  server.updateRecord(draft.id, { state: "submitted", submittedAt: RECORD_TIME });
  expect(await screen.findByText("Only an admin can reopen it for changes.")).toBeVisible();
});

test("re-renders only the edited row while typing among 200 findings", async () => {
  const findings = Array.from({ length: 200 }, (_, index) =>
    buildFinding(index === 2 ? { defectType: "fishmouth" } : {}),
  );
  const { server, draft } = await openDraft({ findings });
  await pressControl(/Fishmouth/);
  await screen.findByLabelText("Note");
  // A row that renders again gives its cell a new props object.
  const getCellProps = () => screen.UNSAFE_getAllByType(ChecklistCell).map((cell) => cell.props);
  const initialProps = getCellProps();

  await enterText("Note", "Open at the edge");
  await waitFor(() => expect(server.getRecord(draft.id).findings[2].note).toBe("Open at the edge"));

  expect(getCellProps().filter((props) => !initialProps.includes(props))).toHaveLength(1);
});

test("points to the unsent work of a project that was taken away", async () => {
  const { services, server } = await openDraft();
  await screen.findByText("Review");
  await act(async () => services.network.setIsOnline(false));
  await pressControl("Repairs: no issues", "checkbox");
  await screen.findByText("Saved");
  server.setState({ projects: [] });

  await act(async () => services.network.setIsOnline(true));
  await pressControl("Go to projects");

  await screen.findByText("No projects assigned yet");
  expect(await screen.findByText("You're no longer on Harbor Warehouse.")).toBeVisible();
});

describe("after a restart", () => {
  test("reopens the last screen with its back stack", async () => {
    const { services } = await openDraft({ findings: [buildFinding()] });
    await pressControl(/Open lap/);
    await screen.findByText("Finding 1");

    restartApp({ services });
    await pressControl("Done");

    expect(await screen.findByRole("button", { name: "Review" })).toBeVisible();
  });

  test("opens the project when the last screen's record is gone", async () => {
    const { services, server, draft } = await openDraft();
    await screen.findByText("Review");
    server.updateRecord(draft.id, { deletedAt: RECORD_TIME });
    await screen.findByText("This report is no longer here");

    restartApp({ services });

    expect(await screen.findByText("No inspections yet")).toBeVisible();
  });
});

test("shows the admin's reason on a reopened draft", async () => {
  await openDraft({ isBeingRevised: true, snapshotNumber: 1, reopenReason: "Wrong roof section" });
  expect(await screen.findByText(/Wrong roof section/)).toBeVisible();
});

test("opens a colleague's comment from the draft", async () => {
  const draft = buildInspection();
  const comment = buildComment({ reportId: draft.id, authorId: COLLEAGUE_ID, text: "Check RTU-3" });
  renderApp(await createSignedInPhone({ reports: [draft], comments: [comment] }));
  await pressControl(/Harbor Warehouse/);
  await pressControl(/Roof inspection/);

  await pressControl(/1 comment/);

  expect(await screen.findByText("Check RTU-3")).toBeVisible();
});

test("collapses a long list of review issues", async () => {
  await openDraft({ findings: Array.from({ length: 6 }, () => buildFinding()) });
  await pressControl("Review");
  await screen.findByText("Finding 1 has no photo");
  expect(screen.queryByText("Finding 6 has no photo")).toBeNull();

  await pressControl("Show 4 more");

  expect(await screen.findByText("Finding 6 has no photo")).toBeVisible();
});

test("opens the overview photos for sorting from the top of the checklist", async () => {
  const photo = buildPhoto();
  const draft = buildInspection({ photoIds: [photo.id] });
  renderApp(await createSignedInPhone({ reports: [draft], photos: [photo] }));
  await pressControl(/Harbor Warehouse/);
  await pressControl(/Roof inspection/);

  await pressControl(/1 overview photo/);

  expect(await screen.findByRole("checkbox", { name: /^Photo/ })).toBeVisible();
});
