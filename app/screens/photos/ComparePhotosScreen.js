import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import CompareSlider from "../../../components/photos/CompareSlider";
import StampedPhoto from "../../../components/photos/StampedPhoto";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import { useKeepPhotoOffline } from "../../../hooks/photos/useKeepPhotoOffline";
import { usePhoto } from "../../../hooks/photos/usePhotos";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useProject } from "../../../hooks/projects/useProject";
import { SIZES } from "../../../styles/theme";
import { formatAccuracy, formatDistance } from "../../../domain/measurements/formatLocation";
import { formatPhotoTime } from "../../../domain/photos/formatPhoto";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { fitSize, getAspectRatio } from "../../../utils/imageFrame";
import { getPhotoPosition } from "../../../domain/photos/photoPosition";
import { calculateSeparation } from "../../../domain/repairs/repairReview";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import RecordsFallback from "./RecordsFallback";

const MAX_SLIDER_HEIGHT_RATIO = 0.55;
const LAYOUT_OPTIONS = [
  { value: "slider", label: "Slider", icon: "swap-horizontal" },
  { value: "both", label: "Both photos", icon: "albums-outline" },
];

/** Returns `[before, after]`. An after photo's link outranks the capture times. */
function orderPair(photo, otherPhoto) {
  const isAfter =
    photo.beforePhotoId === otherPhoto.id ||
    (otherPhoto.beforePhotoId !== photo.id && photo.takenAt > otherPhoto.takenAt);
  return isAfter ? [otherPhoto, photo] : [photo, otherPhoto];
}

function SeparationRow({ beforePhoto, afterPhoto }) {
  const { units } = usePreferences();
  const { distanceM, uncertaintyM } = calculateSeparation(beforePhoto, afterPhoto);
  return (
    <ListRow
      title={`Taken ${formatDistance(distanceM, units)} apart`}
      subtitle={`GPS accuracy ${formatAccuracy(uncertaintyM, units)}`}
    />
  );
}

export default function ComparePhotosScreen({ route }) {
  const window = useWindowDimensions();
  const projectQuery = useProject(route.params.projectId);
  const photoQuery = usePhoto(route.params.photoId);
  const otherPhotoQuery = usePhoto(route.params.otherPhotoId);
  const [layout, setLayout] = useState("slider");
  useKeepPhotoOffline(photoQuery.data);
  useKeepPhotoOffline(otherPhotoQuery.data);
  useScreenHeader({ title: "Before and after", subtitle: projectQuery.data?.name });

  const queries = [projectQuery, photoQuery, otherPhotoQuery];
  if (queries.some((query) => !query.data)) return <RecordsFallback queries={queries} />;

  const { timeZone } = projectQuery.data;
  const pair = orderPair(photoQuery.data, otherPhotoQuery.data);
  const [beforePhoto, afterPhoto] = pair;
  const sliderSize = fitSize(getAspectRatio(beforePhoto), {
    width: Math.min(window.width, SIZES.maxContentWidth),
    height: window.height * MAX_SLIDER_HEIGHT_RATIO,
  });
  const descriptionRows = pair.map((photo, index) => (
    <ListRow
      key={photo.id}
      title={joinDetails(index === 0 ? "Before" : "After", photo.caption)}
      subtitle={formatPhotoTime(photo, timeZone)}
    />
  ));

  return (
    <Screen>
      <SegmentedControl
        label="Layout"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={setLayout}
      />
      {layout === "slider" ? (
        <>
          <View style={styles.slider}>
            <CompareSlider beforePhoto={beforePhoto} afterPhoto={afterPhoto} size={sliderSize} />
          </View>
          <Card layout="rows">
            {descriptionRows}
            {pair.every(getPhotoPosition) && (
              <SeparationRow beforePhoto={beforePhoto} afterPhoto={afterPhoto} />
            )}
          </Card>
        </>
      ) : (
        pair.map((photo, index) => (
          <Card key={photo.id} layout="flush">
            {descriptionRows[index]}
            <StampedPhoto photo={photo} timeZone={timeZone} />
          </Card>
        ))
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  slider: { alignSelf: "center" },
});
