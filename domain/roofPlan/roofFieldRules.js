import { LABELS } from "../../constants/catalog";
import { formatDay } from "../../utils/formatDate";
import { formatCoordinates } from "../measurements/formatLocation";
import { formatCount, joinDetails } from "../measurements/formatQuantity";
import { formatArea, getLandmarkTitle, getSectionTitle } from "./formatRoof";
import { calculateAreaSqM } from "./roofGeometry";

// The roof's entries of FIELD_RULES, where their properties are described.

function formatOutline(outline, { owner, units }) {
  return joinDetails(
    formatArea(calculateAreaSqM(outline), units),
    LABELS.outlineSource[owner.outlineSource],
  );
}

export const ROOF_FIELD_RULES = {
  sections: {
    label: "Section",
    describeLine: ({ name, membraneType, installYear, outline }) => ({
      title: name || "Unnamed section",
      value: joinDetails(
        LABELS.membraneType[membraneType],
        installYear,
        formatCount(outline.length, "corner"),
      ),
    }),
    getName: (section) => section.name,
    fields: {
      outline: { linkedKeys: ["outlineSource"], format: formatOutline, isOutline: true },
      membraneType: { label: "Membrane", format: (value) => LABELS.membraneType[value] },
      installYear: { label: "Year installed", format: String },
      warrantyEndDate: { label: "Warranty ends", format: (date) => formatDay(date) },
    },
  },
  landmarks: {
    label: "Landmark",
    describeLine: (landmark) => ({
      title: getLandmarkTitle(landmark),
      value: formatCoordinates(landmark),
    }),
    getName: (landmark) => landmark.label,
    // Each phone numbers its landmarks from 1.
    canRepeat: true,
    fields: {
      kind: { format: (kind) => LABELS.landmarkKind[kind] },
      lat: {
        label: "Position",
        linkedKeys: ["lng"],
        format: (_, { owner }) => formatCoordinates(owner),
      },
    },
  },
  background: {
    label: "Background picture",
    format: ({ controlPoints }) => `Placed at ${formatCoordinates(controlPoints[0])}`,
  },
};

function formatSectionId(sectionId, { sections = [] }) {
  const section = sections.find(({ id }) => id === sectionId);
  return section ? getSectionTitle(sections, section) : "A removed section";
}

export const SECTION_ID_RULE = { label: "Roof section", format: formatSectionId };

export const SECTION_RATINGS_RULE = {
  kind: "lines",
  label: "Section rating",
  idKey: "roofSectionId",
  describeLine: ({ roofSectionId, condition }, context) => ({
    title: formatSectionId(roofSectionId, context),
    value: LABELS.overallCondition[condition],
  }),
  fields: {
    condition: { format: (condition) => LABELS.overallCondition[condition] },
    remainingLifeYears: { label: "Remaining life", format: (years) => formatCount(years, "year") },
  },
};
