import { act, screen, waitFor, within } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import {
  buildAnalysisJob,
  buildFinding,
  buildInspection,
  buildObservation,
  buildPhoto,
} from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { pressControl } from "../../../support/userActions";
import { emitLayout } from "../photos/photoScreens";

const photo = buildPhoto();
const rust = buildObservation({ photoId: photo.id, label: "rust" });
const ponding = buildObservation({ photoId: photo.id, label: "ponding_water" });
const ACCEPTED_RUST = {
  jobFields: { observations: [{ ...rust, status: "accepted" }] },
  inspectionFields: {
    photoIds: [],
    findings: [
      buildFinding({
        observationId: rust.id,
        defectType: "corrosion",
        note: "RTU-3",
        photoIds: [photo.id],
      }),
    ],
  },
};

async function renderReview({ jobFields, inspectionFields, routeName = "AnalysisReview" } = {}) {
  const inspection = buildInspection({ photoIds: [photo.id], ...inspectionFields });
  const job = buildAnalysisJob({
    inspectionId: inspection.id,
    photoIds: [photo.id],
    observations: [rust, ponding],
    ...jobFields,
  });
  const { services, server } = await createSignedInPhone({
    reports: [inspection],
    photos: [photo],
    analysisJobs: [job],
  });
  await renderRoute(services, routeName, { reportId: inspection.id });
  return {
    setIsOnline: (isOnline) => act(async () => services.network.setIsOnline(isOnline)),
    updateJob: (changes) => act(async () => server.updateRecord(job.id, changes)),
    getStoredInspection: () => server.getRecord(inspection.id),
    getStoredStatuses: () => server.getRecord(job.id).observations.map(({ status }) => status),
  };
}

async function acceptSuggestion() {
  await pressControl("Accept");
  await pressControl("High", "radio");
  await pressControl("Add finding");
}

test("an observation accepted offline syncs as a finding with its region", async () => {
  const { setIsOnline, getStoredInspection, getStoredStatuses } = await renderReview({
    inspectionFields: { noIssueCategories: ["seam", "condition"] },
  });
  await screen.findByText("Possible rust");
  await setIsOnline(false);

  await acceptSuggestion();
  await screen.findByText("Added as finding 1");
  await setIsOnline(true);

  await waitFor(() => expect(getStoredStatuses()).toEqual(["accepted", "pending"]));
  await waitFor(() => expect(getStoredInspection().findings).toHaveLength(1));
  expect(getStoredInspection()).toMatchObject({
    noIssueCategories: ["seam"],
    findings: [
      {
        source: "ai_accepted",
        observationId: rust.id,
        category: "condition",
        defectType: "corrosion",
        severity: "high",
        photoIds: [photo.id],
        aiRegion: { photoId: photo.id, ...rust.region },
      },
    ],
  });
});

test("accepting moves an overview photo into the finding", async () => {
  const { getStoredInspection } = await renderReview();

  await acceptSuggestion();

  await waitFor(() =>
    expect(getStoredInspection()).toMatchObject({
      photoIds: [],
      findings: [{ photoIds: [photo.id] }],
    }),
  );
});

test("the enlarged photo of a suggestion shows its region", async () => {
  await renderReview();

  await pressControl(/^Photo/);
  await emitLayout("photo-gallery");

  const gallery = within(screen.getByTestId("photo-gallery"));
  expect(
    await gallery.findByTestId("ai-region", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("a suggestion is numbered within its photo, and shows no uncalibrated score", async () => {
  await renderReview();

  expect(await screen.findByText("Area 2 of 2")).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test("accepting requires a severity", async () => {
  await renderReview();

  await pressControl("Accept");

  expect(await screen.findByRole("button", { name: "Choose a severity" })).toBeDisabled();
});

test("editing files the suggestion under another defect type and opens the finding", async () => {
  await renderReview();

  await pressControl("Edit");
  await pressControl("Damage", "radio");
  await pressControl("Hail impact", "radio");
  await pressControl("Low", "radio");
  await pressControl("Add and open finding");

  expect(await screen.findByText("From an AI suggestion")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Hail impact" })).toBeChecked();
});

test("dismissing adds no finding and opens the next suggestion", async () => {
  const { getStoredInspection, getStoredStatuses } = await renderReview();

  await pressControl("Dismiss");

  await waitFor(() => expect(getStoredStatuses()).toEqual(["dismissed", "pending"]));
  expect(getStoredInspection().findings).toEqual([]);
  expect(screen.getByRole("button", { name: "Accept" })).toBeOnTheScreen();
});

test("undo removes the finding and keeps the photo in the inspection", async () => {
  const { getStoredInspection, getStoredStatuses } = await renderReview(ACCEPTED_RUST);

  await pressControl("Undo: Rust");

  await waitFor(() => expect(getStoredStatuses()).toEqual(["pending"]));
  await waitFor(() =>
    expect(getStoredInspection()).toMatchObject({ findings: [], photoIds: [photo.id] }),
  );
});

test("a finding removed by undo can be put back with its note", async () => {
  await renderReview(ACCEPTED_RUST);
  await pressControl("Undo: Rust");

  await pressControl("Put back");
  await pressControl(/Added as finding 1/);

  expect(await screen.findByDisplayValue("RTU-3")).toBeOnTheScreen();
});

test("an observation whose finding was deleted counts as dismissed", async () => {
  await renderReview({ jobFields: ACCEPTED_RUST.jobFields });

  expect(await screen.findByText("Dismissed")).toBeOnTheScreen();
});

test("an observation of an unknown class can be accepted", async () => {
  await renderReview({ jobFields: { observations: [{ ...rust, label: "hail" }] } });

  await pressControl("Accept");
  await pressControl("Open lap", "radio");
  await pressControl("High", "radio");
  await pressControl("Add finding");

  expect(await screen.findByText("Added as finding 1")).toBeOnTheScreen();
});

test("suggestions on a photo that left the inspection are not offered", async () => {
  await renderReview({ inspectionFields: { photoIds: [] } });

  expect(await screen.findByText("Nothing left to review")).toBeOnTheScreen();
});

test("an empty result says that it is no proof of a sound roof", async () => {
  await renderReview({ jobFields: { observations: [] } });

  expect(await screen.findByText("Nothing was flagged")).toBeOnTheScreen();
  expect(screen.getByText(/no proof of a sound roof/)).toBeOnTheScreen();
});

test("a refunded job offers a retry with the same photos", async () => {
  await renderReview({ jobFields: { state: "refunded", observations: [] } });
  await screen.findByText("1 credit refunded");

  await pressControl("Try again");

  expect(await screen.findByRole("button", { name: "Start for 1 credit" })).toBeEnabled();
});

test("a submitted inspection takes no decisions", async () => {
  await renderReview({ inspectionFields: { state: "submitted" } });

  expect(await screen.findByText("This report is submitted")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

test("the review step points out a job that is still running", async () => {
  await renderReview({
    routeName: "InspectionReview",
    jobFields: { state: "running", observations: [] },
  });

  expect(await screen.findByText("AI is still checking photos")).toBeOnTheScreen();
});

test("the editor's card follows the job to its suggestions", async () => {
  const { updateJob } = await renderReview({
    routeName: "InspectionEditor",
    jobFields: { state: "running", observations: [] },
  });
  await screen.findByText("0 of 1 checked");

  await updateJob({ state: "done", observations: [rust, ponding] });
  await pressControl(/2 AI suggestions to review/);

  expect(await screen.findByText("Possible rust")).toBeOnTheScreen();
});

describe("a suggestion that a finding on its photo already reports", () => {
  const finding = buildFinding({ defectType: "corrosion", photoIds: [photo.id] });

  async function acceptDuplicate() {
    const review = await renderReview({ inspectionFields: { photoIds: [], findings: [finding] } });
    await pressControl("Accept");
    await pressControl("Keep as finding 1");
    await screen.findByText("Same as finding 1");
    const waitForLinks = (linkedObservationIds) =>
      waitFor(() =>
        expect(review.getStoredInspection().findings).toMatchObject([
          { id: finding.id, linkedObservationIds },
        ]),
      );
    await waitForLinks([rust.id]);
    return { ...review, waitForLinks };
  }

  test("is accepted without a second finding", async () => {
    const { getStoredStatuses } = await acceptDuplicate();
    await waitFor(() => expect(getStoredStatuses()).toEqual(["accepted", "pending"]));
  });

  test("keeps the finding when it is undone", async () => {
    const { waitForLinks } = await acceptDuplicate();
    await pressControl("Undo: Rust");
    await waitForLinks([]);
  });
});

describe("an unclassified suggestion", () => {
  const observation = buildObservation({
    photoId: photo.id,
    label: "unclassified",
    likelyLabels: ["blister", "rust"],
  });
  const renderUnclassified = () => renderReview({ jobFields: { observations: [observation] } });

  test("is worth a closer look", async () => {
    await renderUnclassified();

    expect(await screen.findByText("Worth a closer look")).toBeOnTheScreen();
  });

  test("offers the likely defect types first", async () => {
    await renderUnclassified();

    await pressControl("Accept");

    const [first, second] = within(screen.getByLabelText("What did you find?")).getAllByRole(
      "radio",
    );
    expect(first).toHaveTextContent(/Blister/);
    expect(second).toHaveTextContent(/Rust|Corrosion/);
  });

  test("cannot be added without a defect type", async () => {
    await renderUnclassified();

    await pressControl("Accept");
    await pressControl("High", "radio");

    expect(screen.getByRole("button", { name: "Choose what you found" })).toBeDisabled();
  });
});
