import { memo } from "react";

import { LABELS } from "../../constants/catalog";
import { SEVERITY_TONES } from "../../constants/severity";
import { formatExtent } from "../../domain/inspections/findingExtent";
import { getFindingTitle } from "../../domain/inspections/findings";
import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import AppText from "../ui/AppText";
import FindingNumber from "../ui/FindingNumber";
import ListRow from "../ui/ListRow";
import { useIsTextOversized } from "../ui/useIsTextOversized";
import ChecklistCell from "./ChecklistCell";

function FindingRow({ finding, number, photo, units, isLast, onPress }) {
  const hasThumbnail = !useIsTextOversized() && finding.photoIds.length > 0;
  const details = joinDetails(
    finding.defectId && LABELS.trend[finding.trend]?.toLowerCase(),
    formatExtent(finding, units),
    finding.photoIds.length > 0 ? formatCount(finding.photoIds.length, "photo") : "no photos",
    finding.voiceNoteIds.length > 0 && "voice note",
    finding.source === "ai_accepted" && "from AI",
  );
  const subtitle = (
    <>
      <AppText variant="small" weight="semibold" color={SEVERITY_TONES[finding.severity] ?? "link"}>
        {LABELS.severity[finding.severity] ?? "No severity"}
      </AppText>
      {` · ${details}`}
    </>
  );

  return (
    <ChecklistCell isLast={isLast}>
      <ListRow
        leading={<FindingNumber number={number} severity={finding.severity} />}
        title={getFindingTitle(finding)}
        subtitle={subtitle}
        trailing={hasThumbnail ? <PhotoThumbnail photo={photo} size={48} /> : undefined}
        onPress={() => onPress(finding.id)}
      />
    </ChecklistCell>
  );
}

export default memo(FindingRow);
