import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import CameraUnavailable from "../../../components/capture/CameraUnavailable";
import CaptureHeader from "../../../components/capture/CaptureHeader";
import LiveStamp from "../../../components/capture/LiveStamp";
import PhotoImportSheet from "../../../components/capture/PhotoImportSheet";
import ShutterBar from "../../../components/capture/ShutterBar";
import Viewfinder from "../../../components/capture/Viewfinder";
import IconButton from "../../../components/ui/IconButton";
import { LABELS } from "../../../constants/catalog";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useCameraFinding } from "../../../hooks/capture/useCameraFinding";
import { useLiveLocation } from "../../../hooks/capture/useLiveLocation";
import { usePermission } from "../../../hooks/usePermission";
import { usePhotoCapture } from "../../../hooks/capture/usePhotoCapture";
import { usePhotoImport } from "../../../hooks/capture/usePhotoImport";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useProject } from "../../../hooks/projects/useProject";
import { useReport } from "../../../hooks/reports/useReport";
import { useRoof } from "../../../hooks/roofPlan/useRoof";
import { useServices } from "../../../hooks/useServices";
import { createStyles } from "../../../styles/theme";
import { describeRoofPosition } from "../../../domain/capture/cameraFindings";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { getFindingTitle } from "../../../domain/inspections/findings";
import OutcomePanel from "../repairs/OutcomePanel";
import CameraDictation from "./CameraDictation";
import CaptureNotices from "./CaptureNotices";
import FindingPanel from "./FindingPanel";
import { useLeaveWhenSaved } from "./useLeaveWhenSaved";

const PICTURE_ASPECT_RATIO = 4 / 3;

function getCaptureTitle({ findingId, beforePhotoId }, report, { finding: newFinding, number }) {
  if (newFinding) return `Finding ${number} · ${formatCount(newFinding.photoIds.length, "photo")}`;
  if (beforePhotoId) return "After photo";
  const index = report?.findings?.findIndex((finding) => finding.id === findingId) ?? -1;
  if (index >= 0) return `Finding ${index + 1} · ${getFindingTitle(report.findings[index])}`;
  return `${report ? LABELS.reportType[report.reportType] : "Project"} photos`;
}

export default function CaptureScreen({ navigation, route }) {
  const { projectId, reportId, findingId, beforePhotoId } = route.params;
  const target = { projectId, reportId, findingId, beforePhotoId };
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const nowMs = useCurrentTime();
  const isFocused = useIsFocused();
  const { camera, system } = useServices();
  const { data: project } = useProject(projectId);
  const { data: report } = useReport(reportId ?? null);
  const { data: roof } = useRoof(projectId);
  const cameraFinding = useCameraFinding(findingId || beforePhotoId ? null : (reportId ?? null));

  const [flash, setFlash] = useState("off");
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [savedPhotos, setSavedPhotos] = useState([]);

  function addSavedPhotos(photos) {
    setSavedPhotos((previous) => [...previous, ...photos.filter((photo) => !photo.isDuplicate)]);
    cameraFinding.addShots(photos);
  }

  const cameraPermission = usePermission(camera);
  const isCameraGranted = cameraPermission?.status === "granted";
  const isCameraOpen = isCameraGranted && isFocused && !hasMountError && project !== null;
  const liveLocation = useLiveLocation(isCameraOpen, "camera");
  const capture = usePhotoCapture({
    target,
    getReading: liveLocation.getReading,
    onSaved: (photo) => addSavedPhotos([photo]),
  });
  const { importPhotos, importState, dismissImport, stopImport } = usePhotoImport(addSavedPhotos);
  useLeaveWhenSaved(capture);

  const photoIds = [...savedPhotos.map(({ photoId }) => photoId), beforePhotoId].filter(Boolean);
  const { data: photosById } = usePhotos(photoIds);
  const remainingPhotos = savedPhotos.filter(({ photoId }) => !photosById?.get(photoId)?.deletedAt);
  const lastPhoto = remainingPhotos.at(-1);
  const lastPhotoId = lastPhoto?.photoId;

  function takePhoto() {
    cameraFinding.startShot();
    capture.takePhoto();
  }

  function openLibrary() {
    cameraFinding.startShot();
    importPhotos(target);
  }

  const libraryButton = (
    <IconButton
      icon="images-outline"
      label="Choose from library"
      color="white"
      onPress={openLibrary}
    />
  );
  // The microphone takes the library's position beside the shutter, while there is a viewfinder.
  const hasMicrophone = cameraFinding.isEnabled && isCameraOpen;
  const action = cameraFinding.isEnabled
    ? {
        label: "Next finding",
        isDisabled: !cameraFinding.isStarted,
        onPress: cameraFinding.finishFinding,
      }
    : { label: "Done", onPress: navigation.goBack };

  if (project === null) {
    return (
      <SafeAreaView style={styles.screen}>
        <CaptureHeader title="Camera" onClose={navigation.goBack} />
        <CameraUnavailable reason="noProject" onAction={() => navigation.replace("Uploads")} />
      </SafeAreaView>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <CaptureHeader
        title={getCaptureTitle(target, report, cameraFinding)}
        subtitle={describeRoofPosition(roof, liveLocation.fix) || project?.name}
        isDone={cameraFinding.isEnabled}
        flash={isCameraOpen ? flash : undefined}
        onChangeFlash={setFlash}
        onClose={navigation.goBack}
      />
      <View style={[styles.stage, { maxHeight: width * PICTURE_ASPECT_RATIO }]}>
        {isCameraOpen && (
          <Viewfinder
            CameraView={camera.CameraView}
            cameraRef={capture.cameraRef}
            flash={flash}
            beforePhoto={photosById?.get(beforePhotoId)}
            onChangeIsReady={setIsCameraReady}
            onError={() => setHasMountError(true)}
            extraControl={hasMicrophone && libraryButton}
            stamp={
              project && (
                <LiveStamp
                  fix={liveLocation.fix}
                  headingDeg={liveLocation.headingDeg}
                  nowMs={nowMs}
                  timeZone={project.timeZone}
                />
              )
            }
            notices={
              project && (
                <CaptureNotices
                  project={project}
                  liveLocation={liveLocation}
                  isUnattached={lastPhoto?.isAttached === false}
                  failure={capture.failure}
                  onDismissFailure={capture.dismissFailure}
                />
              )
            }
          />
        )}
        {hasMountError && (
          <CameraUnavailable reason="failed" onAction={() => setHasMountError(false)} />
        )}
        {cameraPermission && !isCameraGranted && (
          <CameraUnavailable reason="denied" onAction={() => system.openSettings()} />
        )}
      </View>
      {cameraFinding.isEnabled && <FindingPanel cameraFinding={cameraFinding} />}
      {report?.reportType === "repair_report" && findingId && (
        <OutcomePanel reportId={reportId} itemId={findingId} isSaving={capture.pendingCount > 0} />
      )}
      <ShutterBar
        savedCount={remainingPhotos.length}
        pendingCount={capture.pendingCount}
        thumbnailSource={photosById?.get(lastPhotoId)?.thumbnailSource}
        isShutterEnabled={isCameraReady}
        onShutter={takePhoto}
        onOpenLastPhoto={() => navigation.push("PhotoViewer", { projectId, photoId: lastPhotoId })}
        sideButton={
          hasMicrophone ? <CameraDictation cameraFinding={cameraFinding} /> : libraryButton
        }
        action={action}
      />
      <PhotoImportSheet importState={importState} onDismiss={dismissImport} onStop={stopImport} />
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.black },
  stage: { flex: 1 },
}));
