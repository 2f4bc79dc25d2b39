import { analyzeAllPhotos, openAnalysis } from "../../tests/e2e/support/analysis";
import { getButton } from "../../tests/e2e/support/camera";
import { expect, test } from "./support/fixtures";

const FILE_NAMES = [
  "rusted-coping.jpg",
  "blocked-drain.jpg",
  "rooftop-unit.jpg",
  "ponding.jpg",
  "split.jpg",
  "blister.jpg",
  "overview-1.jpg",
];
const LARGE_TEXT = { textScale: 2, variants: ["light-320"] };

/** Holds the page's pulls until the returned function is called. */
async function suspendPulls(page) {
  let resumePulls;
  const pullsResumed = new Promise((resolve) => {
    resumePulls = resolve;
  });
  await page.route(/\/sync\?/, (route) => pullsResumed.then(() => route.continue()));
  return resumePulls;
}

test("selection and review", async ({ page, phone, server, captureState }) => {
  await openAnalysis({ server, phone, fileNames: FILE_NAMES, creditBalance: 5 });
  await getButton(page, "Select all").click();
  await captureState("not-enough-credits");
  await captureState("not-enough-credits-large-text", LARGE_TEXT);

  for (const index of [4, 5, 6]) await page.getByRole("checkbox").nth(index).click();
  await captureState("price");
  await phone.setOffline(true);
  await captureState("offline");
  await phone.setOffline(false);

  // Without pulls, the job stays in the state of the confirmation's reply.
  const resumePulls = await suspendPulls(page);
  await getButton(page, "Start for 4 credits").click();
  await expect(page.getByText("Checking 4 photos")).toBeVisible();
  await captureState("progress");
  await getButton(page, "Back to inspection").click();
  await getButton(page, "Review").click();
  await captureState("review-step-while-running");
  await getButton(page, /AI is still checking photos/).click();
  resumePulls();

  // A click on a guarded button would scroll the photo out of the picture.
  await expect(getButton(page, "Accept")).toBeVisible();
  await expect(page.getByTestId("double-tap-guard")).toHaveCount(0);
  await getButton(page, "Accept").click();
  await captureState("accept-unclassified");
  await page.getByRole("radio").first().click();
  await page.getByRole("radio", { name: "Medium" }).click();
  await captureState("accept");
  await getButton(page, "Add finding").click();
  await getButton(page, "Accept").click();
  await page.getByRole("dialog").getByText("More").click();
  await page.getByRole("radio", { name: "Rust", exact: true }).click();
  await expect(getButton(page, "Keep as finding 1")).toBeVisible();
  await captureState("accept-duplicate");
  await getButton(page, "Close").click();
  await getButton(page, "Dismiss").click();
  await expect(page.getByText("Dismissed")).toBeVisible();
  await captureState("review");
  await captureState("review-large-text", LARGE_TEXT);

  await getButton(page, "Check more photos").click();
  await page.getByRole("checkbox").nth(1).click();
  await captureState("partly-checked");
  await getButton(page, "Start for 1 credit").click();
  await page.getByRole("heading", { name: /· 1 photo/ }).scrollIntoViewIfNeeded();
  await captureState("earlier-jobs");
  await getButton(page, "Edit").click();
  await captureState("edit");
});

test("enlarged suggestion", async ({ page, phone, server, captureState }) => {
  await openAnalysis({ server, phone, fileNames: ["rusted-coping.jpg"] });
  await analyzeAllPhotos(page);
  await expect(getButton(page, "Accept")).toBeVisible();
  await getButton(page, /^Photo/)
    .first()
    .click();
  await expect(getButton(page, "Photo options")).toBeVisible();
  await captureState("enlarged");
});

test("photos that another phone has sent", async ({ page, phone, server, captureState }) => {
  const { apiClient, inspection } = await openAnalysis({ server, phone, fileNames: ["split.jpg"] });
  await getButton(page, "Select all").click();
  await suspendPulls(page);
  const { id: inspectionId, photoIds } = inspection;
  const { jobId } = await apiClient.http.post("/analysis/quote", { inspectionId, photoIds });
  await apiClient.http.post(`/analysis/${jobId}/confirm`);

  await getButton(page, "Start for 1 credit").click();
  await expect(page.getByText("already sent to AI")).toBeVisible();
  await captureState("already-analyzed");
});

test("failure", async ({ page, phone, server, captureState }) => {
  await openAnalysis({ server, phone, fileNames: FILE_NAMES.slice(0, 2), isDetectorFailing: true });
  await analyzeAllPhotos(page);
  await expect(getButton(page, "Try again")).toBeVisible({ timeout: 90_000 });
  await captureState("refunded");
});

test("empty result", async ({ page, phone, server, captureState }) => {
  await openAnalysis({ server, phone, fileNames: ["overview-2.jpg"] });
  await analyzeAllPhotos(page);
  await expect(page.getByText("Nothing was flagged")).toBeVisible();
  await captureState("nothing-flagged");
});

test("no photos", async ({ phone, server, captureState }) => {
  await openAnalysis({ server, phone, fileNames: [] });
  await captureState("no-photos");
});
