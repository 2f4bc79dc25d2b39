import { useCallback, useState } from "react";
import { View } from "react-native";

import DescriptorFields from "../../../components/form/DescriptorFields";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { LABELS } from "../../../constants/catalog";
import { NUMBER_RULES } from "../../../domain/form/numberInput";
import { getSectionRating } from "../../../domain/inspections/sectionRatings";
import { createOptions, getReportTitle } from "../../../domain/reports/formatReport";
import { getSectionTitle } from "../../../domain/roofPlan/formatRoof";
import { CONDITION_TONES, describeSection } from "../../../domain/roofPlan/roofSummary";
import { useInspectionEditor } from "../../../hooks/inspections/useInspectionEditor";
import { useInspectionRoof } from "../../../hooks/inspections/useInspectionRoof";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import DiscardChangesSheet from "../../navigation/DiscardChangesSheet";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";

const RATING_FIELDS = [
  {
    name: "condition",
    type: "segments",
    label: "Condition",
    isClearable: true,
    options: createOptions(LABELS.overallCondition).map((option) => ({
      ...option,
      tone: CONDITION_TONES[option.value],
    })),
  },
  {
    name: "remainingLifeYears",
    type: "number",
    label: "Remaining life in years",
    placeholder: "If you can tell",
    rule: NUMBER_RULES.remainingLife,
  },
];

function RatingCard({ sections, section, rating, units, onChange, onErrorChange }) {
  const title = getSectionTitle(sections, section);
  const reportError = useCallback(
    (_name, error) => onErrorChange(section.id, error),
    [onErrorChange, section.id],
  );
  return (
    <Card role="group" aria-label={title}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {describeSection(sections, section, units)}
        </AppText>
      </View>
      <DescriptorFields
        descriptors={RATING_FIELDS}
        values={rating}
        onChange={onChange}
        onErrorChange={reportError}
      />
    </Card>
  );
}

function SectionRatings({ navigation, editor }) {
  const { report: inspection, rateSection } = editor;
  const { units } = usePreferences();
  const roof = useInspectionRoof(inspection);
  const sections = roof?.sections ?? [];
  const [errorsById, setErrorsById] = useState({});
  const setError = useCallback(
    (sectionId, error) => setErrorsById((errors) => ({ ...errors, [sectionId]: error })),
    [],
  );
  const firstError = Object.values(errorsById).find(Boolean);

  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EditorNotices editor={editor} />
      {roof && sections.length === 0 && (
        <EmptyState
          icon="map-outline"
          title="No sections to rate"
          message="Outline the roof in the project, then rate its sections here."
        />
      )}
      {sections.map((section) => (
        <RatingCard
          key={section.id}
          sections={sections}
          section={section}
          rating={getSectionRating(inspection, section.id)}
          units={units}
          onChange={(changes) => rateSection(section.id, changes)}
          onErrorChange={setError}
        />
      ))}
      <DiscardChangesSheet unsavedReason={firstError} />
    </Screen>
  );
}

export default function SectionRatingsScreen({ navigation, route }) {
  const editor = useInspectionEditor(route.params.reportId);
  return (
    <EditorGate
      editor={editor}
      title="Roof sections"
      subtitle={editor.report ? getReportTitle(editor.report) : undefined}
    >
      <SectionRatings navigation={navigation} editor={editor} />
    </EditorGate>
  );
}
