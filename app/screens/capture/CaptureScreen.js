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
import { LABELS } from "../../../constants/catalog";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useLiveLocation } from "../../../hooks/capture/useLiveLocation";
import { usePermission } from "../../../hooks/usePermission";
import { usePhotoCapture } from "../../../hooks/capture/usePhotoCapture";
import { usePhotoImport } from "../../../hooks/capture/usePhotoImport";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useProject } from "../../../hooks/projects/useProject";
import { useReport } from "../../../hooks/reports/useReport";
import { useServices } from "../../../hooks/useServices";
import { createStyles } from "../../../styles/theme";
import { getFindingTitle } from "../../../domain/inspections/findings";
import CaptureNotices from "./CaptureNotices";
import { useLeaveWhenSaved } from "./useLeaveWhenSaved";

const PICTURE_ASPECT_RATIO = 4 / 3;

function getCaptureTitle({ findingId, beforePhotoId }, report) {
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

  const [flash, setFlash] = useState("off");
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [savedPhotos, setSavedPhotos] = useState([]);
  const addSavedPhotos = (photos) => setSavedPhotos((previous) => previous.concat(photos));

  const cameraPermission = usePermission(camera);
  const isCameraGranted = cameraPermission?.status === "granted";
  const isCameraOpen = isCameraGranted && isFocused && !hasMountError && project !== null;
  const liveLocation = useLiveLocation(isCameraOpen, "camera");
  const capture = usePhotoCapture({
    target,
    getReading: liveLocation.getReading,
    onSaved: addSavedPhotos,
  });
  const { importPhotos, importState, dismissImport, stopImport } = usePhotoImport(addSavedPhotos);
  useLeaveWhenSaved(capture);

  const lastPhoto = savedPhotos.at(-1);
  const lastPhotoId = lastPhoto?.photoId;
  const { data: photosById } = usePhotos([lastPhotoId, beforePhotoId].filter(Boolean));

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
        title={getCaptureTitle(target, report)}
        subtitle={project?.name}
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
      <ShutterBar
        savedCount={savedPhotos.length}
        pendingCount={capture.pendingCount}
        thumbnailSource={photosById?.get(lastPhotoId)?.thumbnailSource}
        isShutterEnabled={isCameraReady}
        onShutter={capture.takePhoto}
        onOpenLastPhoto={() => navigation.push("PhotoViewer", { projectId, photoId: lastPhotoId })}
        onOpenLibrary={() => importPhotos(target)}
        onDone={navigation.goBack}
      />
      <PhotoImportSheet importState={importState} onDismiss={dismissImport} onStop={stopImport} />
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.black },
  stage: { flex: 1 },
}));
