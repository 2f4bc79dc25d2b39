import { useCallback } from "react";

import { getVoiceNotes, VOICE_NOTE_TABLES } from "../../database/queries/voiceNotes";
import { useDatabaseQuery } from "../useDatabaseQuery";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */

/**
 * Get the voice notes of voiceNoteIds (see getVoiceNotes). Those still loading are left out.
 * @returns {Schemas["VoiceNote"][]}
 */
export function useVoiceNotes(voiceNoteIds) {
  const idsJson = JSON.stringify(voiceNoteIds);
  const runQuery = useCallback(
    (database) => getVoiceNotes(database, JSON.parse(idsJson)),
    [idsJson],
  );
  const { data = [] } = useDatabaseQuery(runQuery, VOICE_NOTE_TABLES, {
    shouldKeepPreviousData: true,
  });
  return data.filter(({ id }) => voiceNoteIds.includes(id));
}
