import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Banner from "../../../components/ui/Banner";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import UpdateBanner from "../../../components/ui/UpdateBanner";
import UploadSummary from "../../../components/uploads/UploadSummary";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import { useUploads } from "../../../hooks/uploads/useUploads";
import { LAYOUT, SPACING } from "../../../styles/theme";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConnectionBanner from "../ConnectionBanner";
import QueryFallback from "../QueryFallback";
import { getUpdateNotice } from "../../../domain/updateNotices";
import UnsyncedWorkSection from "./UnsyncedWorkSection";
import UploadActions from "./UploadActions";
import UploadListItem from "./UploadListItem";

export default function UploadsScreen() {
  const insets = useSafeAreaInsets();
  const uploadsQuery = useUploads();
  const updateNotice = getUpdateNotice(useSyncStatus().lastError);
  const refreshProps = usePullToRefresh();
  const [selectedId, setSelectedId] = useState(null);
  const renderItem = useCallback(
    ({ item }) => <UploadListItem upload={item} onSelect={setSelectedId} />,
    [],
  );
  useScreenHeader({ title: "Uploads" });

  const {
    data: uploads,
    summary,
    workQuery,
    isOnline,
    isServerUnavailable,
    retryUploads,
  } = uploadsQuery;
  if (!uploads || !workQuery.data) {
    return (
      <Screen>
        <QueryFallback query={uploads ? workQuery : uploadsQuery} />
      </Screen>
    );
  }

  const hasOtherWork = workQuery.data.totalCount > workQuery.data.uploadCount;
  if (uploads.length === 0 && !hasOtherWork) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title="Everything is uploaded"
          message="Your photos, voice notes and reports are safe with your organisation."
        />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      {updateNotice && <UpdateBanner notice={updateNotice} />}
      {!updateNotice && !isOnline && <ConnectionBanner />}
      {isServerUnavailable && (
        <Banner
          icon="server-outline"
          title="The server is unavailable."
          message="Your work is saved on this phone and will upload by itself."
        />
      )}
      {uploads.length > 0 && <UploadSummary summary={summary} onRetry={() => retryUploads()} />}
      {uploads.some((upload) => upload.isProjectRemoved) && (
        <Banner
          icon="lock-closed-outline"
          title="You were taken off a project."
          message="Its photos stay on this phone and upload if you're added back. Tap one to share it."
        />
      )}
      {hasOtherWork && <UnsyncedWorkSection counts={workQuery.data} />}
      {uploads.length > 0 && <SectionTitle>Saved on this phone</SectionTitle>}
    </View>
  );

  return (
    <View style={LAYOUT.fill}>
      <UploadActions
        upload={uploads.find((upload) => upload.id === selectedId)}
        onRetry={(uploadId) => retryUploads([uploadId])}
        onClose={() => setSelectedId(null)}
      />
      <Screen isScrollable={false}>
        <CardList
          data={uploads}
          renderItem={renderItem}
          ListHeaderComponent={header}
          paddingBottom={SPACING.lg + insets.bottom}
          {...refreshProps}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
