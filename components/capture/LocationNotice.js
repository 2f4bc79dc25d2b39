import { MAX_SITE_DISTANCE_M } from "../../constants/media";
import { formatDistance } from "../../domain/measurements/formatLocation";
import { calculateDistanceM, hasRecordedFix } from "../../domain/photos/photoPosition";
import Banner from "../ui/Banner";

/** Warns when photos would get no position, a coarse one, or one far from the project's site. */
export default function LocationNotice({ permission, fix, project, units, onOpenSettings }) {
  if (!permission) return null;

  const distanceM = fix && hasRecordedFix(project) ? calculateDistanceM(fix, project) : 0;
  // A fix whose accuracy circle still covers the site says nothing about being elsewhere.
  if (distanceM > Math.max(MAX_SITE_DISTANCE_M, fix?.accuracyM ?? 0)) {
    return (
      <Banner
        icon="navigate-outline"
        title={`You're ${formatDistance(distanceM, units)} from this site.`}
        message="Check that you opened the right project."
      />
    );
  }

  const isGranted = permission.status === "granted";
  if (isGranted && permission.isPrecise) return null;
  return (
    <Banner
      icon="location-outline"
      title={isGranted ? "Precise location is off." : "Location is off."}
      message={
        isGranted ? "Photos won't mark the exact spot." : "Photos still save, without a position."
      }
      actionLabel="Open Settings"
      onAction={onOpenSettings}
    />
  );
}
