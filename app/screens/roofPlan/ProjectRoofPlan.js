import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import FilterChips from "../../../components/ui/FilterChips";
import { useReports } from "../../../hooks/reports/useReports";
import { SPACING } from "../../../styles/theme";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { formatReportDate, getReportTitle } from "../../../domain/reports/formatReport";
import { hasPinnableFinding } from "../../../domain/roofPlan/roofSummary";
import RoofPlanView from "./RoofPlanView";

/** Every photo of a project, with one inspection's findings: each inspection numbers its own. */
export default function ProjectRoofPlan({ project }) {
  const { data: allInspections = [] } = useReports("inspection", project.id);
  const [inspectionId, setInspectionId] = useState(null);
  const scope = useMemo(() => ({ projectId: project.id }), [project.id]);
  const inspections = allInspections.filter(hasPinnableFinding);
  const inspection = inspections.find(({ id }) => id === inspectionId) ?? inspections[0];

  return (
    <>
      {inspections.length > 1 && (
        <View style={styles.filters}>
          <FilterChips
            label="Show the findings of"
            options={inspections.map((option) => ({
              value: option.id,
              label: joinDetails(
                getReportTitle(option),
                formatReportDate(option, project.timeZone),
              ),
            }))}
            value={inspection.id}
            onChange={setInspectionId}
          />
        </View>
      )}
      <RoofPlanView project={project} scope={scope} report={inspection} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, marginBottom: -SPACING.xs },
});
