import { useEffect, useState } from "react";

import { useSession } from "../useSession";

/**
 * Returns the focus handlers of a note's input. Appending a transcript moves a native caret, so
 * those of `voiceNoteIds` wait until the input loses focus or unmounts.
 */
export function useTranscriptDeferral(voiceNoteIds) {
  const { voice } = useSession();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (isFocused) return voice.deferTranscripts(voiceNoteIds);
  }, [isFocused, voice, voiceNoteIds]);

  return { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };
}
