import { View } from "react-native";

import { describeLastFinding } from "../../domain/inspections/earlierDefects";
import { describeFindingSection } from "../../domain/inspections/findingLocation";
import { getFindingTitle } from "../../domain/inspections/findings";
import { formatNumber } from "../../domain/measurements/formatQuantity";
import { LAYOUT, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import Statistic from "../ui/Statistic";

/** The Badge props of each group of groupChanges. */
export const CHANGE_BADGES = {
  new: { label: "New", tone: "link", icon: "add" },
  worse: { label: "Worse", tone: "error", icon: "trending-up" },
  unchanged: { label: "Unchanged", tone: "neutral", icon: "remove" },
  repaired: { label: "Repaired", tone: "success", icon: "checkmark-circle" },
  gone: { label: "Gone", tone: "success", icon: "checkmark" },
  notChecked: { label: "Not checked", tone: "warning", icon: "help-circle-outline" },
};
const COUNTED_GROUPS = ["new", "worse", "unchanged", "repaired"];
// The other groups are among the report's findings.
const LISTED_GROUPS = ["repaired", "gone", "notChecked"];

/** What has changed since the last visit. `changes` is the result of groupChanges. */
export default function ChangesCard({ changes, roof, timeZone, units, onPressDefect }) {
  return (
    <Card layout="rows" role="group" aria-label="Since the last visit">
      <View style={{ gap: SPACING.sm, padding: SPACING.card }}>
        <AppText role="heading" variant="heading">
          Since the last visit
        </AppText>
        <View style={LAYOUT.wrapRow}>
          {COUNTED_GROUPS.map((group) => (
            <Statistic
              key={group}
              label={CHANGE_BADGES[group].label}
              value={formatNumber(changes[group].length)}
              color={changes[group].length > 0 ? CHANGE_BADGES[group].tone : "textSecondary"}
            />
          ))}
        </View>
      </View>
      {LISTED_GROUPS.flatMap((group) =>
        changes[group].map((defect) => (
          <ListRow
            key={defect.id}
            title={getFindingTitle(defect)}
            subtitle={[
              describeLastFinding(defect, timeZone, units),
              describeFindingSection(defect, roof, defect.photo),
            ]
              .filter(Boolean)
              .join("\n")}
            badge={<Badge {...CHANGE_BADGES[group]} />}
            onPress={() => onPressDefect(defect.id)}
          />
        )),
      )}
    </Card>
  );
}
