import { ScrollView, StyleSheet } from "react-native";

import GpsBadge from "../../../components/capture/GpsBadge";
import LocationNotice from "../../../components/capture/LocationNotice";
import Banner from "../../../components/ui/Banner";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useServices } from "../../../hooks/useServices";
import { SPACING } from "../../../styles/theme";
import {
  describeCaptureFailure,
  UNATTACHED_MESSAGE,
} from "../../../domain/capture/captureMessages";
import InterruptedImportBanner from "./InterruptedImportBanner";

/** The GPS state and the most urgent notice, drawn over the top of the camera preview. */
export default function CaptureNotices({
  project,
  liveLocation,
  isUnattached,
  failure,
  onDismissFailure,
}) {
  const { permission, gpsState, fix } = liveLocation;
  const { system } = useServices();
  const { units } = usePreferences();

  function renderNotice() {
    if (failure) {
      return (
        <Banner
          tone="error"
          {...describeCaptureFailure(failure)}
          actionLabel="OK"
          onAction={onDismissFailure}
        />
      );
    }
    if (isUnattached) return <Banner message={UNATTACHED_MESSAGE} />;
    return (
      <LocationNotice
        permission={permission}
        fix={fix}
        project={project}
        units={units}
        onOpenSettings={() => system.openSettings()}
      />
    );
  }

  // It shrinks and scrolls to leave the controls free. A failed shot covers them until dismissed.
  return (
    <ScrollView
      bounces={false}
      style={failure ? styles.overlay : styles.notices}
      contentContainerStyle={styles.content}
    >
      <GpsBadge gpsState={gpsState} accuracyM={fix?.accuracyM} units={units} />
      {renderNotice()}
      <InterruptedImportBanner projectId={project.id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", zIndex: 2, top: 0, right: 0, left: 0, maxHeight: "100%" },
  notices: { flexGrow: 0 },
  content: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.xs },
});
