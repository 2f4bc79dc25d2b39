import { useNavigation } from "@react-navigation/native";
import { Platform } from "react-native";

import ProjectInfoSheet from "../../../components/projects/ProjectInfoSheet";
import { canWriteRecords } from "../../../domain/permissions";
import { buildCallUrl, buildDirectionsUrl } from "../../../domain/projects/projectLinks";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useToast } from "../../../hooks/useToast";
import KeepOnPhoneCard from "../photos/KeepOnPhoneCard";

export default function ProjectDetails({ project, onClose }) {
  const navigation = useNavigation();
  const { clipboard, links } = useServices();
  const { user } = useSession();
  const showToast = useToast();

  function closeWithMessage(message) {
    onClose();
    showToast({ message });
  }

  const copyAddress = useAsyncAction(async () => {
    await clipboard.setText(project.siteAddressLabel);
    closeWithMessage("Address copied");
  });
  const openUrl = useAsyncAction(links.openUrl, () =>
    closeWithMessage("This phone has no app that can open it."),
  );
  const createUrlHandler = (url) => (url ? () => openUrl.run(url) : undefined);
  const openEditor = () => navigation.navigate("ProjectEditor", { projectId: project.id });

  return (
    <ProjectInfoSheet
      project={project}
      onCopyAddress={copyAddress.run}
      onCall={createUrlHandler(buildCallUrl(project.contactPhone))}
      onDirections={createUrlHandler(buildDirectionsUrl(project, Platform.OS))}
      onEdit={canWriteRecords(user) ? openEditor : undefined}
      onClose={onClose}
    >
      <KeepOnPhoneCard project={project} />
    </ProjectInfoSheet>
  );
}
