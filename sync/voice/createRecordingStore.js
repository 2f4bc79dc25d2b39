import { MIN_RECORDING_DURATION_SEC } from "../../constants/voiceNotes";
import { updateLocalRecord } from "../../database/sync/localEdits";
import { deleteRecord, getRecord, selectRecords, upsertRecords } from "../../database/records";
import { setTranscriptFlag } from "../../database/queries/voiceNotes";
import { attachVoiceNote } from "../../domain/voice/voiceNotes";
import { createMediaPaths } from "../media/mediaPaths";

/**
 * Create the store that turns recordings into voice notes. A recording has a row in
 * incomingRecordings from before its first sample until it is queued, so none is lost in a crash.
 */
export function createRecordingStore({ services, database, user, media, mediaDirectory }) {
  const { files, audio } = services;
  const { extension, mimeType, bitRate } = audio.recordingFormat;
  const { getAttachmentPath } = createMediaPaths(mediaDirectory);

  // If the report was submitted elsewhere meanwhile, the refused push leaves a conflict copy.
  async function attachToReport(transaction, id) {
    // Sync changes the stored reportId when it replaces a duplicate daily report.
    const { reportId, findingId } = await getRecord(transaction, "incomingRecordings", id);
    if (await getRecord(transaction, "reports", reportId)) {
      await updateLocalRecord(transaction, "reports", reportId, (draft) =>
        attachVoiceNote(draft, findingId, id),
      );
    }
  }

  function saveRecording(recording, durationSec) {
    const { id, projectId, reportId, reportType, path, createdAt } = recording;
    const fields = { parentType: reportType, parentId: reportId };
    const voiceNote = {
      ...fields,
      id,
      projectId,
      createdAt,
      authorId: user.id,
      durationSec: Math.round(durationSec),
      transcriptState: "pending",
    };
    const uri = files.getUri(path);
    return media.queueFile(
      {
        id,
        mediaType: "voice_note",
        projectId,
        uri,
        extension,
        mimeType,
        fields,
        state: "preparing",
      },
      async (transaction) => {
        await upsertRecords(transaction, "voiceNotes", [voiceNote]);
        await setTranscriptFlag(transaction, id, "isAwaited", true);
        await attachToReport(transaction, id);
        await deleteRecord(transaction, "incomingRecordings", id);
      },
    );
  }

  async function discardRecording({ id, path }) {
    await files.remove(path);
    await deleteRecord(database, "incomingRecordings", id);
  }

  async function recoverRecording(recording) {
    const byteCount =
      (await files.getSize(recording.path)) ??
      (await files.getSize(getAttachmentPath(recording.id, extension))) ??
      0;
    // The server replaces this estimate when it receives the file.
    const durationSec = (byteCount * 8) / bitRate;
    await (durationSec < MIN_RECORDING_DURATION_SEC
      ? discardRecording(recording)
      : saveRecording(recording, durationSec));
  }

  return {
    saveRecording,
    discardRecording,

    /** `target` is {projectId, reportId, reportType, findingId}; `path` is the recorder's file. */
    async registerRecording(target, path) {
      const createdAt = new Date().toISOString();
      const recording = { ...target, id: services.createId(), path, createdAt };
      await upsertRecords(database, "incomingRecordings", [recording]);
      return recording;
    },

    /** Save what a crash or a failed save left behind. No recording may be in progress. */
    async recoverRecordings() {
      for (const recording of await selectRecords(database, "incomingRecordings")) {
        await recoverRecording(recording);
      }
    },
  };
}
