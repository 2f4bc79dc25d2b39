import { useMemo } from "react";
import { StyleSheet } from "react-native";

import AppText from "../../../components/ui/AppText";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useProject } from "../../../hooks/projects/useProject";
import { useSpotPhotos } from "../../../hooks/photos/useRelatedPhotos";
import { SPACING } from "../../../styles/theme";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import PhotoGrid from "./PhotoGrid";
import RecordsFallback from "./RecordsFallback";

export default function EarlierPhotosScreen({ navigation, route }) {
  const { projectId, photoId: spotPhotoId } = route.params;
  const projectQuery = useProject(projectId);
  const photosQuery = useSpotPhotos(spotPhotoId, "earlier");
  const scope = useMemo(
    () => ({ photoIds: photosQuery.data?.map(({ id }) => id) }),
    [photosQuery.data],
  );
  useScreenHeader({ title: "Earlier near this spot", subtitle: projectQuery.data?.name });

  if (!projectQuery.data || !photosQuery.data) {
    return <RecordsFallback queries={[projectQuery, photosQuery]} />;
  }
  return (
    <Screen isScrollable={false}>
      <PhotoGrid
        scope={scope}
        timeZone={projectQuery.data.timeZone}
        header={
          <AppText variant="small" color="textSecondary" style={styles.explanation}>
            From earlier visits, within GPS accuracy of this photo. Open one to compare.
          </AppText>
        }
        emptyState={<EmptyState icon="layers-outline" title="No earlier photos here" />}
        onOpenPhoto={(photo) =>
          navigation.push("PhotoViewer", {
            projectId,
            photoId: photo.id,
            spotPhotoId,
            filter: "earlier",
          })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingTop: SPACING.lg },
});
