import { acceptSuggestion, analyzeAllPhotos, openAnalysis } from "./support/analysis";
import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";

const FILE_NAMES = ["rusted-coping.jpg", "split.jpg", "blocked-drain.jpg", "ponding.jpg"];

async function fetchBalance(apiClient) {
  return (await apiClient.http.get("/me")).org.creditBalance;
}

test("acceptance check 4: four photos cost 4 of 5 credits", async ({ page, phone, server }) => {
  const { apiClient } = await openAnalysis({
    server,
    phone,
    fileNames: FILE_NAMES,
    creditBalance: 5,
  });

  await getButton(page, "Select all").click();
  await expect(page.getByText("4 credits", { exact: true })).toBeVisible();
  expect(await fetchBalance(apiClient)).toBe(5);
  await getButton(page, "Start for 4 credits").click();
  await expect(page.getByRole("heading", { name: "AI suggestions" })).toBeVisible();
  await getButton(page, "Check more photos").click();

  await expect(page.getByText("1 credit", { exact: true })).toBeVisible();
  expect(await fetchBalance(apiClient)).toBe(1);
});

test("acceptance check 5: three photos cannot start on 2 credits", async ({
  page,
  phone,
  server,
}) => {
  await openAnalysis({ server, phone, fileNames: FILE_NAMES, creditBalance: 2 });

  for (const index of [0, 1, 2]) await page.getByRole("checkbox").nth(index).click();

  await expect(getButton(page, "Start for 3 credits")).toBeDisabled();
  await expect(page.getByText("Not enough credits", { exact: true })).toBeVisible();
});

test("acceptance check 6: a failed analysis is refunded", async ({ page, phone, server }) => {
  const { apiClient, inspection } = await openAnalysis({
    server,
    phone,
    fileNames: FILE_NAMES,
    creditBalance: 5,
    isDetectorFailing: true,
  });

  await analyzeAllPhotos(page);

  // The worker retries once before it gives up.
  await expect(page.getByText("4 credits refunded", { exact: true })).toBeVisible({
    timeout: 90_000,
  });
  const { analysisJobs } = await apiClient.pullProject(inspection.projectId);
  expect(analysisJobs).toMatchObject([{ state: "refunded" }]);
  expect(await fetchBalance(apiClient)).toBe(5);
});

test("acceptance check 7: an accepted observation is in the submitted report", async ({
  page,
  phone,
  server,
}) => {
  const { apiClient, inspection } = await openAnalysis({ server, phone, fileNames: FILE_NAMES });
  await analyzeAllPhotos(page);

  await acceptSuggestion(page, "Medium");
  await getButton(page, "Back to inspection").click();
  await getButton(page, "Review").click();
  await getButton(page, "Submit inspection").click();

  await expect(page.getByText("AI suggestion, accepted by the inspector")).toBeVisible();
  const fetchRecords = () => apiClient.pullProject(inspection.projectId);
  await expect.poll(fetchRecords).toMatchObject({ inspections: [{ snapshotNumber: 1 }] });
  const { inspections, analysisJobs } = await fetchRecords();
  const [{ id, photoId, region }] = analysisJobs[0].observations;
  expect(inspections[0].findings).toMatchObject([
    {
      source: "ai_accepted",
      severity: "medium",
      observationId: id,
      aiRegion: { photoId, ...region },
    },
  ]);
});

test("an unclassified flag becomes a finding of the chosen type", async ({
  page,
  phone,
  server,
}) => {
  const fileNames = ["puncture.jpg"];
  const { apiClient, inspection } = await openAnalysis({ server, phone, fileNames });
  await analyzeAllPhotos(page);
  await expect(page.getByText("Worth a closer look")).toBeVisible();

  await getButton(page, "Accept").click();
  await page.getByRole("radio", { name: "Puncture" }).click();
  await page.getByRole("radio", { name: "High" }).click();
  await getButton(page, "Add finding").click();

  await expect
    .poll(() => apiClient.pullProject(inspection.projectId))
    .toMatchObject({
      analysisJobs: [{ observations: [{ label: "unclassified", status: "accepted" }] }],
      inspections: [
        { findings: [{ source: "ai_accepted", defectType: "puncture", category: "damage" }] },
      ],
    });
});
