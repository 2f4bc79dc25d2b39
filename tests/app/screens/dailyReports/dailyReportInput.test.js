import { screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildDailyReport, buildUser } from "../../../support/factories";
import { renderApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";

const MATERIALS = [{ id: null, name: "60 mil TPO", qty: 4, unit: "rolls" }];

async function openDraft(fields) {
  const draft = buildDailyReport(fields);
  const { services, server } = await createSignedInPhone({ reports: [draft] });
  await renderRoute(services, "DailyReportEditor", { reportId: draft.id });
  return {
    waitForStoredDraft: (expected) =>
      waitFor(() => expect(server.getRecord(draft.id)).toMatchObject(expected)),
  };
}

test("keeps a material's unit while its name is edited", async () => {
  const { waitForStoredDraft } = await openDraft({
    materials: [{ ...MATERIALS[0], name: "Membrane" }],
  });
  await pressControl("Membrane");
  await enterText("Material", "Membrane, grey");
  await waitForStoredDraft({ materials: [{ name: "Membrane, grey", unit: "rolls" }] });
});

test("keeps the earlier temperature and disables Done while the new one is invalid", async () => {
  const { waitForStoredDraft } = await openDraft({
    weather: { ...buildDailyReport().weather, tempC: 5 },
  });
  await pressControl(/^Weather/);
  await enterText("Temperature (°F)", "50");
  await waitForStoredDraft({ weather: { tempC: 10 } });

  await enterText("Temperature (°F)", "500");

  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  await waitForStoredDraft({ weather: { tempC: 5 } });
});

test("says under a material's row which quantity an invalid one leaves", async () => {
  await openDraft({ materials: MATERIALS });
  await enterText("Quantity of 60 mil TPO", "x");
  expect(screen.getByText("Enter a quantity as a number. It is still 4 rolls.")).toBeVisible();
});

test("offers an earlier day before the first report", async () => {
  renderApp(await createSignedInPhone({ user: buildUser({ role: "foreman" }) }));
  await pressControl(/Harbor Warehouse/);
  expect(await screen.findByText("Report an earlier day")).toBeVisible();
});
