import { useState } from "react";

import ProjectInfoSheet from "../../../components/projects/ProjectInfoSheet";
import IconButton from "../../../components/ui/IconButton";
import { LABELS } from "../../../constants/catalog";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useOpenProject } from "../../../hooks/projects/useOpenProject";
import { useProject } from "../../../hooks/projects/useProject";
import { useServices } from "../../../hooks/useServices";
import { useToast } from "../../../hooks/useToast";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import MissingRecordScreen from "../MissingRecordScreen";
import KeepOnPhoneCard from "../photos/KeepOnPhoneCard";
import ProjectTabs from "./ProjectTabs";

export default function ProjectScreen({ route }) {
  const projectQuery = useProject(route.params.projectId);
  const { data: project } = projectQuery;
  const { clipboard } = useServices();
  const showToast = useToast();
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

  const copyAddress = useAsyncAction(async () => {
    await clipboard.setText(project.siteAddressLabel);
    setIsInfoOpen(false);
    showToast({ message: "Address copied" });
  });

  if (!project) return <MissingRecordScreen query={projectQuery} recordName="project" />;
  return (
    <>
      <ProjectTabs project={project} />
      {isInfoOpen && (
        <ProjectInfoSheet
          project={project}
          onCopyAddress={copyAddress.run}
          onClose={() => setIsInfoOpen(false)}
        >
          <KeepOnPhoneCard project={project} />
        </ProjectInfoSheet>
      )}
    </>
  );
}
