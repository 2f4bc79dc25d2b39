import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { buildFinding, buildInspection } from "../../../support/factories";
import { buildPhotoAt, buildUnlocatedPhoto, getPositionAt } from "../../../support/photoFixtures";
import { pressControl } from "../../../support/userActions";
import {
  emitLayout,
  openScreen,
  performGesture,
  performTap,
  waitForServerRecord,
} from "../photos/photoScreens";

// The fitted plan has 4 points a metre, with these photos at (44, 184) and (356, 184).
const findingPhoto = buildPhotoAt(0, 0);
const curbPhoto = buildPhotoAt(78, 0, { caption: "East curb" });

async function openPlan({ photos = [findingPhoto, curbPhoto], state = "draft" } = {}) {
  const [findingPhotoId, ...photoIds] = photos.map(({ id }) => id);
  const report = buildInspection({
    state,
    photoIds,
    findings: [buildFinding({ photoIds: [findingPhotoId] })],
  });
  const options = { photos, reports: [report], preferences: { units: "metric" } };
  const phone = await openScreen("RoofPlan", { reportId: report.id }, options);
  await emitLayout("roof-plan");
  return phone;
}

function waitForPinAt(server, eastM, northM) {
  const { lat, lng } = getPositionAt(eastM, northM);
  return waitForServerRecord(server, findingPhoto.id, {
    planLat: expect.closeTo(lat, 7),
    planLng: expect.closeTo(lng, 7),
    lat: findingPhoto.lat,
    lng: findingPhoto.lng,
  });
}

test("says which photos are not drawn to scale", async () => {
  await openPlan({ photos: [findingPhoto, buildUnlocatedPhoto(), buildPhotoAt(9000, 0)] });

  expect(await screen.findByText(/1 photo has no location.*1 far-away photo/s)).toBeOnTheScreen();
});

test("opens the photo nearest to a tap", async () => {
  await openPlan();

  await performTap("plan-tap", { x: 345, y: 194 });
  await pressControl("Open");

  expect(await screen.findByRole("button", { name: "Edit caption: East curb" })).toBeOnTheScreen();
});

test("a screen reader steps through the photos", async () => {
  await openPlan();

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(await screen.findByText("East curb")).toBeOnTheScreen();
});

test("pinching updates the scale bar", async () => {
  await openPlan();

  await performGesture("plan-pinch", [{ scale: 1 }, { scale: 1 }, { scale: 4 }]);

  expect(await screen.findByText("5 m", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("stores a dragged pin apart from the recorded fix", async () => {
  const { server } = await openPlan();
  await screen.findByRole("button", { name: "Move pin" });

  await performGesture("selected-pin-drag", [
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 0 },
    { translationX: 40, translationY: -20 },
  ]);
  await pressControl("Save position");

  await waitForPinAt(server, 10, 5);
});

test("leaves a pin where it was when a pinch cancels its drag", async () => {
  const { server } = await openPlan();
  await pressControl("Move pin");

  await performGesture("selected-pin-drag", [
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 0 },
    { translationX: 40, translationY: -20 },
    { state: State.CANCELLED },
  ]);
  await pressControl("Move 1 m north");
  await pressControl("Save position");

  await waitForPinAt(server, 0, 1);
});

test("moves a pin with a tap and the arrow buttons", async () => {
  const { server } = await openPlan();
  await pressControl("Move pin");

  await performTap("plan-tap", { x: 124, y: 184 });
  await pressControl("Move 1 m north");
  await pressControl("Save position");

  await waitForPinAt(server, 20, 1);
});

test("resets a moved pin", async () => {
  const movedPhoto = { ...findingPhoto, planLat: curbPhoto.lat, planLng: curbPhoto.lng };
  const { server } = await openPlan({ photos: [movedPhoto] });
  await pressControl("Move pin");

  await pressControl("Reset pin");

  await waitForServerRecord(server, findingPhoto.id, { planLat: null, planLng: null });
});

test("does not offer to move a submitted report's pin", async () => {
  await openPlan({ state: "locked" });

  await screen.findByText(/±4 m/);

  expect(screen.queryByRole("button", { name: "Move pin" })).toBeNull();
});
