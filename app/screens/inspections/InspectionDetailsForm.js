import DescriptorFields from "../../../components/form/DescriptorFields";
import Field from "../../../components/form/Field";
import TextField from "../../../components/form/TextField";
import Card from "../../../components/ui/Card";
import { LABELS, LIMITS } from "../../../constants/catalog";
import { createOptions } from "../../../utils/formatReport";

const CONDITION_FIELDS = [
  {
    name: "overallCondition",
    type: "segments",
    label: "Overall condition",
    options: createOptions(LABELS.overallCondition),
  },
];

const ROOF_FIELDS = [
  {
    name: "inspectionPurpose",
    type: "chips",
    label: "Purpose",
    options: createOptions(LABELS.inspectionPurpose),
  },
  {
    name: "membraneType",
    type: "chips",
    label: "Membrane",
    options: createOptions(LABELS.membraneType),
    collapsedCount: 5,
  },
  {
    name: "claimNumber",
    type: "text",
    label: "Insurance claim number",
    placeholder: "If there is one",
    autoCapitalize: "characters",
    autoCorrect: false,
    maxLength: LIMITS.maxLabelLength,
  },
];

export default function InspectionDetailsForm({ editor }) {
  const { report: inspection, updateFields } = editor;
  return (
    <>
      <DescriptorFields
        descriptors={CONDITION_FIELDS}
        values={inspection}
        onChange={updateFields}
      />
      <Field label="Summary">
        <Card layout="rows">
          <TextField
            isBare
            multiline
            label="Summary"
            placeholder="What should the owner know first?"
            value={inspection.summary}
            maxLength={LIMITS.maxSummaryLength}
            onChangeText={(summary) => updateFields({ summary })}
          />
        </Card>
      </Field>
      <DescriptorFields descriptors={ROOF_FIELDS} values={inspection} onChange={updateFields} />
    </>
  );
}
