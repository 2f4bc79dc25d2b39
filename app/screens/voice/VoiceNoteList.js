import { View } from "react-native";

import { useVoiceNotes } from "../../../hooks/voice/useVoiceNotes";
import { createStyles } from "../../../styles/theme";
import { getNote } from "../../../domain/voice/voiceNotes";
import EditableVoiceNoteItem from "./EditableVoiceNoteItem";
import VoiceNoteItem from "./VoiceNoteItem";

function VoiceNoteRows({ report, note, editor, style }) {
  const styles = useStyles();
  const voiceNotes = useVoiceNotes(note.voiceNoteIds);
  return (
    <View style={style}>
      {voiceNotes.map((voiceNote) => (
        <View key={voiceNote.id} style={styles.row}>
          {editor ? (
            <EditableVoiceNoteItem editor={editor} note={note} voiceNote={voiceNote} />
          ) : (
            <VoiceNoteItem report={report} note={note} voiceNote={voiceNote} />
          )}
        </View>
      ))}
    </View>
  );
}

/**
 * Card rows for the voice notes of findingId or, without it, of the summary or work note of
 * `report`. With `editor` they can be checked and deleted.
 */
export default function VoiceNoteList({ report, findingId, editor, style }) {
  const note = getNote(report, findingId);
  if (note.voiceNoteIds.length === 0) return null;
  return <VoiceNoteRows report={report} note={note} editor={editor} style={style} />;
}

const useStyles = createStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
