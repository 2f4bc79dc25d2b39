import Banner from "../../../components/ui/Banner";
import { useSyncStatus } from "../../../hooks/useSyncStatus";

/** Says that a list holds only this phone's own work, while the project's history cannot load. */
export default function MissingHistoryNotice({ project, style }) {
  const { isOnline, lastError } = useSyncStatus();
  if (project.hasSynced || (isOnline && !lastError)) return null;
  return (
    <Banner
      tone="neutral"
      icon="time-outline"
      title="Earlier work on this project isn't on your phone yet."
      message="It will load when Parapet can be reached."
      style={style}
    />
  );
}
