import { useState } from "react";
import { StyleSheet } from "react-native";

import IconButton from "../../../components/ui/IconButton";
import { LABELS } from "../../../constants/catalog";
import { useOpenProject } from "../../../hooks/projects/useOpenProject";
import { useProject } from "../../../hooks/projects/useProject";
import { SPACING } from "../../../styles/theme";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConflictNotices from "../conflicts/ConflictNotices";
import MissingRecordScreen from "../MissingRecordScreen";
import ProjectDetails from "./ProjectDetails";
import ProjectTabs from "./ProjectTabs";

export default function ProjectScreen({ route }) {
  const projectQuery = useProject(route.params.projectId);
  const { data: project } = projectQuery;
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  useOpenProject(route.params.projectId);

  useScreenHeader({
    title: project?.name ?? "Project",
    subtitle: project && joinDetails(project.siteAddressLabel, LABELS.roofType[project.roofType]),
    right: project && (
      <IconButton
        icon="information-circle-outline"
        label="Project details"
        onPress={() => setIsInfoOpen(true)}
      />
    ),
  });

  if (!project) return <MissingRecordScreen query={projectQuery} recordName="project" />;
  return (
    <>
      <ConflictNotices projectId={project.id} reportId={project.id} style={styles.notices} />
      <ProjectTabs project={project} />
      {isInfoOpen && <ProjectDetails project={project} onClose={() => setIsInfoOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ notices: { margin: SPACING.lg, marginBottom: 0 } });
