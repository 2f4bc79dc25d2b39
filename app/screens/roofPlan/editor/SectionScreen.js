import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ChipField from "../../../../components/form/ChipField";
import NumberField from "../../../../components/form/NumberField";
import TextField from "../../../../components/form/TextField";
import OutlineFigures from "../../../../components/roofPlan/editor/OutlineFigures";
import Banner from "../../../../components/ui/Banner";
import Button from "../../../../components/ui/Button";
import Card from "../../../../components/ui/Card";
import ListRow from "../../../../components/ui/ListRow";
import SaveIndicator from "../../../../components/ui/SaveIndicator";
import Screen from "../../../../components/ui/Screen";
import { LABELS, LIMITS } from "../../../../constants/catalog";
import { NUMBER_RULES } from "../../../../domain/form/numberInput";
import { formatCount, joinDetails } from "../../../../domain/measurements/formatQuantity";
import { canAddToProject } from "../../../../domain/permissions";
import { formatArea, getSectionTitle } from "../../../../domain/roofPlan/formatRoof";
import { calculateOverlapSqM } from "../../../../domain/roofPlan/roofGeometry";
import { updateLine } from "../../../../domain/roofPlan/roofRecipes";
import { useProject } from "../../../../hooks/projects/useProject";
import { useRoof } from "../../../../hooks/roofPlan/useRoof";
import { useRoofActions } from "../../../../hooks/roofPlan/useRoofActions";
import { usePreferences } from "../../../../hooks/settings/usePreferences";
import { useServices } from "../../../../hooks/useServices";
import { useSession } from "../../../../hooks/useSession";
import { formatDay, getToday } from "../../../../utils/formatDate";
import DiscardChangesSheet from "../../../navigation/DiscardChangesSheet";
import { useScreenHeader } from "../../../navigation/useScreenHeader";
import RecordsFallback from "../../photos/RecordsFallback";

const MEMBRANE_OPTIONS = Object.entries(LABELS.membraneType).map(([value, label]) => ({
  value,
  label,
}));

function WarrantyRow({ date, timeZone, onChange }) {
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-checkmark-outline"
        title="Warranty ends"
        subtitle={date ? formatDay(date) : "Not set"}
        action={date && <Button variant="plain" label="Clear" onPress={() => onChange(null)} />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          value={date ?? getToday(timeZone)}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function SectionFigures({ sections, section, units }) {
  const overlapSqM = calculateOverlapSqM(sections, section);
  return (
    <>
      <OutlineFigures
        outline={section.outline}
        outlineSource={section.outlineSource}
        units={units}
      />
      {overlapSqM > 0 && (
        <Banner
          message={`Another section covers ${formatArea(overlapSqM, units)} of this outline. Reports and takeoffs count that part there.`}
        />
      )}
    </>
  );
}

function SectionForm({ project, roof, storedSection, units }) {
  const navigation = useNavigation();
  const { updateRoof, deleteLine, saveState, retrySave } = useRoofActions(project.id);
  // A controlled input needs its edit at once, but the stored section follows asynchronously.
  const [editedFields, setEditedFields] = useState({});
  const [yearError, setYearError] = useState(undefined);
  const section = { ...storedSection, ...editedFields };
  const title = getSectionTitle(roof.sections, section);
  useScreenHeader({
    title,
    subtitle: project.name,
    right: <SaveIndicator saveState={saveState} onRetry={retrySave} />,
  });

  function changeFields(fields) {
    setEditedFields({ ...editedFields, ...fields });
    updateRoof((draft) => updateLine(draft, "sections", section.id, fields));
  }

  function removeSection() {
    navigation.goBack();
    deleteLine(roof, "sections", section, title);
  }

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <TextField
        label="Name"
        placeholder="Warehouse, Office, Loading dock…"
        maxLength={LIMITS.maxLabelLength}
        value={section.name}
        onChangeText={(name) => changeFields({ name })}
      />
      <ChipField
        label="Membrane"
        options={MEMBRANE_OPTIONS}
        collapsedCount={5}
        value={section.membraneType}
        onChange={(value) =>
          changeFields({ membraneType: value === section.membraneType ? null : value })
        }
      />
      <NumberField
        label="Year installed"
        placeholder="If you know it"
        rule={NUMBER_RULES.installYear}
        units={units}
        maxLength={4}
        value={section.installYear}
        onChange={(installYear) => changeFields({ installYear })}
        onErrorChange={setYearError}
      />
      <Card layout="rows">
        <WarrantyRow
          date={section.warrantyEndDate}
          timeZone={project.timeZone}
          onChange={(warrantyEndDate) => changeFields({ warrantyEndDate })}
        />
        <ListRow
          icon="crop-outline"
          title="Outline"
          subtitle={joinDetails(
            LABELS.outlineSource[section.outlineSource],
            formatCount(section.outline.length, "corner"),
          )}
          onPress={() =>
            navigation.navigate("RoofOutline", { projectId: project.id, sectionId: section.id })
          }
        />
      </Card>
      <SectionFigures sections={roof.sections} section={section} units={units} />
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label="Remove section"
        isDisabled={Boolean(yearError)}
        onPress={removeSection}
      />
      <DiscardChangesSheet unsavedReason={yearError} />
    </Screen>
  );
}

function SectionDetails({ project, roof, storedSection: section, units }) {
  useScreenHeader({ title: getSectionTitle(roof.sections, section), subtitle: project.name });
  const valuesByTitle = {
    Membrane: LABELS.membraneType[section.membraneType],
    "Year installed": section.installYear,
    "Warranty ends": section.warrantyEndDate && formatDay(section.warrantyEndDate),
  };
  return (
    <Screen>
      <SectionFigures sections={roof.sections} section={section} units={units} />
      <Card layout="rows">
        {Object.entries(valuesByTitle).map(([title, value]) => (
          <ListRow key={title} title={title} value={value ?? "Not recorded"} />
        ))}
      </Card>
    </Screen>
  );
}

export default function SectionScreen({ route }) {
  const { projectId, sectionId } = route.params;
  const { user } = useSession();
  const { units } = usePreferences();
  const queries = [useProject(projectId), useRoof(projectId)];
  const [project, roof] = queries.map(({ data }) => data);
  const section = roof?.sections.find(({ id }) => id === sectionId);
  if (!project || !section) return <RecordsFallback recordName="section" queries={queries} />;

  const Content = canAddToProject(project, user) ? SectionForm : SectionDetails;
  return <Content project={project} roof={roof} storedSection={section} units={units} />;
}
