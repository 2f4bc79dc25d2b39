import { StyleSheet, View } from "react-native";

import GpsBadge from "../../../components/capture/GpsBadge";
import LiveStamp from "../../../components/capture/LiveStamp";
import LocationNotice from "../../../components/capture/LocationNotice";
import Banner from "../../../components/ui/Banner";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { usePreferences } from "../../../hooks/usePreferences";
import { useServices } from "../../../hooks/useServices";
import { SPACING } from "../../../styles/theme";
import { getSaveFailureMessage, UNATTACHED_MESSAGE } from "../../../utils/captureMessages";
import { formatCount } from "../../../utils/formatQuantity";

/** Everything drawn over the camera preview: the GPS state, the most urgent notice and the stamp. */
export default function CaptureOverlay({
  project,
  liveLocation,
  isUnattached,
  failure,
  onDismissFailure,
}) {
  const { permission, gpsState, fix, headingDeg } = liveLocation;
  const { system } = useServices();
  const { units } = usePreferences();
  const nowMs = useCurrentTime();

  function renderNotice() {
    if (failure) {
      return (
        <Banner
          tone="error"
          title={`${formatCount(failure.count, "photo")} not saved.`}
          message={getSaveFailureMessage(failure.code)}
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

  return (
    <>
      <LiveStamp fix={fix} headingDeg={headingDeg} nowMs={nowMs} timeZone={project.timeZone} />
      <View style={styles.notices}>
        <GpsBadge gpsState={gpsState} accuracyM={fix?.accuracyM} units={units} />
        {renderNotice()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, padding: SPACING.md, pointerEvents: "box-none" },
});
