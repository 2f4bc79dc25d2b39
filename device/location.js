import * as Location from "expo-location";
import { DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";
import { calculateCameraAzimuthDeg } from "../domain/capture/cameraHeading";
import { logError } from "../utils/errorLog";
import { convertPermission } from "./permissions";

const POSITION_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // Without this, a phone that stands still gets no new fix.
  distanceInterval: 0,
  // With location turned off, Android would otherwise show a dialog at each shutter press.
  mayShowUserSettingsDialog: false,
};
const UNKNOWN_HEADING = -1;
const UNRELIABLE_HEADING_ACCURACY = 0;
const MOTION_INTERVAL_MS = 100;
// The y axis of DeviceMotion's reference frame points to magnetic west on iOS and north on Android.
const REFERENCE_HEADING_DEG = Platform.select({ ios: 270, android: 0 });

const normalizeDegrees = (degrees) => ((degrees % 360) + 360) % 360;

function convertLocationPermission(response) {
  const isApproximate =
    response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse";
  return { ...convertPermission(response), isPrecise: !isApproximate };
}

/** Returns a function that removes the subscription, even if it has not started yet. */
function createUnsubscribe(subscriptionPromise, onError) {
  const settledPromise = subscriptionPromise.catch((error) => {
    onError(error);
    return null;
  });
  return () => {
    settledPromise.then((subscription) => subscription?.remove());
  };
}

function watchCompass(onHeading) {
  return createUnsubscribe(Location.watchHeadingAsync(onHeading), (error) =>
    logError("watch compass", error),
  );
}

export const location = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertLocationPermission),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(convertLocationPermission),

  watchPosition(onFix, onError) {
    function handlePosition({ coords, timestamp, mocked }) {
      // Core Location marks invalid coordinates with a negative accuracy.
      if (coords.accuracy < 0) return;
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestamp,
        isMocked: mocked ?? false,
      });
    }
    const handleError = (reason) => onError(new Error(reason));
    return createUnsubscribe(
      Location.watchPositionAsync(POSITION_OPTIONS, handlePosition, handleError),
      onError,
    );
  },

  /** Watch the direction of the phone's top edge, for a phone that is held like a compass. */
  watchHeading: (onDegrees) =>
    watchCompass(({ trueHeading, magHeading }) => {
      const degrees = trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading;
      // Android adds the magnetic declination without wrapping a negative sum.
      if (degrees !== UNKNOWN_HEADING) onDegrees(normalizeDegrees(degrees));
    }),

  /**
   * Watch the back camera's direction from true north, or null while it is unknown. The compass
   * supplies only the declination: its heading is 90° off in landscape, and on Android it is
   * undefined for an upright phone.
   */
  watchCameraHeading(onDegrees) {
    let declinationDeg = null;
    const unsubscribeFromCompass = watchCompass(({ trueHeading, magHeading, accuracy }) => {
      const isKnown = trueHeading !== UNKNOWN_HEADING && accuracy > UNRELIABLE_HEADING_ACCURACY;
      declinationDeg = isKnown ? trueHeading - magHeading : null;
    });

    DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS);
    const motionSubscription = DeviceMotion.addListener(({ rotation }) => {
      // An Android phone without a rotation vector sensor reports no rotation.
      const azimuthDeg = rotation ? calculateCameraAzimuthDeg(rotation) : null;
      if (azimuthDeg === null || declinationDeg === null) onDegrees(null);
      else onDegrees(normalizeDegrees(REFERENCE_HEADING_DEG + azimuthDeg + declinationDeg));
    });

    return () => {
      motionSubscription.remove();
      unsubscribeFromCompass();
    };
  },
};
