import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import Chip from "../../../components/ui/Chip";
import { LIMITS } from "../../../constants/catalog";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useServices } from "../../../hooks/useServices";
import { useToast } from "../../../hooks/useToast";
import { LAYOUT } from "../../../styles/theme";
import { findPreviousReport, getLinesToCopy } from "../../../domain/dailyReports/dailyReports";
import { getErrorMessage } from "../../../domain/errorMessages";
import { formatDay, getToday } from "../../../utils/formatDate";
import { createFieldsRecipe } from "../../../domain/reports/recipes";

/** The report's date and "Copy last report". `otherReports` are the project's, newest first. */
export default function DailyReportToolbar({ editor, otherReports }) {
  const { report, project, updateReport } = editor;
  const navigation = useNavigation();
  const { createId, DatePicker } = useServices();
  const { findDailyReport } = useReportActions();
  const showToast = useToast();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const today = getToday(project.timeZone);
  const previousReport = findPreviousReport(otherReports, report);
  const linesToCopy = previousReport ? getLinesToCopy(report, previousReport) : {};

  const { run: changeDate } = useAsyncAction(async (date) => {
    const existingReport = await findDailyReport({ ...report, date });
    if (existingReport && existingReport.id !== report.id) {
      showToast({ message: getErrorMessage({ code: "duplicate_daily_report" }) });
      navigation.replace(existingReport.state === "draft" ? "DailyReportEditor" : "Report", {
        reportId: existingReport.id,
      });
    } else {
      updateReport(createFieldsRecipe({ date }));
    }
  });

  function copyLastReport() {
    for (const [listName, lines] of Object.entries(linesToCopy)) {
      const copies = lines.map((line) => ({ ...line, id: createId() }));
      updateReport((draft) => {
        draft[listName] = [...draft[listName], ...copies].slice(0, LIMITS.maxLineCount);
      });
    }
  }

  return (
    <View style={LAYOUT.wrapRow}>
      <Chip
        icon="calendar-outline"
        label={formatDay(report.date, report.date === today ? "[Today], MMM D" : "ddd, MMM D")}
        accessibilityHint="Changes the date"
        onPress={() => setIsPickingDate(true)}
      />
      {Object.values(linesToCopy).flat().length > 0 && (
        <Chip icon="copy-outline" color="link" label="Copy last report" onPress={copyLastReport} />
      )}
      {isPickingDate && (
        <DatePicker
          value={report.date}
          maximumDate={today}
          onChange={changeDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}
