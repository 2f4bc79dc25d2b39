import { LIMITS } from "../../constants/catalog";
import { findPhotoSection } from "../../domain/inspections/findingLocation";
import { getSectionTitle } from "../../domain/roofPlan/formatRoof";
import ChipField from "../form/ChipField";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";

const BY_POSITION = "position";

function describePosition(sections, photo) {
  if (!photo) return "This finding has no photo with a location yet.";
  const section = findPhotoSection(sections, photo);
  return section
    ? `Its photo is in ${getSectionTitle(sections, section)}.`
    : "Its photo's location doesn't point to a section.";
}

/**
 * Chooses one of the roof's `sections` for a finding whose located photo is `photo`, and edits its
 * `roofSection` text. `usedTexts` are those of the inspection's other findings.
 */
export default function RoofSectionSheet({
  finding,
  sections,
  photo,
  usedTexts,
  onChange,
  onClose,
}) {
  const hasSections = sections.length > 0;
  const changeText = (roofSection) => onChange({ roofSection });
  const options = [
    { value: BY_POSITION, label: "By its photo", icon: "location-outline" },
    ...sections.map((section) => ({
      value: section.id,
      label: getSectionTitle(sections, section),
    })),
  ];
  return (
    <Sheet
      title="Roof section"
      onClose={onClose}
      footer={<Button label="Save roof section" onPress={onClose} />}
    >
      {hasSections && (
        <ChipField
          label="Which section is it in?"
          hint={describePosition(sections, photo)}
          options={options}
          value={sections.find(({ id }) => id === finding.roofSectionId)?.id ?? BY_POSITION}
          onChange={(value) => onChange({ roofSectionId: value === BY_POSITION ? null : value })}
        />
      )}
      <TextField
        {...(hasSections
          ? { label: "More about the spot", placeholder: "North wall, loading canopy" }
          : { "aria-label": "Roof section", placeholder: "Section B, loading canopy" })}
        autoFocus={!hasSections}
        maxLength={LIMITS.maxLabelLength}
        value={finding.roofSection}
        onChangeText={changeText}
      />
      {usedTexts.length > 0 && (
        <ChipField
          label="Used in this inspection"
          options={usedTexts.map((value) => ({ value, label: value }))}
          value={finding.roofSection}
          onChange={changeText}
        />
      )}
    </Sheet>
  );
}
