import { useNavigation } from "@react-navigation/native";

import Banner from "../../../components/ui/Banner";
import { explainConflict } from "../../../domain/conflicts/conflictMessages";
import { useProject } from "../../../hooks/projects/useProject";

function UnsubmittedReportNotice({ conflict }) {
  const navigation = useNavigation();
  const { data: project } = useProject(conflict.projectId);
  if (!project) return null;
  const { title, message } = explainConflict(conflict);
  return (
    <Banner
      tone="error"
      title={`${project.name}: ${title}`}
      message={message}
      actionLabel="View"
      onAction={() => navigation.navigate("Conflict", { conflictId: conflict.id })}
    />
  );
}

/** A banner for each of `conflicts`, whose reports the user submitted but the server did not take. */
export default function UnsubmittedReportNotices({ conflicts }) {
  return conflicts.map((conflict) => (
    <UnsubmittedReportNotice key={conflict.id} conflict={conflict} />
  ));
}
