import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import AcceptSuggestionSheet from "../../../components/analysis/AcceptSuggestionSheet";
import DecisionCard from "../../../components/analysis/DecisionCard";
import JobStatusCard from "../../../components/analysis/JobStatusCard";
import SuggestionCard from "../../../components/analysis/SuggestionCard";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import { useIsWindowShort } from "../../../components/ui/useIsWindowShort";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useKeepPhotoOffline } from "../../../hooks/photos/useKeepPhotoOffline";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useSuggestionActions } from "../../../hooks/analysis/useSuggestionActions";
import { SPACING } from "../../../styles/theme";
import { getPendingSuggestions, getSuggestions } from "../../../domain/analysis/analysis";
import { formatRelativeDateTime } from "../../../utils/formatDate";
import { formatCount, joinDetails } from "../../../domain/measurements/formatQuantity";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import EditorNotices from "../reports/EditorNotices";
import AnalysisGate from "./AnalysisGate";

/** Each job's suggestions, or its status if it has none; under a title if there are several jobs. */
function buildRows(jobs, suggestions) {
  return jobs.flatMap((job) => {
    const suggestionRows = suggestions
      .filter(({ jobId }) => jobId === job.id)
      .map((suggestion) => ({
        id: suggestion.id,
        type: suggestion.status === "pending" ? "suggestion" : "decision",
        suggestion,
      }));
    const rows = suggestionRows.length > 0 ? suggestionRows : [{ id: job.id, type: "status", job }];
    return jobs.length > 1 ? [{ id: `title:${job.id}`, type: "title", job }, ...rows] : rows;
  });
}

/**
 * Returns a list ref. A decision scrolls to the row before `expandedRowIndex`, which has its Undo.
 * A short window has room for the expanded row alone.
 */
function useScrollAfterDecision(reviewedCount, expandedRowIndex) {
  const listRef = useRef(null);
  const topRowIndex = expandedRowIndex - (useIsWindowShort() ? 0 : 1);
  const previousCountRef = useRef(reviewedCount);
  useEffect(() => {
    if (reviewedCount > previousCountRef.current && topRowIndex > 0) {
      listRef.current.scrollToIndex({
        index: topRowIndex,
        viewOffset: -SPACING.md,
        animated: true,
      });
    }
    previousCountRef.current = reviewedCount;
  }, [reviewedCount, topRowIndex]);
  return listRef;
}

function PendingSuggestion(cardProps) {
  useKeepPhotoOffline(cardProps.photo);
  return <SuggestionCard {...cardProps} />;
}

function SuggestionReview({ navigation, editor, jobs, photosById }) {
  const { id: reportId, projectId } = editor.report;
  const { timeZone } = editor.project;
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh();
  const { acceptSuggestion, dismissSuggestion, undoDecision } = useSuggestionActions(editor);
  const [expandedId, setExpandedId] = useState(null);
  const [sheetProps, setSheetProps] = useState(null);
  const suggestions = getSuggestions(jobs, editor.report);
  const pendingSuggestions = getPendingSuggestions(suggestions);
  // After a decision, the next pending suggestion opens.
  const expandedIndex = Math.max(
    0,
    suggestions.findIndex(({ id }) => id === expandedId),
  );
  const expandedSuggestion =
    getPendingSuggestions(suggestions.slice(expandedIndex))[0] ?? pendingSuggestions[0];
  const openFinding = (findingId) => navigation.navigate("Finding", { reportId, findingId });
  const openSelection = (retryJobId) => navigation.navigate("Analysis", { reportId, retryJobId });

  const reviewedCount = suggestions.length - pendingSuggestions.length;
  const rows = buildRows(jobs, suggestions);
  const listRef = useScrollAfterDecision(
    reviewedCount,
    rows.findIndex(({ id }) => id === expandedSuggestion?.id),
  );

  useScreenHeader(
    suggestions.length > 0
      ? {
          title: "AI suggestions",
          subtitle: `${reviewedCount} of ${suggestions.length} reviewed`,
        }
      : { title: "AI analysis", subtitle: editor.project.name },
  );

  function addFinding(fields) {
    const findingId = acceptSuggestion(sheetProps.suggestion, fields);
    setSheetProps(null);
    if (findingId && sheetProps.isEditing) openFinding(findingId);
  }

  function renderRow({ item: { type, job, suggestion } }) {
    switch (type) {
      case "title":
        return (
          <SectionTitle>
            {joinDetails(
              formatRelativeDateTime(job.createdAt, timeZone),
              formatCount(job.photoIds.length, "photo"),
            )}
          </SectionTitle>
        );
      case "status":
        return (
          <JobStatusCard
            job={job}
            isOnline={isOnline}
            onRetry={job === jobs[0] && (() => openSelection(job.id))}
          />
        );
      case "decision":
        return (
          <DecisionCard
            suggestion={suggestion}
            onOpenFinding={openFinding}
            onUndo={() => {
              undoDecision(suggestion);
              setExpandedId(suggestion.id);
            }}
          />
        );
      default:
        return (
          <PendingSuggestion
            suggestion={suggestion}
            photo={photosById.get(suggestion.photoId)}
            timeZone={timeZone}
            isExpanded={suggestion === expandedSuggestion}
            onExpand={() => setExpandedId(suggestion.id)}
            onOpenPhoto={() =>
              navigation.navigate("PhotoViewer", {
                projectId,
                reportId,
                photoId: suggestion.photoId,
                observationId: suggestion.id,
              })
            }
            onDismiss={() => dismissSuggestion(suggestion)}
            onEdit={() => setSheetProps({ suggestion, isEditing: true })}
            onAccept={() => setSheetProps({ suggestion, isEditing: false })}
          />
        );
    }
  }

  const footer = (
    <Button
      variant="secondary"
      label="Back to inspection"
      onPress={() => navigation.popTo("InspectionEditor", { reportId })}
    />
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        ref={listRef}
        data={rows}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={<EditorNotices editor={editor} style={styles.notice} />}
        ListFooterComponent={
          <>
            {suggestions.length > 0 && (
              <AppText variant="small" color="textSecondary" isCentered style={styles.spaced}>
                AI can be wrong, and it often misses damage.
              </AppText>
            )}
            <Button
              variant="plain"
              icon="add"
              label="Check more photos"
              onPress={() => openSelection()}
              style={styles.spaced}
            />
          </>
        }
        {...refreshProps}
      />
      {sheetProps && (
        <AcceptSuggestionSheet
          {...sheetProps}
          findings={editor.report.findings}
          onAccept={addFinding}
          onClose={() => setSheetProps(null)}
        />
      )}
    </Screen>
  );
}

export default function AnalysisReviewScreen(screenProps) {
  return <AnalysisGate content={SuggestionReview} {...screenProps} />;
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
  spaced: { marginTop: SPACING.md },
});
