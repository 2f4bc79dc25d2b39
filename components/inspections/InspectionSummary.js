import { View } from "react-native";

import { SEVERITIES_DESCENDING } from "../../constants/severity";
import { LAYOUT } from "../../styles/theme";
import {
  CATEGORIES,
  countBySeverity,
  getCategoriesInState,
} from "../../domain/inspections/findings";
import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import ProgressBar from "../ui/ProgressBar";
import SeverityBadge from "../ui/SeverityBadge";

/** A draft's progress, or a submitted inspection's findings by severity. */
export default function InspectionSummary({ inspection, canEdit }) {
  if (inspection.state === "draft") {
    const checkedCount = CATEGORIES.length - getCategoriesInState(inspection, "unchecked").length;
    return (
      <>
        <ProgressBar label="Sections checked" progress={checkedCount / CATEGORIES.length} />
        <View style={LAYOUT.row}>
          <AppText variant="small" color="textSecondary" style={LAYOUT.fill}>
            {joinDetails(
              `${checkedCount} of ${CATEGORIES.length} sections`,
              formatCount(inspection.findings.length, "finding"),
            )}
          </AppText>
          <AppText variant="small" weight="semibold" color="link">
            {canEdit ? "Continue" : "View"}
          </AppText>
        </View>
      </>
    );
  }

  const counts = countBySeverity(inspection.findings);
  return (
    <View style={LAYOUT.wrapRow}>
      {inspection.findings.length === 0 && <Badge label="No findings" />}
      {SEVERITIES_DESCENDING.filter((severity) => counts[severity] > 0).map((severity) => (
        <SeverityBadge key={severity} severity={severity} count={counts[severity]} />
      ))}
    </View>
  );
}
