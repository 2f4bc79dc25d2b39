import { useNavigation, useRoute } from "@react-navigation/native";

import EmptyState from "../../components/ui/EmptyState";
import Screen from "../../components/ui/Screen";
import ConflictNotices from "./conflicts/ConflictNotices";
import QueryFallback from "./QueryFallback";

/** Stands in for a screen whose record is loading, failed to load or is gone. */
export default function MissingRecordScreen({ query, recordName }) {
  const navigation = useNavigation();
  const reportId = useRoute().params?.reportId;
  return (
    <Screen>
      {reportId && <ConflictNotices reportId={reportId} />}
      {query.isLoading || query.error ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title={`This ${recordName} is no longer here`}
          message="It was deleted or replaced, or you no longer have access to it."
          actionLabel="Go to projects"
          onAction={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
