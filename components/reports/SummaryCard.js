import { StyleSheet, View } from "react-native";

import { LAYOUT } from "../../styles/theme";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Statistic from "../ui/Statistic";
import ReportStateBadge from "./ReportStateBadge";

/** A report's headline, state and `statistics` (Statistic props), followed by `children`. */
export default function SummaryCard({ report, title, statistics, children }) {
  return (
    <Card>
      <View style={[LAYOUT.wrapRow, styles.header]}>
        <AppText role="heading" variant="heading" style={LAYOUT.shrink}>
          {title}
        </AppText>
        <ReportStateBadge report={report} />
      </View>
      <View style={LAYOUT.wrapRow}>
        {statistics.map((statistic) => (
          <Statistic key={statistic.label} {...statistic} />
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: "space-between" } });
