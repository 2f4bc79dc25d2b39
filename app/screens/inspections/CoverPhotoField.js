import { useNavigation } from "@react-navigation/native";

import PhotoThumbnail from "../../../components/photos/PhotoThumbnail";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import { usePhoto } from "../../../hooks/photos/usePhotos";
import { getCoverPhotoId } from "../../../domain/reports/reportPhotos";

/** Shows the cover photo of a draft `inspection` that has photos, and opens the choice. */
export default function CoverPhotoField({ inspection }) {
  const navigation = useNavigation();
  const coverPhotoId = getCoverPhotoId(inspection);
  const { data: photo } = usePhoto(coverPhotoId);
  if (!coverPhotoId) return null;
  return (
    <Card layout="rows">
      <ListRow
        leading={<PhotoThumbnail photo={photo} size={48} />}
        title="Cover photo"
        subtitle="The first thing the owner sees"
        onPress={() => navigation.navigate("CoverPhoto", { reportId: inspection.id })}
      />
    </Card>
  );
}
