import { FlatList } from "react-native";

import MeasuredView from "../photos/MeasuredView";
import StampedPhoto from "../photos/StampedPhoto";

const ASPECT_RATIO = 4 / 3;

/** Stamped photos, one per page. `aiRegion` is drawn on the photo that it names. */
export default function PhotoCarousel({
  photoIds,
  photosById,
  photoNumbers,
  aiRegion,
  timeZone,
  onPressPhoto,
}) {
  const photos = photoIds.flatMap((photoId) => photosById.get(photoId) ?? []);
  if (photos.length === 0) return null;
  return (
    <MeasuredView style={{ aspectRatio: ASPECT_RATIO }}>
      {({ width }) => (
        <FlatList
          horizontal
          pagingEnabled
          data={photos}
          keyExtractor={(photo) => photo.id}
          initialNumToRender={1}
          windowSize={5}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: photo, index }) => (
            <StampedPhoto
              photo={photo}
              timeZone={timeZone}
              region={aiRegion?.photoId === photo.id ? aiRegion : undefined}
              number={photoNumbers.get(photo.id)}
              counter={photos.length > 1 && `${index + 1}/${photos.length}`}
              aspectRatio={ASPECT_RATIO}
              onPress={() => onPressPhoto(photo)}
              style={{ width }}
            />
          )}
        />
      )}
    </MeasuredView>
  );
}
