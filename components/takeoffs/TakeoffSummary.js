import { View } from "react-native";

import { TAKEOFF_KIND_ICONS } from "../../constants/reports";
import { LAYOUT } from "../../styles/theme";
import { formatQuantity } from "../../domain/measurements/formatQuantity";
import Badge from "../ui/Badge";

export default function TakeoffSummary({ totals }) {
  const entries = Object.entries(totals).filter(([, { subtotals }]) => subtotals.length > 0);
  return (
    <View style={LAYOUT.wrapRow}>
      {entries.length === 0 && <Badge label="Nothing measured yet" />}
      {entries.map(([kind, { total, unit }]) => (
        <Badge key={kind} icon={TAKEOFF_KIND_ICONS[kind]} label={formatQuantity(total, unit)} />
      ))}
    </View>
  );
}
