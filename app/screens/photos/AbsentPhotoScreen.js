import { useNavigation } from "@react-navigation/native";

import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useIsPhotoAwaited } from "../../../hooks/photos/useRelatedPhotos";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import RecordsFallback from "./RecordsFallback";

/** Stands in for the viewer, whose route has `params`, while its photo is not on the phone. */
export default function AbsentPhotoScreen({ params, queries }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const awaitedQuery = useIsPhotoAwaited(params);
  useScreenHeader({ title: "Photo" });
  if (!awaitedQuery.data) return <RecordsFallback queries={[...queries, awaitedQuery]} />;
  return (
    <Screen>
      <EmptyState
        icon={isOnline ? "hourglass-outline" : "cloud-offline-outline"}
        title="This photo hasn't arrived yet"
        message={
          isOnline
            ? "It's still on its way from the phone that took it, and will open here by itself."
            : "It will open here once you're back online and it has been uploaded."
        }
        actionLabel="Back to the report"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
