import { View } from "react-native";

import { LIMITS } from "../../constants/catalog";
import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import { formatDuration } from "../../utils/formatDate";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";

const METER_HEIGHT = 28;
const BAR_WIDTH = 3;
const COUNTDOWN_SEC = 30;

function getHint(isLocked, durationSec) {
  const remainingSec = LIMITS.maxVoiceNoteSeconds - Math.floor(durationSec);
  if (remainingSec <= COUNTDOWN_SEC) {
    return { icon: "timer-outline", text: `Stops in ${formatDuration(remainingSec)}` };
  }
  return isLocked
    ? { icon: "lock-closed", text: "Recording hands-free" }
    : { icon: "arrow-up", text: "Slide up to lock" };
}

/** The timer and level meter of a recording. `levels` are fractions from 0 to 1, oldest first. */
export default function RecordingPanel({ durationSec, levels, isLocked, onCancel, style }) {
  const styles = useStyles();
  const hint = getHint(isLocked, durationSec);
  return (
    <View style={style}>
      <View style={LAYOUT.row}>
        <View style={styles.indicator} />
        <AppText role="timer" variant="title" isTabular>
          {formatDuration(Math.floor(durationSec))}
        </AppText>
        <View aria-hidden testID="level-meter" style={styles.meter}>
          {levels.map((level, index) => (
            <View key={index} style={[styles.bar, { height: level * METER_HEIGHT }]} />
          ))}
        </View>
      </View>
      <View style={LAYOUT.row}>
        <Icon name={hint.icon} size={16} color="textSecondary" />
        <AppText
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={LAYOUT.fill}
        >
          {hint.text}
        </AppText>
        <Button
          variant="plainDanger"
          label="Cancel"
          aria-label="Cancel recording"
          onPress={onCancel}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  indicator: {
    width: 12,
    height: 12,
    margin: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.error,
  },
  meter: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 1,
    height: METER_HEIGHT,
    marginLeft: SPACING.xs,
    marginRight: SPACING.md,
    overflow: "hidden",
  },
  bar: {
    flexShrink: 1,
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: colors.error,
  },
}));
