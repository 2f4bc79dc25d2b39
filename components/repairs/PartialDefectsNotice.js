import Banner from "../ui/Banner";

const TEXTS_BY_UNREADABLE_TYPE = {
  inspection: {
    title: "Inspections aren't shared with you.",
    message: "Only the defects that a crew worked on show here.",
  },
  repair_report: {
    title: "Repair reports aren't shared with you.",
    message: "A defect that shows as open may be repaired already.",
  },
};

/** Says what the defects omit for a viewer who may not read `unreadableType` (optional). */
export default function PartialDefectsNotice({ unreadableType }) {
  const texts = TEXTS_BY_UNREADABLE_TYPE[unreadableType];
  return texts ? <Banner tone="neutral" icon="lock-closed-outline" {...texts} /> : null;
}
