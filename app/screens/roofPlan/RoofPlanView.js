import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import InteractiveRoofPlan from "../../../components/roofPlan/InteractiveRoofPlan";
import MovePinCard from "../../../components/roofPlan/MovePinCard";
import PlanFrame from "../../../components/roofPlan/PlanFrame";
import PlanOmissions from "../../../components/roofPlan/PlanOmissions";
import PlanSelectionCard from "../../../components/roofPlan/PlanSelectionCard";
import EmptyState from "../../../components/ui/EmptyState";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { usePhoto } from "../../../hooks/photos/usePhotos";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { usePhotoPositions, useSpotPhotos } from "../../../hooks/photos/useRelatedPhotos";
import { useBackgroundSource } from "../../../hooks/roofPlan/useBackgroundSource";
import { useOwnPosition } from "../../../hooks/roofPlan/useOwnPosition";
import { useRoof } from "../../../hooks/roofPlan/useRoof";
import { useSectionConditions } from "../../../hooks/roofPlan/useSectionConditions";
import { useSession } from "../../../hooks/useSession";
import { SPACING } from "../../../styles/theme";
import { getPlanFindings } from "../../../domain/inspections/earlierDefects";
import { getPhotoReadOnlyReason } from "../../../domain/photos/photoPermissions";
import { hasMovedPin } from "../../../domain/photos/photoPosition";
import { getPhotoOwner } from "../../../domain/reports/reportPhotos";
import { buildRoofPlan } from "../../../domain/roofPlan/roofPlan";
import { getReportConditions } from "../../../domain/roofPlan/roofSummary";
import QueryFallback from "../QueryFallback";

/** Returns `{point, pin?}` for the chosen IDs, else for the first finding or the newest photo. */
function resolveSelection(plan, { photoId, findingId }) {
  const point = plan.pointsByPhotoId.get(photoId);
  if (point) return { point };
  if (plan.points.length === 0) return null;
  const pin = plan.pins.find(({ finding }) => finding.id === findingId) ?? plan.pins[0];
  return pin
    ? { point: pin.point, pin }
    : { point: plan.points.find(({ isOutlier }) => !isOutlier) ?? plan.points[0] };
}

function PlanWithSelection({
  plan,
  roof,
  conditions,
  project,
  report,
  initialSelection,
  onStartMove,
}) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { units } = usePreferences();
  const location = useOwnPosition();
  const backgroundSource = useBackgroundSource(roof);
  const { movePin } = usePhotoActions();
  const [selectedIds, setSelectedIds] = useState(initialSelection);
  const [movedPoint, setMovedPoint] = useState(null);

  const selection = resolveSelection(plan, selectedIds);
  const { point, pin } = selection ?? {};
  const photoId = point?.photoId ?? null;
  const photoParams = { projectId: project.id, photoId };
  const findingParams = pin && {
    reportId: report.id,
    findingId: pin.finding.id,
    isSubmittedVersion: report.state !== "draft",
  };
  const { data: photo } = usePhoto(photoId);
  const { data: nearbyPhotos } = useSpotPhotos(photoId, "nearby");
  const isMovable = Boolean(photo) && !getPhotoReadOnlyReason(photo, user);

  const pinUpdate = useAsyncAction(async (position) => {
    await movePin(photo, position);
    setMovedPoint(null);
  });

  function moveSelection({ x, y }) {
    // A default selection would change if a newer photo arrived during the move.
    setSelectedIds(findingParams ?? photoParams);
    setMovedPoint({ x, y });
    if (!movedPoint) onStartMove();
  }

  function openPhoto() {
    // A pin can stand on an earlier visit's photo, which is not among the finding's own.
    const isOwnPhoto = pin && getPhotoOwner(report, pin.finding.id).photoIds.includes(photoId);
    const sequenceParams = isOwnPhoto ? findingParams : { spotPhotoId: photoId, filter: "nearby" };
    navigation.push("PhotoViewer", { ...photoParams, ...sequenceParams });
  }

  function openFinding() {
    navigation.push(report.state === "draft" ? "Finding" : "Report", findingParams);
  }

  return (
    <>
      <PlanFrame style={styles.frame}>
        {(size) => (
          <InteractiveRoofPlan
            plan={plan}
            size={size}
            units={units}
            conditions={conditions}
            location={location}
            backgroundSource={backgroundSource}
            selection={selection}
            movedPoint={movedPoint}
            isMovable={isMovable}
            onSelect={(ids) => !movedPoint && setSelectedIds(ids)}
            onMove={moveSelection}
          />
        )}
      </PlanFrame>
      {movedPoint && photo && (
        <MovePinCard
          point={movedPoint}
          units={units}
          isSaving={pinUpdate.isRunning}
          onMove={setMovedPoint}
          onReset={hasMovedPin(photo) ? () => pinUpdate.run(null) : undefined}
          onCancel={() => setMovedPoint(null)}
          onSave={() => pinUpdate.run(plan.projection.unprojectPoint(movedPoint))}
        />
      )}
      {selection && !(movedPoint && photo) && (
        <PlanSelectionCard
          selection={selection}
          photo={photo}
          photoCount={(pin?.finding.photoIds ?? nearbyPhotos)?.length}
          timeZone={project.timeZone}
          units={units}
          onOpenPhoto={openPhoto}
          onOpen={pin ? openFinding : openPhoto}
          onFindSpot={() => navigation.push("FindSpot", photoParams)}
          onMove={
            isMovable ? () => moveSelection(point.isOutlier ? { x: 0, y: 0 } : point) : undefined
          }
        />
      )}
      <PlanOmissions plan={plan} />
    </>
  );
}

/**
 * The interactive plan of the photos in the memoised `scope`, with the findings of `report`.
 * `initialSelection` is `{photoId?, findingId?}`.
 */
export default function RoofPlanView({ project, scope, report, initialSelection = {} }) {
  const scrollRef = useRef(null);
  const positionsQuery = usePhotoPositions(scope);
  const photos = positionsQuery.data;
  const findings = useMemo(() => (report ? getPlanFindings(report) : []), [report]);
  const { data: projectRoof } = useRoof(project.id);
  // A submitted report's own plan shows the roof as it was then.
  const roof = scope.photoIds && report.state !== "draft" ? report.roof : projectRoof;
  const projectConditions = useSectionConditions(project.id);
  const conditions = useMemo(
    () => (scope.photoIds ? getReportConditions(report) : projectConditions),
    [scope, report, projectConditions],
  );
  const { lat, lng } = project;
  const plan = useMemo(
    () => photos && buildRoofPlan({ roof, photos, findings, site: { lat, lng } }),
    [roof, photos, findings, lat, lng],
  );

  // The content scrolls only on a small phone or with large text.
  return (
    <ScrollView ref={scrollRef} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {!photos && <QueryFallback query={positionsQuery} />}
      {photos && !plan && (
        <EmptyState
          icon="navigate-outline"
          title="Nothing to draw yet"
          message="Photos and findings with a location are drawn here to scale."
        />
      )}
      {plan && (
        <PlanWithSelection
          key={report?.id}
          plan={plan}
          roof={roof}
          conditions={conditions}
          project={project}
          report={report}
          initialSelection={initialSelection}
          onStartMove={() => scrollRef.current.scrollToEnd()}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  frame: { flex: 1, minHeight: 240 },
});
