import { useNavigation, useRoute } from "@react-navigation/native";

import EmptyState from "../../components/ui/EmptyState";
import Screen from "../../components/ui/Screen";
import { useConflictCopies } from "../../hooks/conflicts/useConflictCopies";
import { useRemovedProjects } from "../../hooks/uploads/useRemovedProjects";
import { explainConflict } from "../../domain/conflicts/conflictMessages";
import QueryFallback from "./QueryFallback";
import RemovedProjectNotices from "./uploads/RemovedProjectNotices";

/** Leads to the conflict copy of the route's report if there is one, else back to Projects. */
function MissingRecordState({ recordName }) {
  const navigation = useNavigation();
  const reportId = useRoute().params?.reportId;
  const conflictsQuery = useConflictCopies();
  const { data: removedProjects = [] } = useRemovedProjects();
  if (!conflictsQuery.data) return <QueryFallback query={conflictsQuery} />;

  const conflict = conflictsQuery.data.find(({ record, recordId }) =>
    [record.id, recordId].includes(reportId),
  );
  const canResolve = conflict && !removedProjects.some(({ id }) => id === conflict.projectId);
  return canResolve ? (
    <EmptyState
      icon="copy-outline"
      tone="warning"
      {...explainConflict(conflict)}
      actionLabel="View"
      onAction={() => navigation.navigate("Conflict", { conflictId: conflict.id })}
    />
  ) : (
    <>
      <RemovedProjectNotices projects={removedProjects} />
      <EmptyState
        icon="eye-off-outline"
        title={`This ${recordName} is no longer here`}
        message="It was deleted, or you no longer have access to it."
        actionLabel="Go to projects"
        onAction={() => navigation.popToTop()}
      />
    </>
  );
}

/** Stands in for a screen whose record is loading, failed to load or is gone. */
export default function MissingRecordScreen({ query, recordName }) {
  return (
    <Screen>
      {query.isLoading || query.error ? (
        <QueryFallback query={query} />
      ) : (
        <MissingRecordState recordName={recordName} />
      )}
    </Screen>
  );
}
