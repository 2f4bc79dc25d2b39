import { useNavigation } from "@react-navigation/native";

import PhotoPair from "../../../components/repairs/PhotoPair";
import { usePreferences } from "../../../hooks/settings/usePreferences";

/** A PhotoPair that opens the comparison, or its only photo. */
export default function DefectPhotos({ project, beforePhoto, afterPhoto, hasStamps }) {
  const navigation = useNavigation();
  const { units } = usePreferences();

  function openPhotos() {
    const params = { projectId: project.id, photoId: (beforePhoto ?? afterPhoto).id };
    if (beforePhoto && afterPhoto) {
      navigation.push("ComparePhotos", { ...params, otherPhotoId: afterPhoto.id });
    } else {
      navigation.push("PhotoViewer", params);
    }
  }

  return (
    <PhotoPair
      beforePhoto={beforePhoto}
      afterPhoto={afterPhoto}
      hasStamps={hasStamps}
      timeZone={project.timeZone}
      units={units}
      onPress={openPhotos}
    />
  );
}
