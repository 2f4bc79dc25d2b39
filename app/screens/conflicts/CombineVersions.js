import { useMemo, useState } from "react";

import ConflictBanner from "../../../components/conflicts/ConflictBanner";
import KeptChangesCard from "../../../components/conflicts/KeptChangesCard";
import QuestionCard from "../../../components/conflicts/QuestionCard";
import StampedPhoto from "../../../components/photos/StampedPhoto";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import { describeMerge } from "../../../domain/conflicts/describeMerge";
import { mergeRecords } from "../../../domain/conflicts/mergeRecords";
import { useFormatContext } from "../../../hooks/conflicts/useFormatContext";
import { usePhoto } from "../../../hooks/photos/usePhotos";
import { formatInTimeZone, getLocalDay, getToday } from "../../../utils/formatDate";
import CombineActions from "./CombineActions";

function formatEditTime(instant, timeZone) {
  if (!instant) return null;
  const isToday = getLocalDay(instant, timeZone) === getToday(timeZone);
  return formatInTimeZone(instant, timeZone, isToday ? "h:mm A" : "MMM D, h:mm A");
}

function CombinedPhoto({ record, timeZone }) {
  const { data: photo } = usePhoto(record.id);
  return (
    photo && (
      <Card layout="flush">
        <StampedPhoto photo={{ ...photo, markup: record.markup }} timeZone={timeZone} />
      </Card>
    )
  );
}

/** Shows what Combine keeps from each version, and asks about what both changed. */
export default function CombineVersions({ conflict, timeZone, isResolving, onResolve }) {
  const { tableName, versions, serverRecord } = conflict;
  const formatContext = useFormatContext(conflict.projectId);
  const [choices, setChoices] = useState({});
  const merge = useMemo(
    () => mergeRecords(tableName, versions, choices),
    [tableName, versions, choices],
  );
  const { questions, keptChanges } = describeMerge(merge, {
    ...formatContext,
    timesBySide: {
      local: formatEditTime(conflict.editedAt, timeZone),
      server: formatEditTime(serverRecord.updatedAt, timeZone),
    },
  });
  const needsExplanation =
    conflict.isRejection || conflict.isSubmissionUndone || Boolean(serverRecord.deletedAt);

  const footer = (
    <CombineActions
      conflict={conflict}
      unansweredCount={questions.filter(({ choice }) => !choice).length}
      isResolving={isResolving}
      onCombine={() => onResolve("combine", choices)}
      onResolve={onResolve}
    />
  );

  return (
    <Screen footer={footer}>
      {needsExplanation && <ConflictBanner conflict={conflict} />}
      {tableName === "photos" && <CombinedPhoto record={merge.record} timeZone={timeZone} />}
      {questions.length > 0 && (
        <SectionTitle>
          {versions.baseRecord ? "Both changed these. Choose one." : "These differ. Choose one."}
        </SectionTitle>
      )}
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          onChoose={(choice) => setChoices((previous) => ({ ...previous, [question.id]: choice }))}
        />
      ))}
      {keptChanges.length > 0 && (
        <>
          <SectionTitle>Kept from both</SectionTitle>
          <KeptChangesCard changes={keptChanges} />
        </>
      )}
      {questions.length + keptChanges.length === 0 && (
        <AppText color="textSecondary" isCentered>
          Both versions say the same, so there is nothing to choose.
        </AppText>
      )}
    </Screen>
  );
}
