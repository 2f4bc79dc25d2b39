import { useNavigation } from "@react-navigation/native";

import ProjectCard from "../../../components/projects/ProjectCard";
import SectionTitle from "../../../components/ui/SectionTitle";
import { canTakePhotos } from "../../../domain/photos/photoPermissions";
import { describeCurrentSite, describeSite } from "../../../domain/projects/projectMessages";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useSession } from "../../../hooks/useSession";

/** One of buildProjectItems' items. */
export default function ProjectListItem({ item, getCoverPhoto, reopenedCount }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { units } = usePreferences();
  if (item.type === "title") return <SectionTitle>{item.title}</SectionTitle>;

  const { project, type } = item;
  const params = { projectId: project.id };
  const hasCamera = type !== "project" && canTakePhotos(project, user);
  return (
    <ProjectCard
      project={project}
      isCurrent={type === "current"}
      subtitle={type === "current" ? describeCurrentSite(project) : describeSite(item, units)}
      reopenedCount={reopenedCount}
      coverPhoto={project.coverPhotoId ? getCoverPhoto(project) : undefined}
      onPress={() => navigation.navigate("Project", params)}
      onPressUploads={() => navigation.navigate("Uploads")}
      onTakePhotos={hasCamera ? () => navigation.navigate("Capture", params) : undefined}
    />
  );
}
