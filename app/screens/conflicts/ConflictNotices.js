import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import ConflictBanner from "../../../components/conflicts/ConflictBanner";
import Button from "../../../components/ui/Button";
import { useConflictCopies } from "../../../hooks/conflicts/useConflictCopies";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSession } from "../../../hooks/useSession";
import { SPACING } from "../../../styles/theme";

const COLLAPSED_NOTICE_COUNT = 2;

function matchesScope(conflict, { reportId, reportType, tableName }) {
  if (reportId) {
    return conflict.recordId === reportId || conflict.reportId === reportId;
  }
  if ([tableName, conflict.tableName].includes("roofs")) {
    return conflict.tableName === tableName;
  }
  return conflict.tableName !== "projects" && conflict.reportType === (reportType ?? null);
}

/**
 * A banner for each conflict copy and rejected record of one report (`reportId`), of one kind of
 * report (`reportType`), of the roof (`tableName` "roofs"), or, with none of these, of the photos.
 * The project's own ID as `reportId` selects the conflicts of its details.
 */
export default function ConflictNotices({ projectId, reportType, reportId, tableName, style }) {
  const navigation = useNavigation();
  const { data = [] } = useConflictCopies(projectId);
  const [isExpanded, setIsExpanded] = useState(false);
  const { openEditors } = useSession();
  const openConflict = useAsyncAction(async ({ id, isDeferred }) => {
    if (isDeferred) await openEditors.settleConflict(id);
    navigation.navigate("Conflict", { conflictId: id });
  });
  const conflicts = data.filter((conflict) =>
    matchesScope(conflict, { reportId, reportType, tableName }),
  );
  if (conflicts.length === 0) {
    return null;
  }

  const visibleConflicts = isExpanded ? conflicts : conflicts.slice(0, COLLAPSED_NOTICE_COUNT);
  const hiddenCount = conflicts.length - visibleConflicts.length;
  return (
    <View style={[styles.notices, style]}>
      {visibleConflicts.map((conflict) => (
        <ConflictBanner
          key={conflict.id}
          conflict={conflict}
          onReview={() => openConflict.run(conflict)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={`Show ${hiddenCount} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm } });
