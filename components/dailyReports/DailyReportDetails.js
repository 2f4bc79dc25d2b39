import { StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../styles/theme";
import {
  calculateCrewTotals,
  describeCrewLine,
  describeDelay,
  describeMaterial,
  formatMinutes,
} from "../../domain/dailyReports/dailyReports";
import { formatDay } from "../../utils/formatDate";
import { formatNumber } from "../../domain/measurements/formatQuantity";
import { formatWeather } from "../../domain/dailyReports/formatWeather";
import LinesCard from "../reports/LinesCard";
import SummaryCard from "../reports/SummaryCard";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CardHeader from "../ui/CardHeader";
import WatertightBadge from "./WatertightBadge";

/** A daily report for reading. `voiceNotes` is an element. */
export default function DailyReportDetails({ report, units, voiceNotes }) {
  const { headcount, labourHours } = calculateCrewTotals(report.crew);
  const delayMinutes = report.delays.reduce((sum, delay) => sum + (delay.minutes ?? 0), 0);
  const weather = formatWeather(report.weather, units);
  const statistics = [
    { label: "On site", value: formatNumber(headcount) },
    { label: "Labour hours", value: formatNumber(labourHours) },
    {
      label: "Delays",
      value: delayMinutes > 0 ? formatMinutes(delayMinutes) : "None",
      color: delayMinutes > 0 ? "warning" : "text",
    },
  ];

  return (
    <>
      <SummaryCard
        report={report}
        title={formatDay(report.date, "dddd, MMM D")}
        statistics={statistics}
      >
        <View style={LAYOUT.wrapRow}>
          <Badge icon="partly-sunny" label={weather || "Weather not noted"} />
          <WatertightBadge isRoofWatertight={report.isRoofWatertight} />
        </View>
      </SummaryCard>
      <Card layout="flush">
        <CardHeader icon="hammer-outline" title="Work completed" />
        <AppText
          selectable
          color={report.workCompleted ? "text" : "textSecondary"}
          style={styles.work}
        >
          {report.workCompleted || "No work noted"}
        </AppText>
        {voiceNotes}
      </Card>
      <LinesCard icon="people-outline" title="Crew" rows={report.crew.map(describeCrewLine)} />
      <LinesCard
        icon="cube-outline"
        title="Materials"
        rows={report.materials.map(describeMaterial)}
      />
      <LinesCard icon="hourglass-outline" title="Delays" rows={report.delays.map(describeDelay)} />
    </>
  );
}

const styles = StyleSheet.create({
  work: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
