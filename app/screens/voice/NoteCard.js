import { View } from "react-native";

import TextField from "../../../components/form/TextField";
import Banner from "../../../components/ui/Banner";
import Card from "../../../components/ui/Card";
import { getNote } from "../../../domain/voice/voiceNotes";
import { useTranscriptDeferral } from "../../../hooks/voice/useTranscriptDeferral";
import VoiceNoteList from "./VoiceNoteList";

/** The text and voice notes of `dictation.note` in an editor. `children` are rows above the text. */
export default function NoteCard({ editor, dictation, label, placeholder, children }) {
  const { findingId, text, textKey, maxLength, voiceNoteIds } = dictation.note;
  const focusHandlers = useTranscriptDeferral(voiceNoteIds);

  function changeText(newText) {
    editor.updateReport((report) => {
      const note = getNote(report, findingId);
      if (note) note.owner[textKey] = newText;
    });
  }

  return (
    <>
      <Card layout="rows">
        {children}
        <View>
          <TextField
            isBare
            multiline
            label={label}
            placeholder={placeholder}
            value={text}
            maxLength={maxLength}
            onChangeText={changeText}
            {...focusHandlers}
          />
          <VoiceNoteList report={editor.report} findingId={findingId} editor={editor} />
        </View>
      </Card>
      {dictation.mode === "denied" && (
        <Banner
          tone="neutral"
          icon="mic-off-outline"
          message="To dictate, allow Parapet to use the microphone."
          actionLabel="Open Settings"
          onAction={dictation.openSettings}
        />
      )}
    </>
  );
}
