import { useNavigation } from "@react-navigation/native";

import PhotoThumbnail from "../../../components/photos/PhotoThumbnail";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import { useIsTextOversized } from "../../../components/ui/useIsTextOversized";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { formatCount } from "../../../domain/measurements/formatQuantity";

/** Counts the photos of `inspection` that are in no finding, and opens them for sorting. */
export default function UnsortedPhotosCard({ inspection, style }) {
  const { id: reportId, projectId, photoIds } = inspection;
  const navigation = useNavigation();
  const { data: photosById } = usePhotos(photoIds.slice(-1));
  const hasThumbnail = !useIsTextOversized();
  if (photoIds.length === 0) return null;
  return (
    <Card layout="flush" style={style}>
      <ListRow
        leading={
          hasThumbnail && (
            <PhotoThumbnail photo={photosById?.get(photoIds.at(-1))} size={40} hasLabels={false} />
          )
        }
        title={formatCount(photoIds.length, "overview photo")}
        subtitle="Sort any defects into findings"
        onPress={() => navigation.push("SortPhotos", { projectId, reportId })}
      />
    </Card>
  );
}
