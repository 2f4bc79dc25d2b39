import * as Location from "expo-location";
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

  watchHeading(onDegrees) {
    function handleHeading({ trueHeading, magHeading }) {
      const degrees = trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading;
      // Android adds the magnetic declination without wrapping a negative sum.
      if (degrees !== UNKNOWN_HEADING) onDegrees((degrees + 360) % 360);
    }
    return createUnsubscribe(Location.watchHeadingAsync(handleHeading), (error) =>
      console.warn("compass is unavailable", error),
    );
  },
};
