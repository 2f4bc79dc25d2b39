import { StyleSheet, View } from "react-native";

import AppText from "../../../components/ui/AppText";
import VoiceNotePlayer from "../../../components/voice/VoiceNotePlayer";
import { useVoicePlayback } from "../../../hooks/voice/useVoicePlayback";
import { SPACING } from "../../../styles/theme";
import { getVoiceNoteStatus } from "../../../domain/voice/voiceNoteMessages";
import { isTranscriptSeparate } from "../../../domain/voice/voiceNotes";

/** A voice note's player, then its transcript if `note` lacks it, or why there is none. */
export default function VoiceNoteItem({ report, note, voiceNote, onDelete, children }) {
  const playback = useVoicePlayback(voiceNote);
  const { label, hint } = getVoiceNoteStatus(voiceNote);
  return (
    <>
      <VoiceNotePlayer
        name={`voice note ${note.voiceNoteIds.indexOf(voiceNote.id) + 1}`}
        durationSec={voiceNote.durationSec}
        statusLabel={label}
        playback={playback}
        onDelete={onDelete}
      />
      {hint && (
        <AppText variant="small" color="textSecondary" style={styles.text}>
          {hint}
        </AppText>
      )}
      {isTranscriptSeparate(report, note, voiceNote) && (
        <View style={styles.text}>
          <AppText selectable variant="small">{`“${voiceNote.transcript}”`}</AppText>
          <AppText variant="caption" color="textSecondary">
            Transcribed automatically
          </AppText>
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2, paddingHorizontal: SPACING.card, paddingBottom: SPACING.md },
});
