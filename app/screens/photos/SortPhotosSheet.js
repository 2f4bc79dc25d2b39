import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ChipField from "../../../components/form/ChipField";
import Field from "../../../components/form/Field";
import SwitchRow from "../../../components/form/SwitchRow";
import AppText from "../../../components/ui/AppText";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import FindingNumber from "../../../components/ui/FindingNumber";
import ListRow from "../../../components/ui/ListRow";
import Sheet from "../../../components/ui/Sheet";
import { LABELS, LIMITS } from "../../../constants/catalog";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useReports } from "../../../hooks/reports/useReports";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useToast } from "../../../hooks/useToast";
import { getErrorMessage } from "../../../domain/errorMessages";
import {
  CATEGORIES,
  createFinding,
  getFindingTitle,
  insertFinding,
} from "../../../domain/inspections/findings";
import { formatRelativeDateTime } from "../../../utils/formatDate";
import { formatCount, joinDetails } from "../../../domain/measurements/formatQuantity";
import { getReportTitle } from "../../../domain/reports/formatReport";
import { canTakePhotos } from "../../../domain/photos/photoPermissions";
import { attachPhotos, movePhotos } from "../../../domain/reports/reportPhotos";
import { getReadOnlyReason } from "../../../domain/reports/reportRecords";

import QueryFallback from "../QueryFallback";

const NEW_INSPECTION = { id: "new", reportType: "inspection", findings: [], photoIds: [] };

/** Returns the inspections that can take the photos: the user's own drafts first. */
function getTargets(inspections, { project, reportId, user }) {
  const drafts = inspections.filter((inspection) => !getReadOnlyReason(inspection, user));
  if (reportId) return drafts.filter((draft) => draft.id === reportId);
  return [
    ...drafts.filter((draft) => draft.authorId === user.id),
    ...(canTakePhotos(project, user) ? [NEW_INSPECTION] : []),
    ...drafts.filter((draft) => draft.authorId !== user.id),
  ];
}

function getTargetLabel(target, timeZone) {
  return target === NEW_INSPECTION
    ? "New inspection"
    : joinDetails(getReportTitle(target), formatRelativeDateTime(target.startedAt, timeZone));
}

function CategoryList({ onSelect }) {
  return (
    <Field label="Section">
      <Card layout="rows">
        {CATEGORIES.map((category) => (
          <ListRow
            key={category}
            title={LABELS.category[category]}
            onPress={() => onSelect(category)}
          />
        ))}
      </Card>
    </Field>
  );
}

function FindingList({ findings, onSelect, onCreate }) {
  if (findings.length === 0) {
    return (
      <>
        <AppText color="textSecondary">This inspection has no findings yet.</AppText>
        <Button variant="secondary" label="Make the first finding" onPress={onCreate} />
      </>
    );
  }
  return (
    <Card layout="rows">
      {findings.map((finding, index) => (
        <ListRow
          key={finding.id}
          leading={<FindingNumber number={index + 1} severity={finding.severity} />}
          title={getFindingTitle(finding)}
          subtitle={joinDetails(finding.roofSection, formatCount(finding.photoIds.length, "photo"))}
          onPress={() => onSelect(finding, index + 1)}
        />
      ))}
    </Card>
  );
}

/** Puts `photoIds` in a new finding (`initialMode` "create") or in an existing one ("add"). */
export default function SortPhotosSheet({
  initialMode,
  project,
  reportId,
  photoIds,
  onSorted,
  onClose,
}) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { user } = useSession();
  const showToast = useToast();
  const { createReport, updateReport } = useReportActions();
  const { findAttachmentProblem } = usePhotoActions();
  const inspectionsQuery = useReports("inspection", project.id);
  const [mode, setMode] = useState(initialMode);
  const [targetId, setTargetId] = useState(null);
  const [isCopying, setIsCopying] = useState(false);
  const [problem, setProblem] = useState(null);

  const targets = getTargets(inspectionsQuery.data ?? [], { project, reportId, user });
  const target = targets.find(({ id }) => id === targetId) ?? targets[0];
  const photoCountText = formatCount(photoIds.length, "photo");

  const sourceNumbers = (target?.findings ?? []).flatMap((finding, index) =>
    finding.photoIds.some((id) => photoIds.includes(id)) ? [index + 1] : [],
  );
  const addPhotos = isCopying ? attachPhotos : movePhotos;

  const { run: sortPhotos } = useAsyncAction(
    async (saveChanges) => {
      const isFull = mode === "create" && target.findings.length >= LIMITS.maxLineCount;
      const currentProblem = isFull
        ? `An inspection holds up to ${formatCount(LIMITS.maxLineCount, "finding")}.`
        : await findAttachmentProblem(target, photoIds);
      setProblem(currentProblem);
      if (currentProblem) return;
      await saveChanges();
      onClose();
      onSorted?.();
    },
    (error) => setProblem(getErrorMessage(error)),
  );

  async function saveNewFinding(category) {
    const findingId = createId();
    const inspectionId =
      target === NEW_INSPECTION
        ? await createReport("inspection", { projectId: project.id })
        : target.id;
    await updateReport(inspectionId, (draft) => {
      insertFinding(draft, createFinding({ id: findingId, category, photoIds: [...photoIds] }));
      addPhotos(draft, findingId, photoIds);
    });
    navigation.push("Finding", { reportId: inspectionId, findingId });
  }

  async function saveToFinding(finding, number) {
    await updateReport(target.id, (draft) => addPhotos(draft, finding.id, photoIds));
    const isMoved = !isCopying && sourceNumbers.some((sourceNumber) => sourceNumber !== number);
    showToast({ message: `${photoCountText} ${isMoved ? "moved" : "added"} to finding ${number}` });
  }

  function renderChoices() {
    if (!inspectionsQuery.data) return <QueryFallback query={inspectionsQuery} />;
    if (!target) {
      return (
        <AppText color="textSecondary">There is no draft inspection that you can edit.</AppText>
      );
    }
    return (
      <>
        {!reportId && (
          <ChipField
            label="Inspection"
            options={targets.map((option) => ({
              value: option.id,
              label: getTargetLabel(option, project.timeZone),
            }))}
            value={target.id}
            collapsedCount={3}
            onChange={setTargetId}
          />
        )}
        {sourceNumbers.length > 0 && (
          <Card layout="rows">
            <SwitchRow
              title={`Keep in ${sourceNumbers.length === 1 ? "finding" : "findings"} ${sourceNumbers.join(", ")} too`}
              subtitle="For a photo that shows two defects"
              value={isCopying}
              onChange={setIsCopying}
            />
          </Card>
        )}
        {mode === "create" ? (
          <CategoryList onSelect={(category) => sortPhotos(() => saveNewFinding(category))} />
        ) : (
          <FindingList
            findings={target.findings}
            onSelect={(finding, number) => sortPhotos(() => saveToFinding(finding, number))}
            onCreate={() => setMode("create")}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={
        mode === "create"
          ? `New finding with ${photoCountText}`
          : `Add ${photoCountText} to a finding`
      }
      onClose={onClose}
    >
      {problem && <Banner tone="error" message={problem} />}
      {renderChoices()}
    </Sheet>
  );
}
