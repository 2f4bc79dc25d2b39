import { waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { location } from "../../device/location";

jest.mock("expo-location");

const POSITION = { coords: { latitude: 41.9, longitude: -87.6, accuracy: 4 }, timestamp: 1000 };

function stubWatch(watchFunction, reading) {
  const subscription = { remove: jest.fn() };
  watchFunction.mockImplementation(async (...parameters) => {
    parameters.find((parameter) => typeof parameter === "function")(reading);
    return subscription;
  });
  return subscription;
}

test("converts a position to a fix", () => {
  stubWatch(Location.watchPositionAsync, POSITION);
  const onFix = jest.fn();

  location.watchPosition(onFix, jest.fn());

  expect(onFix).toHaveBeenCalledWith({
    lat: 41.9,
    lng: -87.6,
    accuracyM: 4,
    timestamp: 1000,
    isMocked: false,
  });
});

test("drops a position that iOS marks as invalid", () => {
  stubWatch(Location.watchPositionAsync, {
    ...POSITION,
    coords: { ...POSITION.coords, accuracy: -1 },
  });
  const onFix = jest.fn();

  location.watchPosition(onFix, jest.fn());

  expect(onFix).not.toHaveBeenCalled();
});

test("removes a watch that was unsubscribed before it started", async () => {
  const subscription = stubWatch(Location.watchPositionAsync, POSITION);

  location.watchPosition(jest.fn(), jest.fn())();

  await waitFor(() => expect(subscription.remove).toHaveBeenCalled());
});

test("reports a watch that cannot start", async () => {
  const error = new Error("location services are disabled");
  Location.watchPositionAsync.mockRejectedValue(error);
  const onError = jest.fn();

  location.watchPosition(jest.fn(), onError);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});

test.each([
  ["true north when it is known", { trueHeading: 86, magHeading: 90 }, 86],
  ["magnetic north before the first fix", { trueHeading: -1, magHeading: 90 }, 90],
  ["0 to 360 for Android's negative sum", { trueHeading: -3, magHeading: 1 }, 357],
])("the heading uses %s", (_description, heading, expectedDegrees) => {
  stubWatch(Location.watchHeadingAsync, heading);
  const onDegrees = jest.fn();

  location.watchHeading(onDegrees);

  expect(onDegrees).toHaveBeenCalledWith(expectedDegrees);
});

test.each([{ ios: { accuracy: "reduced" } }, { android: { accuracy: "coarse" } }])(
  "reports %j as approximate",
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", ...details });

    expect(await location.getPermission()).toMatchObject({ status: "granted", isPrecise: false });
  },
);
