import { View } from "react-native";

import { OUTCOMES, STATUS_BADGES } from "../../domain/repairs/formatDefect";
import { LAYOUT } from "../../styles/theme";
import Badge from "../ui/Badge";

/** A repair report's items by outcome. */
export default function RepairSummary({ repairReport }) {
  const badges = OUTCOMES.flatMap((outcome) => {
    const itemCount = repairReport.items.filter((item) => item.outcome === outcome).length;
    const label = `${itemCount} ${outcome}`;
    return itemCount > 0 ? <Badge key={outcome} {...STATUS_BADGES[outcome]} label={label} /> : [];
  });
  return (
    <View style={LAYOUT.wrapRow}>
      {badges.length > 0 ? badges : <Badge label="No repairs yet" />}
    </View>
  );
}
