import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import { getDefectTitle, STATUS_BADGES } from "../../domain/repairs/formatDefect";
import ChecklistCell from "../inspections/ChecklistCell";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import AppText from "../ui/AppText";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";
import { useIsTextOversized } from "../ui/useIsTextOversized";

const NO_OUTCOME = { label: "Choose an outcome", icon: "help", tone: "link" };

/** An item of a draft repair report, in a virtualised card. `photo` is its after photo. */
export default function RepairItemRow({ item, defect, photo, onPress, ...cellProps }) {
  const photoCount = item.photoIds.length;
  const hasThumbnail = !useIsTextOversized() && photoCount > 0;
  const { label, icon, tone } = STATUS_BADGES[item.outcome] ?? NO_OUTCOME;
  const details = joinDetails(
    photoCount > 0 ? formatCount(photoCount, "photo") : "no after photo",
    item.voiceNoteIds.length > 0 && "voice note",
  );
  return (
    <ChecklistCell {...cellProps}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={getDefectTitle(defect)}
        subtitle={
          <>
            <AppText variant="small" weight="semibold" color={tone}>
              {label}
            </AppText>
            {` · ${details}`}
          </>
        }
        trailing={hasThumbnail ? <PhotoThumbnail photo={photo} size={48} /> : undefined}
        onPress={onPress}
      />
    </ChecklistCell>
  );
}
