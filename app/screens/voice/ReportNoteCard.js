import { StyleSheet } from "react-native";

import CardHeader from "../../../components/ui/CardHeader";
import DictateButton from "../../../components/voice/DictateButton";
import { useDictation } from "../../../hooks/voice/useDictation";
import { SPACING } from "../../../styles/theme";
import ActiveRecording from "./ActiveRecording";
import NoteCard from "./NoteCard";

/** An inspection's summary or a daily report's work note, with a microphone in its header. */
export default function ReportNoteCard({ editor, icon, title, placeholder }) {
  const dictation = useDictation(editor.report);
  return (
    <NoteCard editor={editor} dictation={dictation} label={title} placeholder={placeholder}>
      <CardHeader
        icon={icon}
        title={title}
        action={<DictateButton isCompact dictation={dictation} />}
      />
      {dictation.isRecording && <ActiveRecording style={styles.recording} />}
    </NoteCard>
  );
}

const styles = StyleSheet.create({
  recording: { paddingTop: SPACING.md, paddingLeft: SPACING.card, paddingRight: 2 },
});
