import { useNavigation } from "@react-navigation/native";

import Card from "../../../components/ui/Card";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import SectionTitle from "../../../components/ui/SectionTitle";
import RetryRow from "../../../components/uploads/RetryRow";
import { useBlockedProjects } from "../../../hooks/uploads/useBlockedProjects";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import { getErrorMessage } from "../../../domain/errorMessages";
import { formatCount } from "../../../domain/measurements/formatQuantity";

function describeSync({ isOnline, lastError }) {
  if (!isOnline) return "Waiting for a connection";
  return lastError ? getErrorMessage(lastError) : "Sending…";
}

/** The unsynced work other than files. `counts` comes from useUnsyncedWork. */
export default function UnsyncedWorkSection({ counts }) {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const { data: projects = [] } = useBlockedProjects();

  const heldCount = projects.reduce((sum, project) => sum + project.heldEditCount, 0);
  const waitingCount = counts.editCount - heldCount + counts.problemCount;
  const canRetry = syncStatus.isOnline && syncStatus.lastError;

  return (
    <>
      <SectionTitle>Reports and notes</SectionTitle>
      <Card layout="rows">
        {waitingCount > 0 && (
          <RetryRow
            title={`${formatCount(waitingCount, "change")} to send`}
            subtitle={describeSync(syncStatus)}
            leading={<IconTile icon="document-text" />}
            retryLabel="Send now"
            onRetry={canRetry ? () => syncStatus.syncNow() : undefined}
          />
        )}
        {projects.map(({ id, name, isRemoved, blockedCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${formatCount(blockedCount, "change")} ${isRemoved ? "kept until you're added back" : "for you to review"}`}
            leading={<IconTile icon={isRemoved ? "lock-closed" : "alert-circle"} tone="warning" />}
            onPress={
              isRemoved ? undefined : () => navigation.navigate("Project", { projectId: id })
            }
          />
        ))}
      </Card>
    </>
  );
}
