import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Banner from "../../../components/ui/Banner";
import UpdateBanner from "../../../components/ui/UpdateBanner";
import { useConflictCopies } from "../../../hooks/conflicts/useConflictCopies";
import { useRemovedProjects } from "../../../hooks/uploads/useRemovedProjects";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import { useUnsyncedWork } from "../../../hooks/uploads/useUnsyncedWork";
import { SPACING } from "../../../styles/theme";
import ConnectionBanner from "../ConnectionBanner";
import UnsubmittedReportNotices from "../conflicts/UnsubmittedReportNotices";
import RemovedProjectNotices from "../uploads/RemovedProjectNotices";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { getUpdateNotice } from "../../../domain/updateNotices";

/** Says that the phone is offline, that sync is failing or needs an update, or that work cannot upload. */
export default function SyncNotice() {
  const navigation = useNavigation();
  const { isOnline, lastError, syncNow } = useSyncStatus();
  const { data: unsyncedWork } = useUnsyncedWork();
  const { data: removedProjects = [] } = useRemovedProjects();
  const { data: conflicts = [] } = useConflictCopies();
  const updateNotice = getUpdateNotice(lastError);
  const problemCount = unsyncedWork ? unsyncedWork.conflictCount + unsyncedWork.rejectedCount : 0;
  if (isOnline && !lastError && problemCount + removedProjects.length === 0) return null;
  const undoneSubmissions = conflicts.filter(({ isSubmissionUndone }) => isSubmissionUndone);
  const otherProblemCount = problemCount - undoneSubmissions.length;

  return (
    <View style={styles.notices}>
      {updateNotice && <UpdateBanner notice={updateNotice} />}
      {!updateNotice && !isOnline && <ConnectionBanner />}
      {!updateNotice && isOnline && lastError && (
        <Banner
          icon="cloud-offline-outline"
          title="Can't reach Parapet."
          message="Your work is saved on this phone."
          actionLabel="Retry"
          onAction={() => syncNow()}
        />
      )}
      <RemovedProjectNotices projects={removedProjects} />
      <UnsubmittedReportNotices conflicts={undoneSubmissions} />
      {otherProblemCount > 0 && (
        <Banner
          icon="git-compare-outline"
          title={`${formatCount(otherProblemCount, "change needs", "changes need")} your attention.`}
          actionLabel="Show"
          onAction={() => navigation.navigate("Uploads")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.md, paddingBottom: SPACING.md } });
