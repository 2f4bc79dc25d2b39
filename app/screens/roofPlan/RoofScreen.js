import { useMemo, useState } from "react";

import RoofPlan from "../../../components/roofPlan/RoofPlan";
import SectionList from "../../../components/roofPlan/SectionList";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import EmptyState from "../../../components/ui/EmptyState";
import FilterChips from "../../../components/ui/FilterChips";
import ListRow from "../../../components/ui/ListRow";
import MenuSheet from "../../../components/ui/MenuSheet";
import Screen from "../../../components/ui/Screen";
import { LIMITS } from "../../../constants/catalog";
import { formatCount, joinDetails } from "../../../domain/measurements/formatQuantity";
import { canAddToProject } from "../../../domain/permissions";
import { ROOF_DEFAULTS } from "../../../domain/records/roofType";
import { isOpenDefect } from "../../../domain/repairs/defects";
import { describeLandmarks } from "../../../domain/roofPlan/formatRoof";
import { describeArea } from "../../../domain/roofPlan/roofSummary";
import { useOpenEditor } from "../../../hooks/conflicts/useOpenEditor";
import { useDefects } from "../../../hooks/repairs/useDefects";
import { useBackgroundSource } from "../../../hooks/roofPlan/useBackgroundSource";
import { useOwnPosition } from "../../../hooks/roofPlan/useOwnPosition";
import { useRoofRecords } from "../../../hooks/roofPlan/useRoofRecords";
import { useSectionConditions } from "../../../hooks/roofPlan/useSectionConditions";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConflictNotices from "../conflicts/ConflictNotices";
import RecordsFallback from "../photos/RecordsFallback";

const PLAN_HEIGHT = 308;

/** The plan with one layer at a time: the open defects, the photos or the background. */
function LayeredPlan({ project, roof, photos, openDefects, conditions, onPressLayer }) {
  const { units } = usePreferences();
  const location = useOwnPosition();
  const backgroundSource = useBackgroundSource(roof);
  const [chosenLayer, setChosenLayer] = useState(null);
  const options = [
    openDefects.length > 0 && { value: "repairs", label: "Open repairs" },
    { value: "photos", label: "Photos" },
    backgroundSource && { value: "aerial", label: "Aerial" },
  ].filter(Boolean);
  const layer = (options.find(({ value }) => value === chosenLayer) ?? options[0]).value;

  return (
    <>
      {options.length > 1 && (
        <FilterChips
          label="Show on the plan"
          options={options}
          value={layer}
          onChange={setChosenLayer}
        />
      )}
      <RoofPlan
        roof={roof}
        photos={photos}
        findings={layer === "photos" ? undefined : openDefects}
        site={project}
        conditions={conditions}
        backgroundSource={layer === "aerial" ? backgroundSource : null}
        hasDots={layer === "photos"}
        location={location}
        units={units}
        height={PLAN_HEIGHT}
        onPress={() => onPressLayer(layer)}
      />
    </>
  );
}

export default function RoofScreen({ navigation, route }) {
  const { projectId } = route.params;
  const { createId } = useServices();
  const { user } = useSession();
  const { units } = usePreferences();
  const { records, queries } = useRoofRecords(projectId);
  const conditions = useSectionConditions(projectId);
  const { data: defects } = useDefects(projectId);
  const openDefects = useMemo(() => (defects ?? []).filter(isOpenDefect), [defects]);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { sections, landmarks, background } = records?.roof ?? ROOF_DEFAULTS;
  const canEdit = Boolean(records) && canAddToProject(records.project, user);
  // Every roof editor opens above this screen, so this registration covers them all.
  useOpenEditor(records?.roof?.id);
  useScreenHeader({
    title: "Roof",
    subtitle: joinDetails(
      sections.length > 0 && describeArea(sections, units),
      records?.project.name,
    ),
    right: canEdit && <Button variant="plain" label="Edit" onPress={() => setIsMenuOpen(true)} />,
  });
  if (!records) return <RecordsFallback recordName="project" queries={queries} />;

  const openScreen = (name, params) => navigation.navigate(name, { projectId, ...params });
  const outlineAction = {
    label: sections.length > 0 ? "Add a section" : "Outline a section",
    icon: "add",
    isDisabled: sections.length >= LIMITS.maxSectionCount,
    onPress: () => openScreen("RoofOutline", { sectionId: createId() }),
  };
  const otherActions = [
    {
      label: "Landmarks",
      icon: "cube-outline",
      description: describeLandmarks(landmarks) || "Drains, rooftop units, hatches and skylights",
      onPress: () => openScreen("RoofLandmarks"),
    },
    {
      label: "Background picture",
      icon: "image-outline",
      description: background
        ? "Move, change or remove it"
        : "A drone photo, screenshot or drawing",
      onPress: () => openScreen("RoofBackground"),
    },
  ];

  const repairsAction = {
    label: formatCount(openDefects.length, "open repair"),
    icon: "construct",
    onPress: () => openScreen("Repairs"),
  };
  // Once the roof has an outline, Edit is the way to add to it.
  const isRepairsMain = openDefects.length > 0 && (sections.length > 0 || !canEdit);
  const mainAction = isRepairsMain ? repairsAction : canEdit && outlineAction;

  return (
    <Screen footer={mainAction && <Button {...mainAction} />}>
      <ConflictNotices projectId={projectId} tableName="roofs" />
      {sections.length > 0 || landmarks.length > 0 || background ? (
        <LayeredPlan
          {...records}
          openDefects={openDefects}
          conditions={conditions}
          onPressLayer={(layer) => openScreen(layer === "repairs" ? "Repairs" : "RoofPlan")}
        />
      ) : (
        <EmptyState
          icon="map-outline"
          title="No outline yet"
          message={
            canEdit ? "Type its sides, walk it or trace a picture. It works without signal." : null
          }
        />
      )}
      {sections.length > 0 && (
        <SectionList
          sections={sections}
          conditions={conditions}
          units={units}
          onPressSection={({ id }) => openScreen("RoofSection", { sectionId: id })}
        />
      )}
      {canEdit && (
        <Card layout="rows">
          {otherActions.map(({ label, description, ...rowProps }) => (
            <ListRow key={label} title={label} subtitle={description} {...rowProps} />
          ))}
        </Card>
      )}
      {isMenuOpen && (
        <MenuSheet
          title="Edit the roof"
          items={[outlineAction, ...otherActions]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
