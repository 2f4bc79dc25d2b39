import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useState } from "react";
import { View } from "react-native";

import PhotoGallery, { ADJACENT_PHOTO_COUNT } from "../../../components/photos/PhotoGallery";
import StampedCopyCanvas from "../../../components/photos/StampedCopyCanvas";
import IconButton from "../../../components/ui/IconButton";
import { useKeepPhotoOffline } from "../../../hooks/photos/useKeepPhotoOffline";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useProject } from "../../../hooks/projects/useProject";
import { usePhotoSequence } from "../../../hooks/photos/useRelatedPhotos";
import { useReportVersion } from "../../../hooks/reports/useReportVersion";
import { useSession } from "../../../hooks/useSession";
import { useStampedCopy } from "../../../hooks/photos/useStampedCopy";
import { createStyles, LAYOUT } from "../../../styles/theme";
import { canWriteRecords } from "../../../domain/permissions";
import { getViewerTitle } from "../../../domain/photos/viewerTitle";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import AbsentPhotoScreen from "./AbsentPhotoScreen";
import PhotoDetails from "./PhotoDetails";
import PhotoMenu from "./PhotoMenu";
import PhotoToolbar from "./PhotoToolbar";
import RecordsFallback from "./RecordsFallback";
import { useRegionLookup } from "./useRegionLookup";
import { useSequenceCursor } from "./useSequenceCursor";

function PhotoViewer({ project, report, photoIds, params }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { user } = useSession();
  const { index, sequenceKey, setIndex } = useSequenceCursor(photoIds, params.photoId);
  const photosQuery = usePhotos(
    photoIds.slice(Math.max(0, index - ADJACENT_PHOTO_COUNT), index + ADJACENT_PHOTO_COUNT + 1),
    report?.photoFields,
  );
  const photoId = photoIds[index];
  const photo = photosQuery.data?.get(photoId);
  const { shareCopy, isSharing, canvasProps } = useStampedCopy(project);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const toggleExpanded = useCallback(() => setIsExpanded((previous) => !previous), []);
  const getRegion = useRegionLookup(report, params);
  useKeepPhotoOffline(photo);

  const hasMenu = canWriteRecords(user);
  const headerButtons = useMemo(
    () => (
      <View style={styles.headerButtons}>
        <IconButton
          icon={isExpanded ? "contract" : "expand"}
          label={isExpanded ? "Show details" : "Full screen"}
          color="text"
          size={20}
          onPress={toggleExpanded}
        />
        {hasMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Photo options"
            color="text"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
    ),
    [styles, isExpanded, toggleExpanded, hasMenu],
  );
  useScreenHeader({
    ...getViewerTitle({ photoIds, index, report, findingId: params.findingId }),
    right: headerButtons,
  });

  // The route holds the current photo so that the app reopens on it.
  useEffect(() => {
    if (photoId) navigation.setParams({ photoId });
    else if (isFocused) navigation.goBack();
  }, [navigation, photoId, isFocused]);

  if (!photosQuery.data) return <RecordsFallback queries={[photosQuery]} />;

  const context = { photo, project, report, findingId: params.findingId };
  return (
    <View style={LAYOUT.fill}>
      {canvasProps && <StampedCopyCanvas {...canvasProps} />}
      <View style={styles.screen}>
        <PhotoGallery
          photoIds={photoIds}
          photosById={photosQuery.data}
          sequenceKey={sequenceKey}
          index={index}
          getRegion={getRegion}
          onChangeIndex={setIndex}
          onTap={toggleExpanded}
          style={styles.gallery}
        />
        {!isExpanded && (
          <View style={styles.details}>
            {photo && <PhotoDetails key={photo.id} {...context} spotPhotoId={params.spotPhotoId} />}
            {photo && (
              <PhotoToolbar
                {...context}
                isSharing={isSharing}
                onShareCopy={() => shareCopy(photo)}
              />
            )}
          </View>
        )}
      </View>
      {photo && (
        <PhotoMenu {...context} isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

export default function PhotoViewerScreen({ route: { params } }) {
  const projectQuery = useProject(params.projectId);
  const { data: report } = useReportVersion(params);
  const sequenceQuery = usePhotoSequence(params);
  // A link to a photo that its report no longer has must not show another photo in its place.
  const [hasFoundPhoto, setHasFoundPhoto] = useState(false);
  if (!hasFoundPhoto && sequenceQuery.data?.includes(params.photoId)) setHasFoundPhoto(true);

  if (!projectQuery.data || !sequenceQuery.data || !hasFoundPhoto) {
    return <AbsentPhotoScreen params={params} queries={[projectQuery, sequenceQuery]} />;
  }
  return (
    <PhotoViewer
      project={projectQuery.data}
      report={report}
      photoIds={sequenceQuery.data}
      params={params}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  headerButtons: { flexDirection: "row" },
  // A 4:3 photo spans the narrowest phone.
  gallery: { flex: 45, minHeight: 240 },
  details: { flex: 55 },
}));
