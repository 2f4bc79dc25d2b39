import { getButton, openPhotosTab } from "../../tests/e2e/support/camera";
import { dragPointer, getPointIn } from "../../tests/e2e/support/gestures";
import { goBack, typeSides } from "../../tests/e2e/support/roof";
import { expect, getDemoPhotoPath, getTestLogin, test } from "./support/fixtures";

const getRadio = (page, name) => page.getByRole("radio", { name });

async function tapPlan(page, fractions) {
  const { x, y } = await getPointIn(page.getByTestId("roof-plan").last(), fractions);
  await page.mouse.click(x, y);
}

test("seeded roof", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("inspector"));
  await page.getByText("Northgate Distribution").first().click();
  await expect(page.getByText(/^3 sections/)).toBeVisible();
  await phone.setOffline(true);
  await captureState("card");

  await page.getByText(/^3 sections/).click();
  await expect(page.getByTestId("own-position")).toBeAttached();
  await captureState("roof");
  await getButton(page, "Edit").click();
  await captureState("edit-menu");
  await getButton(page, "Close").click();
  await getRadio(page, "Photos").click();
  await captureState("roof-photos");

  await page.getByRole("button", { name: /^Roof plan,/ }).click();
  await expect(getButton(page, "Find this spot")).toBeVisible();
  await captureState("plan");
  await captureState("plan-large-text", { textScale: 2 });
  await getButton(page, "Move pin").click();
  await captureState("move-pin");
  await getButton(page, "Cancel").click();
  await getButton(page, "Find this spot").click();
  await captureState("find-spot");
});

test("roof editors", async ({ page, phone, org, captureState }) => {
  await phone.updateSettings({ lat: org.project.lat, lng: org.project.lng });
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await page.getByText("Outline the roof").click();
  await captureState("empty");

  await getButton(page, "Outline a section").click();
  await getRadio(page, "Walk it").click();
  await page.getByRole("button", { name: /^Add corner here/ }).click();
  await captureState("outline-walk");
  await getRadio(page, "Measure").click();
  await getRadio(page, "Other").click();
  for (const length of ["120", "60"]) {
    await page.getByRole("textbox", { name: "Length" }).fill(length);
    await getButton(page, "Next side").click();
  }
  await getRadio(page, "Turn left").click();
  await page.getByRole("textbox", { name: "Length" }).fill("45");
  await captureState("outline-other");
  await getButton(page, "Close outline").click();
  await getRadio(page, "L shape").click();
  await page.getByRole("button", { name: /^Side 1,/ }).click();
  await captureState("outline-side");
  await getButton(page, "Close").click();
  await typeSides(page, [180, 80, 96, 120]);
  await captureState("outline");
  await captureState("outline-large-text", { textScale: 2 });
  await getButton(page, "Move the outline").click();
  const turnHandle = await getPointIn(getButton(page, "Turn the outline"));
  await dragPointer(page, turnHandle, { x: turnHandle.x, y: turnHandle.y - 14 });
  await captureState("outline-turned");

  await getButton(page, "Done").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Warehouse");
  await captureState("section");
  await page.getByRole("textbox", { name: "Year installed" }).fill("16");
  await getButton(page, "Done").click();
  await captureState("section-invalid-year");
  await getButton(page, "Leave").click();

  await page.getByRole("button", { name: /^Landmarks/ }).click();
  await getRadio(page, "Rooftop unit").click();
  await tapPlan(page, [0.4, 0.4]);
  await expect(page.getByRole("textbox", { name: "Label" })).toHaveValue("RTU-1");
  await captureState("landmarks");
  await goBack(page);

  await page.getByRole("button", { name: /^Background picture/ }).click();
  await captureState("background-empty");
  await phone.pickPhotos([getDemoPhotoPath("overview-1.jpg")], () =>
    getButton(page, "From library").click(),
  );
  await expect(page.getByText("Point 1 of 2.")).toBeVisible();
  await tapPlan(page, [0.3, 0.35]);
  await captureState("background-points");
  await getButton(page, "Type coordinates").click();
  await captureState("background-coordinates");
  await getButton(page, "Close").click();
  await getRadio(page, "By hand").click();
  await getButton(page, "Turn 15° right").click();
  await captureState("background-manual");
  await getButton(page, "Done").click();

  await getButton(page, "Add a section").click();
  await getRadio(page, "Trace").click();
  for (const fractions of [
    [0.2, 0.2],
    [0.8, 0.2],
    [0.2, 0.65],
    [0.8, 0.65],
  ]) {
    await tapPlan(page, fractions);
  }
  await getButton(page, "Corner 4").click();
  await expect(page.getByText(/Two sides cross/)).toBeVisible();
  await captureState("outline-crossing");
});

test("a viewer's roof", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("viewer"));
  await page.getByText("Northgate Distribution").first().click();
  await page.getByText(/^3 sections/).click();
  await getButton(page, "7 open repairs").waitFor();
  const section = page.getByRole("button", { name: /^A · Warehouse/ });
  await section.scrollIntoViewIfNeeded();
  await captureState("roof-large-text", { textScale: 2 });
  await section.click();
  await captureState("section-read-only");
});

test("a photo without a location", async ({ page, phone, org, server, captureState }) => {
  const api = await server.createApiClient(org.users.inspector);
  await api.uploadPhoto(org.project, { lat: undefined, lng: undefined });
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  await page.getByRole("button", { name: /^Photo,/ }).click();
  await page.getByRole("button", { name: /Place on roof plan/ }).click();
  await expect(getButton(page, "Save position")).toBeVisible();
  await captureState("place-photo");
});

test("a project without a position", async ({ page, phone, server, captureState }) => {
  const org = await server.createOrg({ projects: [{ lat: null, lng: null }] });
  await phone.updateSettings({ locationPermission: "denied" });
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await page.getByText("Outline the roof").click();
  await getButton(page, "Outline a section").click();
  await expect(page.getByText("Where is this roof?")).toBeVisible();
  await captureState("no-position");
});
