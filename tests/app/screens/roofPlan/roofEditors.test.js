import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import PinLeaders from "../../../../components/roofPlan/PinLeaders";
import PlanLandmark from "../../../../components/roofPlan/PlanLandmark";
import PlanText from "../../../../components/roofPlan/PlanText";
import { calculateDistance } from "../../../../domain/roofPlan/polygons";
import {
  buildRoofBackground,
  buildFinding,
  buildInspection,
  buildPhoto,
  buildRoof,
  buildLandmark,
  buildUser,
} from "../../../support/factories";
import { buildUnlocatedPhoto } from "../../../support/photoFixtures";
import { buildRectangleSection, getPlanPosition } from "../../../support/roofFixtures";
import { enterText, pressControl } from "../../../support/userActions";
import { emitLayout, openScreen, performTap, waitForServerRecord } from "../photos/photoScreens";

const section = buildRectangleSection(0, 0, 30, 20);
const roof = buildRoof({ sections: [section] });

async function openEditor(routeName, params, options) {
  const phone = await openScreen(routeName, params, {
    roofs: [roof],
    preferences: { units: "metric" },
    ...options,
  });
  await emitLayout("roof-plan");
  return phone;
}

async function standAt({ location }, eastM, southM, accuracyM = 4) {
  await waitFor(() => expect(location.getWatcherCount()).toBeGreaterThan(0));
  await act(async () => location.emitFix({ ...getPlanPosition(eastM, southM), accuracyM }));
}

describe("the outline editor", () => {
  test("labels a walked outline approximate", async () => {
    const { services, server } = await openEditor("RoofOutline", { sectionId: randomUUID() });
    await pressControl("Walk it", "radio");

    for (const [eastM, southM] of [
      [40, 0],
      [60, 0],
      [60, 10],
    ]) {
      await standAt(services, eastM, southM);
      await pressControl(/^Add corner here/);
    }

    expect(await screen.findByText("100 m²")).toBeOnTheScreen();
    expect(screen.getByText("Approximate")).toBeOnTheScreen();
    await waitForServerRecord(server, roof.id, {
      sections: [section, { outlineSource: "walked" }],
    });
  });

  test("keeps the details of a section that a colleague removes meanwhile", async () => {
    const { server } = await openEditor("RoofOutline", { sectionId: section.id });
    await pressControl("Corner 2");
    await act(async () => server.updateRecord(roof.id, { sections: [] }));
    await screen.findByText("New section");

    await pressControl("Remove this corner");

    await waitForServerRecord(server, roof.id, { sections: [{ name: section.name }] });
  });

  test("takes no corner from a poor fix", async () => {
    const { services } = await openEditor("RoofOutline", { sectionId: randomUUID() });
    await pressControl("Walk it", "radio");

    await standAt(services, 40, 0, 80);

    expect(await screen.findByRole("button", { name: /^Waiting for better GPS/ })).toBeDisabled();
  });

  test("removes a corner without dragging, and restores it with Undo", async () => {
    await openEditor("RoofOutline", { sectionId: section.id });
    await pressControl("Corner 2");
    await pressControl("Remove this corner");
    await screen.findByText("300 m²");

    await pressControl("Undo");

    expect(await screen.findByText("600 m²")).toBeOnTheScreen();
  });
});

describe("the plan", () => {
  const center = getPlanPosition(15, 10);
  const landmark = buildLandmark({ kind: "hatch", label: "Hatch", ...center });
  const roofs = [{ ...roof, landmarks: [landmark] }];
  const getLabel = (text) =>
    screen.UNSAFE_getAllByType(PlanText).find(({ props }) => props.text === text).props;

  test.each(["Roof", "RoofLandmarks"])("of %s moves a label off the user", async (routeName) => {
    const { services } = await openEditor(routeName, {}, { roofs });
    const initialY = getLabel("Hatch").y;

    await standAt(services, 15, 10);

    expect(initialY - getLabel("Hatch").y).toBeGreaterThan(18);
  });

  test("moves a label off the selected landmark's handle", async () => {
    await openEditor("RoofLandmarks", {}, { roofs });
    const initialY = getLabel("Hatch").y;

    await pressControl("Hatch");

    expect(initialY - getLabel("Hatch").y).toBeGreaterThan(18);
  });

  test("moves a label off a count of photos", async () => {
    const photos = Array.from({ length: 4 }, () => buildPhoto(center));

    await openEditor("Roof", {}, { roofs, photos });

    const { marker, label } = screen.UNSAFE_getByType(PlanLandmark).props;
    expect(calculateDistance(marker, label)).toBeGreaterThan(12);
  });

  test.each(["Roof", "RoofPlan"])("of %s moves a pin off the user", async (routeName) => {
    const photo = buildPhoto(center);
    const findings = [buildFinding({ photoIds: [photo.id] })];
    const reports = [buildInspection({ state: "locked", findings })];
    const { services } = await openEditor(routeName, {}, { photos: [photo], reports });
    await screen.findByText("1", { includeHiddenElements: true });

    await standAt(services, 15, 10);

    const [{ x, y }] = screen.UNSAFE_getByType(PinLeaders).props.offsets;
    expect(Math.hypot(x, y)).toBeGreaterThan(24);
  });

  test("keeps a section's colour on the full screen", async () => {
    const sectionRatings = [
      { roofSectionId: section.id, condition: "poor", remainingLifeYears: 2 },
    ];
    const reports = [buildInspection({ state: "locked", sectionRatings })];

    await openEditor("RoofPlan", {}, { reports });

    await waitFor(() => expect(getLabel("A · Warehouse").color).toBe("error"));
  });
});

test("asks before an invalid year is dropped", async () => {
  await openScreen("RoofSection", { sectionId: section.id }, { roofs: [roof] });
  await enterText("Year installed", "16");

  await pressControl("Done");

  expect(await screen.findByText("Leave without your last changes?")).toBeOnTheScreen();
});

test("a removed section returns with Undo", async () => {
  await openScreen("Roof", {}, { roofs: [roof] });
  await pressControl(/A · Warehouse/);
  await pressControl("Remove section");
  await screen.findByText("No outline yet");

  await pressControl("Undo");

  expect(await screen.findByText("A · Warehouse")).toBeOnTheScreen();
});

test("a viewer reads a section's condition and cannot edit", async () => {
  const sectionRatings = [{ roofSectionId: section.id, condition: "poor", remainingLifeYears: 2 }];
  const reports = [buildInspection({ state: "locked", sectionRatings })];

  await openScreen("Roof", {}, { roofs: [roof], reports, user: buildUser({ role: "viewer" }) });

  expect(await screen.findByText("Poor")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add a section" })).toBeNull();
});

test("places a background by two typed positions", async () => {
  const photo = buildPhoto();
  const { server } = await openScreen("RoofBackground", {}, { roofs: [roof], photos: [photo] });
  await pressControl(/^Photo/);
  await emitLayout("roof-plan");

  for (const [x, coordinates] of [
    [120, "41.8781, -87.6292"],
    [280, "41.8781, -87.6286"],
  ]) {
    await performTap("plan-tap", { x, y: 190 });
    await pressControl("Type coordinates");
    await enterText("Latitude and longitude", coordinates);
    await pressControl("Use these coordinates");
  }

  await waitForServerRecord(server, roof.id, {
    background: {
      photoId: photo.id,
      aspectRatio: 4 / 3,
      controlPoints: [{ lng: -87.6292 }, { lng: -87.6286 }],
    },
  });
});

test("places a photo without a location by hand, and labels it so", async () => {
  const photo = buildUnlocatedPhoto();
  const { server } = await openScreen(
    "PhotoViewer",
    { photoId: photo.id },
    { roofs: [roof], photos: [photo] },
  );
  await pressControl(/Place on roof plan/);
  await emitLayout("roof-plan");

  await pressControl("Save position");

  expect(await screen.findByText("Placed by hand")).toBeOnTheScreen();
  const { lat } = getPlanPosition(15, 10);
  await waitForServerRecord(server, photo.id, { lat: null, planLat: expect.closeTo(lat, 6) });
});

describe("a hurried tap", () => {
  test("adds no second landmark at one spot", async () => {
    const { services } = await openEditor("RoofLandmarks");
    await standAt(services, 5, 5);
    await pressControl(/^Add where I stand/);
    await screen.findByDisplayValue("Drain 1");

    await pressControl(/^Add where I stand/);
    await pressControl("Deselect");

    expect(screen.getAllByRole("button", { name: /^Drain \d/ })).toHaveLength(1);
  });

  test("that moves the background can be undone", async () => {
    const background = buildRoofBackground();
    await openEditor("RoofBackground", {}, { roofs: [{ ...roof, background }] });
    const getTransform = () =>
      screen.getByTestId("plan-background", { includeHiddenElements: true }).props.style;
    const expectedTransform = getTransform();
    await performTap("plan-tap", { x: 60, y: 60 });

    await pressControl("Undo");

    await waitFor(() => expect(getTransform()).toEqual(expectedTransform));
  });
});

test("a conflict that arrives while a section is being named keeps the name whole", async () => {
  const { server, services } = await openScreen("Roof", {}, { roofs: [roof] });
  await pressControl(/A · Warehouse/);
  await act(async () => services.network.setIsOnline(false));
  await enterText("Name", "Loading");
  server.updateRecord(roof.id, { sections: [] });
  await act(async () => services.network.setIsOnline(true));
  await screen.findByText(/changed on another phone/, { includeHiddenElements: true });

  await enterText("Name", "Loading dock");
  await pressControl("Done");
  await pressControl("View");

  expect(await screen.findByRole("radio", { name: /^Loading dock/ })).toBeOnTheScreen();
});
