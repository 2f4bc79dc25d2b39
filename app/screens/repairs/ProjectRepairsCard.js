import { useNavigation } from "@react-navigation/native";

import Card from "../../../components/ui/Card";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { countOpenHighDefects, isOpenDefect } from "../../../domain/repairs/defects";
import { useDefects } from "../../../hooks/repairs/useDefects";
import { useUnreadableReportType } from "../../../hooks/repairs/useUnreadableReportType";

/** Opens the Repairs screen of a project that has defects. */
export default function ProjectRepairsCard({ project, style }) {
  const navigation = useNavigation();
  const { data: defects = [] } = useDefects(project.id);
  const unreadableType = useUnreadableReportType(project.id);
  // Without the inspections, the open count would omit most defects.
  if (defects.length === 0 || unreadableType === "inspection") return null;

  const openCount = defects.filter(isOpenDefect).length;
  const highCount = countOpenHighDefects(defects);
  const repairedCount = defects.length - openCount;
  return (
    <Card layout="flush" style={style}>
      <ListRow
        leading={<IconTile icon="construct" tone={highCount > 0 ? "error" : "link"} />}
        title="Repairs"
        subtitle={joinDetails(
          highCount > 0 ? `${openCount} open, ${highCount} high` : `${openCount} open`,
          repairedCount > 0 && `${repairedCount} repaired`,
        )}
        onPress={() => navigation.navigate("Repairs", { projectId: project.id })}
      />
    </Card>
  );
}
