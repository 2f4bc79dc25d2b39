// Requires pdftoppm, from Poppler.
import { execFileSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { getTestLogin, test } from "./support/fixtures";

test("PDF pages and a stamped photo", async ({ server, outputDirectory }) => {
  const client = await server.createApiClient(getTestLogin("admin"));
  const { projects } = await client.http.get("/projects");
  const pullProject = (projectName) =>
    client.pullProject(projects.find(({ name }) => name === projectName).id);
  const { inspections, dailyReports, takeoffs, photos } =
    await pullProject("Northgate Distribution");
  const harborRecords = await pullProject("Harbor Point Medical");
  const reportsByName = {
    inspection: inspections.find(({ claimNumber }) => claimNumber),
    "inspection-draft": inspections.find(({ state }) => state === "draft"),
    "daily-report": dailyReports.find(({ weather }) => weather.precip),
    takeoff: takeoffs.find(({ state }) => state === "final"),
    "repair-report": harborRecords.repairReports[0],
    "inspection-after-repairs": harborRecords.inspections.find(
      ({ resolvedDefectIds }) => resolvedDefectIds.length > 0,
    ),
  };
  await mkdir(outputDirectory, { recursive: true });

  async function downloadFile(url, fileName) {
    const filePath = path.join(outputDirectory, fileName);
    await writeFile(filePath, await client.http.get(url, { responseType: "arraybuffer" }));
    return filePath;
  }

  for (const [name, report] of Object.entries(reportsByName)) {
    const pdfPath = await downloadFile(`/reports/${report.id}/pdf`, `${name}.pdf`);
    execFileSync("pdftoppm", ["-png", "-r", "110", pdfPath, path.join(outputDirectory, name)]);
  }
  const photo = photos.find(({ markup }) => markup?.length > 0);
  await downloadFile(`/media/${photo.id}?size=stamped`, "stamped-photo.jpg");
});
