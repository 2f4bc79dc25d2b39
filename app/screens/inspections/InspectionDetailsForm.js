import DescriptorFields from "../../../components/form/DescriptorFields";
import { LABELS, LIMITS } from "../../../constants/catalog";
import { createOptions } from "../../../domain/reports/formatReport";
import ReportNoteCard from "../voice/ReportNoteCard";
import CoverPhotoField from "./CoverPhotoField";
import LossFields from "./LossFields";

const CONDITION_FIELDS = [
  {
    name: "overallCondition",
    type: "segments",
    label: "Overall condition",
    isClearable: true,
    options: createOptions(LABELS.overallCondition),
  },
];

const ROOF_FIELDS = [
  {
    name: "inspectionPurpose",
    type: "chips",
    label: "Purpose",
    isClearable: true,
    options: createOptions(LABELS.inspectionPurpose),
  },
  {
    name: "membraneType",
    type: "picker",
    label: "Membrane",
    options: createOptions(LABELS.membraneType),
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
      <ReportNoteCard
        editor={editor}
        icon="document-text-outline"
        title="Summary"
        placeholder="What should the owner know first?"
      />
      <DescriptorFields descriptors={ROOF_FIELDS} values={inspection} onChange={updateFields} />
      <LossFields editor={editor} />
      <CoverPhotoField inspection={inspection} />
    </>
  );
}
