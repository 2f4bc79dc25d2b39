import { ActivityIndicator, StyleSheet, View } from "react-native";

import { LAYOUT, SIZES, SPACING, useColors } from "../../styles/theme";
import { formatDuration } from "../../utils/formatDate";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import ProgressBar from "../ui/ProgressBar";
import Touchable from "../ui/Touchable";

/** One row: play or pause, progress, time and status. `playback` is from useVoicePlayback. */
export default function VoiceNotePlayer({ name, durationSec, statusLabel, playback, onDelete }) {
  const colors = useColors();
  const { status, positionSec, canPlay, togglePlayback } = playback;
  const isPaused = status === "paused";
  const shownSec = isPaused && positionSec === 0 ? durationSec : Math.floor(positionSec);

  return (
    <View style={[styles.row, !onDelete && styles.rowWithoutAction]}>
      <Touchable
        aria-label={`${isPaused ? "Play" : "Pause"} ${name}`}
        isDisabled={!canPlay}
        style={styles.playButton}
        onPress={togglePlayback}
      >
        {status === "loading" ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : (
          <Icon name={isPaused ? "play-circle" : "pause-circle"} size={34} color="link" />
        )}
      </Touchable>
      <View style={styles.details}>
        <ProgressBar
          label={`Position in ${name}`}
          progress={durationSec ? positionSec / durationSec : 0}
          style={styles.progress}
        />
        <AppText variant="small" color="textSecondary" isTabular style={LAYOUT.shrink}>
          {joinDetails(durationSec && formatDuration(shownSec), statusLabel)}
        </AppText>
      </View>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          label={`Delete ${name}`}
          size={20}
          color="textSecondary"
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.xs, paddingRight: 2 },
  rowWithoutAction: { paddingRight: SPACING.card },
  playButton: {
    width: SIZES.touchTarget,
    height: SIZES.button,
    alignItems: "center",
    justifyContent: "center",
  },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  progress: { flexGrow: 1, flexBasis: 40 },
});
