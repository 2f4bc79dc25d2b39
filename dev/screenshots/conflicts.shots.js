import { editFindingOffline } from "../../tests/e2e/support/conflicts";
import { expect, test } from "./support/fixtures";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

test("conflict copy", async ({ page, phone, server, org, captureState }) => {
  const { editOnServer } = await editFindingOffline({ phone, server, org });
  await editOnServer();
  await phone.setOffline(false);
  await expect(getButton(page, "View")).toBeVisible();
  await captureState("notice");

  await getButton(page, "View").click();
  await expect(getButton(page, "Keep as new draft")).toBeVisible();
  await captureState("copy");
  await captureState("copy-large-text", { textScale: 2, variants: ["dark-320"] });

  await getButton(page, "Discard").click();
  await expect(getButton(page, "Discard mine")).toBeVisible();
  await captureState("discard");
});

test("rejected record", async ({ page, phone, server, org, captureState }) => {
  await editFindingOffline({ phone, server, org });
  const error = { code: "validation_failed", fields: { "inspection.findings.0.note": [] } };
  await page.route("**/sync", (route) => route.fulfill({ status: 422, json: { error } }));
  await phone.setOffline(false);

  await getButton(page, "View").click();
  await expect(getButton(page, "Fix it")).toBeVisible();
  await captureState("rejection");
});
