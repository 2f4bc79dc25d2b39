import { LABELS } from "../../constants/catalog";
import { SEVERITY_TONES } from "../../constants/severity";
import { formatDistance } from "../../domain/measurements/formatLocation";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import { isClosedDefect } from "../../domain/repairs/defects";
import {
  describeDefectAge,
  describeDefectLocation,
  getDefectTitle,
  STATUS_BADGES,
} from "../../domain/repairs/formatDefect";
import ChecklistCell from "../inspections/ChecklistCell";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import AppText from "../ui/AppText";
import FindingNumber from "../ui/FindingNumber";
import ListRow from "../ui/ListRow";
import { useIsTextOversized } from "../ui/useIsTextOversized";

/** A defect in a virtualised card. `draftOutcome` is what the user's unsubmitted report says. */
export default function DefectRow({
  defect,
  photo,
  draftOutcome,
  roof,
  timeZone,
  units,
  onPress,
  ...cellProps
}) {
  const hasThumbnail = !useIsTextOversized() && Boolean(defect.photo);
  const location = describeDefectLocation(defect, roof, units);
  const isClosed = isClosedDefect(defect);
  const draftBadge = STATUS_BADGES[draftOutcome];
  const details = joinDetails(
    defect.distanceM != null && `${formatDistance(defect.distanceM, units)} away`,
    describeDefectAge(defect, timeZone),
  );
  const subtitle = (
    <>
      <AppText
        variant="small"
        weight="semibold"
        color={isClosed ? "textSecondary" : SEVERITY_TONES[defect.severity]}
      >
        {LABELS.severity[defect.severity]}
      </AppText>
      {` · ${details}`}
      {location && `\n${location}`}
      {draftBadge && (
        <AppText variant="small" weight="semibold" color={draftBadge.tone}>
          {`\n${draftBadge.label}, not submitted yet`}
        </AppText>
      )}
    </>
  );

  return (
    <ChecklistCell {...cellProps}>
      <ListRow
        leading={
          <FindingNumber number={defect.number} severity={defect.severity} isClosed={isClosed} />
        }
        title={getDefectTitle(defect)}
        subtitle={subtitle}
        trailing={hasThumbnail ? <PhotoThumbnail photo={photo} size={48} /> : undefined}
        onPress={onPress}
      />
    </ChecklistCell>
  );
}
