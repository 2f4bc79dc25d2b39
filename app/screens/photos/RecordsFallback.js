import { useNavigation } from "@react-navigation/native";

import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import QueryFallback from "../QueryFallback";

/** The screen for when one of `queries` is loading, has failed or found no record. */
export default function RecordsFallback({ subject = "photo", queries }) {
  const navigation = useNavigation();
  const unsettledQuery = queries.find((query) => query.data === undefined);
  return (
    <Screen>
      {unsettledQuery ? (
        <QueryFallback query={unsettledQuery} />
      ) : (
        <EmptyState
          icon="image-outline"
          title={`This ${subject} is no longer here`}
          message="It was removed, or you no longer have access to it."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
}
