import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakeServices } from "../../../support/createFakeServices";
import { buildPhotoAt, getPositionAt } from "../../../support/photoFixtures";
import { pressControl } from "../../../support/userActions";
import { openScreen } from "./photoScreens";

const photo = buildPhotoAt(0, 0, { accuracyM: 4 });

function openFindSpot(options) {
  return openScreen(
    "FindSpot",
    { photoId: photo.id },
    { photos: [photo], preferences: { units: "metric" }, ...options },
  );
}

async function openWithFix({ eastM, accuracyM = 3, headingDeg }) {
  const { location } = (await openFindSpot()).services;
  await waitFor(() => expect(location.getWatcherCount()).toBe(1));
  act(() => {
    location.emitFix({ ...getPositionAt(eastM, 0), accuracyM });
    if (headingDeg !== undefined) location.emitHeading(headingDeg);
  });
}

test.each([
  [90, "Straight ahead"],
  [350, "To your right"],
  [180, "To your left"],
  [270, "Behind you"],
])("facing %i degrees, a spot 30 m east is %s", async (headingDeg, direction) => {
  await openWithFix({ eastM: -30, headingDeg });

  expect(screen.getByText("30 m")).toBeOnTheScreen();
  expect(screen.getByText(`${direction} · Head E · ±5 m`)).toBeOnTheScreen();
});

test("stops pointing within the combined accuracy of both positions", async () => {
  await openWithFix({ eastM: 4, headingDeg: 0 });

  expect(screen.getByText(/^Look within about 5 m of you/)).toBeOnTheScreen();
});

test("does not claim arrival on an approximate fix", async () => {
  await openWithFix({ eastM: 60, accuracyM: 100 });

  expect(screen.getByText("GPS isn't accurate enough here to point the way.")).toBeOnTheScreen();
});

test("explains the arrow on a phone without a compass", async () => {
  await openWithFix({ eastM: 30 });

  expect(screen.getByText(/^No compass reading/)).toBeOnTheScreen();
});

test("leads to the system settings when location is denied", async () => {
  const services = createFakeServices();
  services.location.setPermission("denied");
  await openFindSpot({ services });

  await pressControl("Open Settings");

  expect(services.system.openSettings.calls).toHaveLength(1);
});
