import { useNavigation } from "@react-navigation/native";

import EmptyState from "../../components/ui/EmptyState";
import Screen from "../../components/ui/Screen";
import QueryFallback from "./QueryFallback";

/** Stands in for a screen whose record is loading, failed to load or is gone. */
export default function MissingRecordScreen({ query, recordName }) {
  const navigation = useNavigation();
  return (
    <Screen>
      {query.isLoading || query.error ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title={`This ${recordName} is no longer here`}
          message="It was deleted, or you no longer have access to it."
          actionLabel="Go to projects"
          onAction={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
