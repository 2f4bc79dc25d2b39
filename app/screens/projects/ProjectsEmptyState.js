import EmptyState from "../../../components/ui/EmptyState";
import SkeletonList from "../../../components/ui/SkeletonList";
import { canWriteRecords } from "../../../domain/permissions";
import { useSession } from "../../../hooks/useSession";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import QueryFallback from "../QueryFallback";
import { getUpdateNotice } from "../../../domain/updateNotices";

export default function ProjectsEmptyState({ projectsQuery, onClearFilter }) {
  const { user } = useSession();
  const { hasSynced, isOnline, lastError, syncNow } = useSyncStatus();

  if (!projectsQuery.data) return <QueryFallback query={projectsQuery} />;
  if (projectsQuery.data.length > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matching projects"
        message="Check the spelling, or paste a report link here to open it."
        actionLabel="Show all projects"
        onAction={onClearFilter}
      />
    );
  }
  if (hasSynced) {
    return (
      <EmptyState
        icon="business-outline"
        title="No projects assigned yet"
        message={`Your organisation admin adds you to projects.${canWriteRecords(user) ? " You can also start a new one." : ""}`}
        actionLabel="Check again"
        onAction={() => syncNow()}
      />
    );
  }
  if (isOnline && !lastError) return <SkeletonList />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Your projects aren't on this phone yet"
      message={
        getUpdateNotice(lastError)
          ? "They'll load after the update."
          : "They'll load as soon as you're connected."
      }
    />
  );
}
