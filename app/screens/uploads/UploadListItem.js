import UploadRow from "../../../components/uploads/UploadRow";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useServices } from "../../../hooks/useServices";
import { useIsServerUnavailable } from "../../../hooks/uploads/useIsServerUnavailable";
import { useUploadProgress } from "../../../hooks/uploads/useUploadProgress";

/** One row of the queue. It follows its own progress and countdown, so the list does not re-render. */
export default function UploadListItem({ upload, onSelect }) {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const isServerUnavailable = useIsServerUnavailable();
  const fraction = useUploadProgress(upload.id);
  const nowMs = useCurrentTime();
  const isImage = upload.mediaType !== "voice_note";

  return (
    <UploadRow
      upload={upload}
      imageUri={isImage ? files.getUri(upload.thumbnailPath ?? upload.path) : null}
      isOnline={isOnline && !isServerUnavailable}
      nowMs={nowMs}
      fraction={fraction}
      onPress={() => onSelect(upload.id)}
    />
  );
}
