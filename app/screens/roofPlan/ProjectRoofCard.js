import { useNavigation } from "@react-navigation/native";

import RoofCard from "../../../components/roofPlan/RoofCard";
import { canAddToProject } from "../../../domain/permissions";
import { getSectionConditions } from "../../../domain/roofPlan/roofSummary";
import { useRoof } from "../../../hooks/roofPlan/useRoof";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useSession } from "../../../hooks/useSession";
import ConflictNotices from "../conflicts/ConflictNotices";

/** Opens the project's roof. Only a user who can outline it is invited to. */
export default function ProjectRoofCard({ project, inspections, style }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { units } = usePreferences();
  const { data: roof } = useRoof(project.id);
  const isInviting = roof !== undefined && project.hasSynced && canAddToProject(project, user);
  if (!roof?.sections.length && !isInviting) return null;

  return (
    <>
      <ConflictNotices projectId={project.id} tableName="roofs" style={style} />
      <RoofCard
        roof={roof}
        conditions={getSectionConditions(inspections)}
        units={units}
        style={style}
        onPress={() => navigation.navigate("Roof", { projectId: project.id })}
      />
    </>
  );
}
