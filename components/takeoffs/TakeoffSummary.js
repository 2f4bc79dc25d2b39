import { View } from "react-native";

import { TAKEOFF_KIND_ICONS } from "../../constants/reports";
import { LAYOUT } from "../../styles/theme";
import { formatQuantity } from "../../domain/measurements/formatQuantity";
import { listLabelTotals } from "../../domain/takeoffs/takeoffTotals";
import Badge from "../ui/Badge";

const MAX_LABEL_COUNT = 3;

export default function TakeoffSummary({ totals }) {
  const labelTotals = listLabelTotals(totals);
  const hiddenCount = labelTotals.length - MAX_LABEL_COUNT;
  return (
    <View style={LAYOUT.wrapRow}>
      {labelTotals.length === 0 && <Badge label="Nothing measured yet" />}
      {labelTotals.slice(0, MAX_LABEL_COUNT).map(({ kind, label, total, unit }, index) => (
        <Badge
          key={index}
          icon={TAKEOFF_KIND_ICONS[kind]}
          label={`${label}: ${formatQuantity(total, unit)}`}
        />
      ))}
      {hiddenCount > 0 && <Badge label={`${hiddenCount} more`} />}
    </View>
  );
}
