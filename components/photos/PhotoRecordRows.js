import { MAX_PRECISE_ACCURACY_M, MAX_SITE_DISTANCE_M } from "../../constants/media";
import { formatDateTime } from "../../utils/formatDate";
import {
  formatCoordinates,
  formatDistance,
  formatSignedCoordinates,
} from "../../domain/measurements/formatLocation";
import {
  formatDifferingGpsTime,
  formatFixDetails,
  formatPhotoTime,
} from "../../domain/photos/formatPhoto";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import {
  calculateDistanceM,
  getPhotoPosition,
  hasMovedPin,
  hasRecordedFix,
} from "../../domain/photos/photoPosition";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";

const HASH_GROUP_PATTERN = /.{1,8}/g;

function describeSiteDistance(photo, project, units) {
  if (project.lat == null) return null;
  const distanceM = calculateDistanceM(photo, project);
  const distance = formatDistance(distanceM, units);
  return distanceM > MAX_SITE_DISTANCE_M ? `off site, ${distance} away` : `${distance} from site`;
}

export function LocationRow({ photo, project, units, onCopy }) {
  if (!hasRecordedFix(photo)) {
    const cause =
      photo.source === "library"
        ? "The library photo didn't include one"
        : "The phone had no position at the time";
    return <ListRow icon="location-outline" title="No location" subtitle={cause} />;
  }
  return (
    <ListRow
      icon="location-outline"
      title={formatCoordinates(photo)}
      subtitle={joinDetails(
        photo.accuracyM > MAX_PRECISE_ACCURACY_M && "Approximate",
        formatFixDetails(photo, units),
        describeSiteDistance(photo, project, units),
      )}
      action={
        <IconButton
          icon="copy-outline"
          label="Copy coordinates"
          size={20}
          onPress={() => onCopy("Coordinates", formatSignedCoordinates(photo))}
        />
      }
    />
  );
}

export function CaptureRow({ photo, timeZone, authorName }) {
  return (
    <ListRow
      icon="time-outline"
      title={formatPhotoTime(photo, timeZone)}
      subtitle={joinDetails(
        formatDifferingGpsTime(photo, timeZone),
        photo.hasClockSkew && "Phone clock was wrong",
        photo.source === "library"
          ? `From library, added by ${authorName}`
          : `Taken in the app by ${authorName}`,
      )}
    />
  );
}

export function PlanRow({ photo, units, onPress }) {
  const movedDistanceM =
    hasMovedPin(photo) && hasRecordedFix(photo)
      ? calculateDistanceM(photo, getPhotoPosition(photo))
      : null;
  return (
    <ListRow
      icon="map-outline"
      title={getPhotoPosition(photo) ? "Show on roof plan" : "Place on roof plan"}
      subtitle={
        movedDistanceM === null
          ? hasMovedPin(photo) && "Placed by hand"
          : `Pin moved ${formatDistance(movedDistanceM, units)} from the recorded position`
      }
      onPress={onPress}
    />
  );
}

export function ReceiptRow({ photo, timeZone }) {
  return (
    <ListRow
      icon="cloud-outline"
      title={photo.receivedAt ? "Received by Parapet" : "Not received yet"}
      subtitle={
        photo.receivedAt
          ? formatDateTime(photo.receivedAt, timeZone)
          : "The receipt time and SHA-256 appear after the upload"
      }
    />
  );
}

export function HashRow({ photo, onCopy }) {
  return (
    <ListRow
      icon="finger-print-outline"
      title="SHA-256"
      subtitle={photo.sha256.match(HASH_GROUP_PATTERN).join(" ")}
      action={
        <IconButton
          icon="copy-outline"
          label="Copy SHA-256"
          size={20}
          onPress={() => onCopy("SHA-256", photo.sha256)}
        />
      }
    />
  );
}
