import { View } from "react-native";

import { LAYOUT } from "../../styles/theme";
import { describeCrew } from "../../domain/dailyReports/dailyReports";
import { formatCount } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import WatertightBadge from "./WatertightBadge";

export default function DailyReportSummary({ report }) {
  return (
    <>
      <AppText
        variant="small"
        numberOfLines={2}
        color={report.workCompleted ? "text" : "textSecondary"}
      >
        {report.workCompleted.replace(/\s+/g, " ") || "No work noted"}
      </AppText>
      <View style={LAYOUT.wrapRow}>
        <Badge icon="people" label={describeCrew(report.crew) || "No crew"} />
        {report.delays.length > 0 && (
          <Badge
            tone="warning"
            icon="hourglass"
            label={formatCount(report.delays.length, "delay")}
          />
        )}
        <WatertightBadge isRoofWatertight={report.isRoofWatertight} />
      </View>
    </>
  );
}
