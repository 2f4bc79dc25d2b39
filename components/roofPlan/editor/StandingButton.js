import { formatAccuracy, formatDistance } from "../../../domain/measurements/formatLocation";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { MAX_ROOF_RADIUS_M } from "../../../domain/roofPlan/roofPlan";
import Button from "../../ui/Button";

const WAITING_LABELS = { searching: "Finding your location…", unavailable: "No location yet" };

/**
 * Calls `onPress(fix)` with the phone's position, once `location` (from useLiveLocation) is precise
 * enough to draw with. Until then it says what is missing.
 */
export default function StandingButton({
  location,
  projection,
  label,
  units,
  onPress,
  onOpenSettings,
  ...buttonProps
}) {
  const { fix, gpsState, permission } = location;
  if (gpsState === "denied" || permission?.isPrecise === false) {
    return (
      <Button
        variant="secondary"
        icon="settings-outline"
        label="Allow precise location"
        onPress={onOpenSettings}
      />
    );
  }
  const point = fix && projection.projectPosition(fix);
  const distanceM = point && Math.hypot(point.x, point.y);
  if (distanceM > MAX_ROOF_RADIUS_M) {
    const distanceLabel = `You're ${formatDistance(distanceM, units)} from the roof`;
    return <Button variant="neutral" icon="locate-outline" label={distanceLabel} isDisabled />;
  }
  const accuracy = fix?.accuracyM && formatAccuracy(fix.accuracyM, units);
  return gpsState === "precise" ? (
    <Button
      icon="locate"
      label={joinDetails(label, accuracy)}
      onPress={() => onPress(fix)}
      {...buttonProps}
    />
  ) : (
    <Button
      variant="neutral"
      icon="locate-outline"
      label={WAITING_LABELS[gpsState] ?? joinDetails("Waiting for better GPS", accuracy)}
      isDisabled
    />
  );
}
