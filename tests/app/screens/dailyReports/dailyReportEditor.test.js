import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getToday } from "../../../../utils/formatDate";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildDailyReport, buildProject, buildUser } from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";

const previousReport = buildDailyReport({
  state: "submitted",
  date: "2026-06-12",
  workCompleted: "Tore off section A.",
  crew: [{ id: null, trade: "Torch crew", headcount: 6, hours: 9 }],
  materials: [{ id: null, name: "60 mil TPO", qty: 4, unit: "rolls" }],
});

async function openDraft(fields) {
  const draft = buildDailyReport({ date: "2026-06-15", ...fields });
  const phone = await createSignedInPhone({
    user: buildUser({ role: "foreman" }),
    reports: [previousReport, draft],
  });
  renderApp(phone);
  await pressControl(/Harbor Warehouse/);
  await pressControl(/Monday, Jun 15/);
  const waitForStoredDraft = (expected) =>
    waitFor(() => expect(phone.server.getRecord(draft.id)).toMatchObject(expected));
  return { ...phone, waitForStoredDraft };
}

async function pickDate(date) {
  fireEvent(await screen.findByTestId("date-picker"), "change", date);
}

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "dates a new report today in %s",
  async (timeZone) => {
    const phone = await createSignedInPhone({
      user: buildUser({ role: "foreman" }),
      projects: [buildProject({ timeZone })],
    });
    renderApp(phone);
    await pressControl(/Harbor Warehouse/);

    await pressControl("New daily report");
    await enterText("Work completed", "Tear-off");
    const expectedDate = getToday(timeZone);

    await waitFor(() =>
      expect(phone.server.listRecords("dailyReport")).toMatchObject([{ date: expectedDate }]),
    );
  },
);

test("moves the draft to an earlier date", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl("Mon, Jun 15");
  await pickDate("2026-06-13");
  await waitForStoredDraft({ date: "2026-06-13" });
});

test("opens the existing report when its date is picked", async () => {
  await openDraft();
  await screen.findByText("Copy last report");
  await pressControl("Mon, Jun 15");

  await pickDate(previousReport.date);

  await screen.findByText("Share link");
  expect(screen.getByText(previousReport.workCompleted)).toBeVisible();
});

test("copies the last report's crew and material names, but no quantities", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl("Copy last report");
  await waitForStoredDraft({
    crew: [{ trade: "Torch crew", headcount: 6, hours: 9 }],
    materials: [{ name: "60 mil TPO", qty: null, unit: "rolls" }],
    workCompleted: "",
  });
});

test("totals labour hours as the headcount changes", async () => {
  await openDraft({ crew: previousReport.crew });
  await pressControl("Increase Torch crew");
  expect(screen.getByText("· 7 people, 63 h")).toBeVisible();
});

test("suggests a material from the project's history, with its unit", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl("Add material");
  await pressControl("60 mil TPO", "radio");
  await waitForStoredDraft({ materials: [{ name: "60 mil TPO", unit: "rolls" }] });
});

test("refuses a headcount above 200 without blocking sync", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl("Add crew");

  await enterText("People", "240");

  expect(screen.getByText("Enter a crew size from 0 to 200.")).toBeVisible();
  await waitForStoredDraft({ crew: [{ headcount: 1 }] });
});

test("discards a line that was left untouched", async () => {
  await openDraft();
  await pressControl("Add crew");
  await pressControl("Done");
  expect(screen.queryByText("No trade")).toBeNull();
});

test("stores a temperature typed in Fahrenheit in Celsius", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl(/^Weather/);
  await enterText("Temperature (°F)", "41");
  await waitForStoredDraft({ weather: { tempC: 5, source: "manual" } });
});

test("keeps entered precipitation when a dry condition is chosen", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl(/^Weather/);
  await pressControl("Rain or snow fell", "radio");
  await pressControl("Done");

  await pressControl("Cloudy", "radio");

  await waitForStoredDraft({ weather: { summary: "Cloudy", precip: true } });
});

test("keeps the precipitation that a replaced condition implied", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl("Rain", "radio");
  await pressControl("Windy", "radio");
  await waitForStoredDraft({ weather: { summary: "Windy", precip: true } });
});

test("does not query the project's reports on a keystroke", async () => {
  const draft = buildDailyReport();
  const { services } = await createSignedInPhone({ reports: [previousReport, draft] });
  services.network.setIsOnline(false);
  await renderRoute(services, "DailyReportEditor", { reportId: draft.id });
  await screen.findByText("Copy last report");
  const statements = [];
  services.database.setStatementInterceptor((sql) => statements.push(sql));

  await enterText("Work completed", "Tore off");
  await screen.findByText("Saved");

  expect(statements).not.toContainEqual(expect.stringContaining("reports.projectId = ?"));
});

test("keeps a half-filled line across a restart and points it out at review", async () => {
  const { services, waitForStoredDraft } = await openDraft();
  await pressControl("Add delay");
  await pressControl("Access", "radio");
  await pressControl("Done");
  await waitForStoredDraft({ delays: [{ cause: "access", minutes: null }] });

  restartApp({ services });
  await pressControl("Review");

  expect(await screen.findByText("Enter the minutes lost.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Submit report" })).toBeDisabled();
});

test("opens a half-filled line from the review", async () => {
  await openDraft({ delays: [{ id: null, cause: "access", minutes: null, note: "" }] });
  await pressControl("Review");
  await pressControl(/Delays: Access/);
  expect(await screen.findByLabelText("Minutes lost")).toBeVisible();
});

test("leaves out a material without a quantity after saying so", async () => {
  const { waitForStoredDraft } = await openDraft();
  await pressControl("Copy last report");
  await pressControl("Review");
  await screen.findByText("It has no quantity, so it will be left out.");

  await pressControl("Submit report");

  await waitForStoredDraft({ state: "submitted", materials: [] });
});
