import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import SpotGuidance from "../../../components/photos/SpotGuidance";
import StampedPhoto from "../../../components/photos/StampedPhoto";
import Banner from "../../../components/ui/Banner";
import Card from "../../../components/ui/Card";
import EmptyState from "../../../components/ui/EmptyState";
import { MAX_PRECISE_ACCURACY_M } from "../../../constants/media";
import { useKeepPhotoOffline } from "../../../hooks/photos/useKeepPhotoOffline";
import { useLiveLocation } from "../../../hooks/capture/useLiveLocation";
import { usePhoto } from "../../../hooks/photos/usePhotos";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useProject } from "../../../hooks/projects/useProject";
import { useServices } from "../../../hooks/useServices";
import { formatAccuracy } from "../../../domain/measurements/formatLocation";
import {
  calculateGuidance,
  getPhotoPosition,
  getPositionAccuracyM,
} from "../../../domain/photos/photoPosition";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import SpotScreenLayout from "../repairs/SpotScreenLayout";
import SpotPlan from "../roofPlan/SpotPlan";
import RecordsFallback from "./RecordsFallback";

function LiveGuidance({ photo }) {
  const { haptics, system } = useServices();
  const { units } = usePreferences();
  const { permission, fix, headingDeg, gpsState } = useLiveLocation(useIsFocused());
  const guidance = fix && calculateGuidance(fix, photo);
  const hasArrived = guidance?.hasArrived;
  const photoAccuracyM = getPositionAccuracyM(photo);
  const settingsAction = { actionLabel: "Open Settings", onAction: () => system.openSettings() };

  useEffect(() => {
    if (hasArrived) haptics.playSuccess();
  }, [hasArrived, haptics]);

  if (gpsState === "denied") {
    return (
      <>
        <EmptyState
          icon="navigate-outline"
          title="Location is off"
          message="Allow location for Parapet to be guided to this spot."
          {...settingsAction}
        />
        <SpotPlan photo={photo} />
      </>
    );
  }
  return (
    <>
      <SpotGuidance
        guidance={guidance}
        headingDeg={headingDeg}
        isSearching={gpsState === "searching"}
        units={units}
      />
      <SpotPlan photo={photo} location={{ fix, headingDeg }} />
      {permission && !permission.isPrecise && (
        <Banner message="Precise location is off for Parapet." {...settingsAction} />
      )}
      {photoAccuracyM > MAX_PRECISE_ACCURACY_M && (
        <Banner
          message={`This photo's position is approximate (${formatAccuracy(photoAccuracyM, units)}). Use the picture to find the spot.`}
        />
      )}
      {guidance && !guidance.isWithinUncertainty && headingDeg === null && (
        <Banner
          tone="neutral"
          icon="compass-outline"
          message="No compass reading. Face north, then follow the arrow."
        />
      )}
    </>
  );
}

export default function FindSpotScreen({ navigation, route }) {
  const projectQuery = useProject(route.params.projectId);
  const photoQuery = usePhoto(route.params.photoId);
  const project = projectQuery.data;
  const photo = photoQuery.data;
  useKeepPhotoOffline(photo);
  useScreenHeader({ title: "Find this spot", subtitle: photo?.caption || project?.name });

  if (!project || !photo) return <RecordsFallback queries={[projectQuery, photoQuery]} />;
  return (
    <SpotScreenLayout project={project} photo={photo}>
      {getPhotoPosition(photo) ? (
        <LiveGuidance photo={photo} />
      ) : (
        <EmptyState icon="navigate-outline" title="This photo has no location" />
      )}
      <Card layout="flush">
        <StampedPhoto
          photo={photo}
          timeZone={project.timeZone}
          onPress={() =>
            navigation.push("PhotoViewer", {
              projectId: project.id,
              photoId: photo.id,
              spotPhotoId: photo.id,
              filter: "nearby",
            })
          }
        />
      </Card>
    </SpotScreenLayout>
  );
}
