import { LABELS, LIMITS } from "../../constants/catalog";
import { formatDay } from "../../utils/formatDate";
import {
  describeCrewLine,
  describeDelay,
  describeMaterial,
  formatMinutes,
} from "../dailyReports/dailyReports";
import { formatWeather } from "../dailyReports/formatWeather";
import { getFindingTitle } from "../inspections/findings";
import { formatCoordinates } from "../measurements/formatLocation";
import { formatQuantity, joinDetails } from "../measurements/formatQuantity";
import { getDefectTitle } from "../repairs/formatDefect";
import {
  ROOF_FIELD_RULES,
  SECTION_ID_RULE,
  SECTION_RATINGS_RULE,
} from "../roofPlan/roofFieldRules";
import { describeItem } from "../takeoffs/takeoffItems";

const HIDDEN = { isHidden: true };
const PHOTOS = { label: "Photos", noun: "photo", icon: "images", isPhotoList: true };
const VOICE_NOTES = { label: "Voice notes", noun: "voice note", icon: "mic" };
const NOTE = { maxLength: LIMITS.maxNoteLength };
const SUMMARY = { maxLength: LIMITS.maxSummaryLength };

const createChoiceRule = (label, labelsByValue) => ({
  label,
  format: (value) => labelsByValue[value],
});

const createReadingRule = (label, key) => ({
  label,
  format: (value, { units }) => formatWeather({ tempC: null, windKph: null, [key]: value }, units),
});

function describeFinding(finding) {
  const { severity, qty, unit, roofSection, note } = finding;
  return {
    title: getFindingTitle(finding),
    value: joinDetails(LABELS.severity[severity], qty && formatQuantity(qty, unit), roofSection),
    subtitle: note,
  };
}

function describeRepair({ defectId, outcome, note }, { defects = [] }) {
  const defect = defects.find(({ id }) => id === defectId);
  return {
    title: joinDetails(defect && `Defect ${defect.number}`, getDefectTitle(defect)),
    value: LABELS.repairOutcome[outcome] ?? "No outcome yet",
    subtitle: note,
  };
}

/**
 * How the fields of each record type are merged and worded, by its descriptor's key. A field needs
 * no rule if what the descriptor implies is right: a key of nestedDefaults holds lines or an
 * object, a key that ends in "Ids" a set, and any other one value, labelled after its key.
 *
 * - kind: "value", "set", "object" or "lines".
 * - label, format(value, {owner, ...context}): the user's words for the field and a non-blank value.
 * - isHidden: bookkeeping that is never shown or asked about. The server's value wins a conflict.
 * - linkedKeys: further keys that form one value with this one, such as a quantity's unit.
 * - maxLength: marks free text, of which the user may keep both versions if they fit.
 * - isOutline: marks a list of positions, which a question also draws.
 * - For a set: noun and icon, or formatItem(item); maxCount; isPhotoList.
 * - For an object or lines: fields, the rules of their own fields.
 * - For lines: describeLine(line, context), which returns {title, value, subtitle}; idKey, if not "id";
 *   getName(line), by which lines that both sides added are paired; canRepeat, if two lines with
 *   one name may be different things.
 */
export const FIELD_RULES = {
  inspection: {
    inspectionPurpose: createChoiceRule("Purpose", LABELS.inspectionPurpose),
    membraneType: createChoiceRule("Membrane", LABELS.membraneType),
    overallCondition: createChoiceRule("Overall condition", LABELS.overallCondition),
    summary: SUMMARY,
    voiceNoteIds: VOICE_NOTES,
    noIssueCategories: {
      kind: "set",
      label: "No issues",
      formatItem: (category) => LABELS.category[category],
    },
    findings: {
      label: "Finding",
      describeLine: describeFinding,
      getName: (finding) => finding.defectId ?? finding.observationId,
      fields: {
        category: createChoiceRule("Section", LABELS.category),
        defectType: { label: "Defect", format: (_, { owner }) => getFindingTitle(owner) },
        severity: createChoiceRule("Severity", LABELS.severity),
        note: NOTE,
        qty: {
          label: "Extent",
          linkedKeys: ["unit"],
          format: (qty, { owner }) => formatQuantity(qty, owner.unit),
        },
        recommendation: { maxLength: LIMITS.maxRecommendationLength },
        photoIds: PHOTOS,
        voiceNoteIds: VOICE_NOTES,
        source: HIDDEN,
        observationId: HIDDEN,
        linkedObservationIds: HIDDEN,
        aiRegion: HIDDEN,
        roofSectionId: SECTION_ID_RULE,
        defectId: HIDDEN,
        trend: createChoiceRule("Since the last visit", LABELS.trend),
      },
    },
    photoIds: PHOTOS,
    startedAt: HIDDEN,
    sectionRatings: SECTION_RATINGS_RULE,
    lossDate: { label: "Date of loss", format: (date) => formatDay(date) },
    insurerName: { label: "Insurer" },
    resolvedDefectIds: { label: "Marked as gone", noun: "defect", icon: "checkmark" },
    roof: HIDDEN,
    defects: HIDDEN,
    appendedVoiceNoteIds: HIDDEN,
  },
  dailyReport: {
    date: { format: (date) => formatDay(date) },
    crew: {
      describeLine: describeCrewLine,
      getName: (line) => line.trade,
      fields: { headcount: { label: "People" } },
    },
    workCompleted: SUMMARY,
    voiceNoteIds: VOICE_NOTES,
    materials: {
      label: "Material",
      describeLine: describeMaterial,
      getName: (line) => line.name,
      fields: {
        qty: {
          label: "Quantity",
          linkedKeys: ["unit"],
          format: (_, { owner }) => describeMaterial(owner).value,
        },
      },
    },
    weather: {
      fields: {
        summary: { label: "Weather" },
        tempC: createReadingRule("Temperature", "tempC"),
        windKph: createReadingRule("Wind", "windKph"),
        precip: { label: "Precipitation" },
        source: HIDDEN,
      },
    },
    delays: {
      label: "Delay",
      describeLine: describeDelay,
      getName: (line) => line.cause,
      canRepeat: true,
      fields: {
        cause: createChoiceRule("Cause", LABELS.delayCause),
        minutes: { label: "Time lost", format: formatMinutes },
        note: NOTE,
      },
    },
    isRoofWatertight: { label: "Roof left watertight" },
    photoIds: PHOTOS,
    appendedVoiceNoteIds: HIDDEN,
  },
  takeoff: {
    name: {},
    items: {
      label: "Line",
      describeLine: describeItem,
      getName: (item) => item.label,
      canRepeat: true,
      fields: {
        unit: {
          label: "Quantity",
          linkedKeys: ["kind", "qty", "expression"],
          format: (unit, { owner }) =>
            owner.qty === null ? owner.expression : formatQuantity(owner.qty, unit),
        },
        findingId: HIDDEN,
        roofSource: HIDDEN,
        isDeduction: { label: "Deduction" },
        wastePercent: { label: "Waste", format: (percent) => `${percent}%` },
      },
    },
    photoIds: PHOTOS,
  },
  repairReport: {
    summary: SUMMARY,
    voiceNoteIds: VOICE_NOTES,
    items: {
      label: "Repair",
      describeLine: describeRepair,
      getName: (item) => item.defectId,
      fields: {
        outcome: createChoiceRule("Outcome", LABELS.repairOutcome),
        note: NOTE,
        photoIds: PHOTOS,
        voiceNoteIds: VOICE_NOTES,
        defectId: HIDDEN,
        recordedAt: HIDDEN,
      },
    },
    photoIds: PHOTOS,
    startedAt: HIDDEN,
    roof: HIDDEN,
    defects: HIDDEN,
    appendedVoiceNoteIds: HIDDEN,
  },
  photo: {
    caption: { maxLength: LIMITS.maxCaptionLength },
    markup: { kind: "set", noun: "mark", icon: "brush", maxCount: LIMITS.maxMarkupShapeCount },
    planLat: {
      label: "Pin on the roof plan",
      linkedKeys: ["planLng"],
      format: (lat, { owner }) => formatCoordinates({ lat, lng: owner.planLng }),
    },
    rotationDeg: { label: "Rotation", format: (rotationDeg) => `${rotationDeg}° clockwise` },
    beforePhotoId: HIDDEN,
    projectId: { ...HIDDEN, linkedKeys: ["parentType", "parentId"] },
  },
  project: {
    name: {},
    customerName: { label: "Customer" },
    siteAddressLabel: { label: "Address" },
    lat: {
      label: "Position",
      linkedKeys: ["lng"],
      format: (_, { owner }) => formatCoordinates(owner),
    },
    roofType: createChoiceRule("Roof type", LABELS.roofType),
    contactName: { label: "Site contact" },
    contactPhone: { label: "Contact's phone" },
    accessNotes: NOTE,
  },
  roof: ROOF_FIELD_RULES,
  comment: { text: { label: "Comment" } },
  analysisJob: {
    observations: {
      kind: "lines",
      label: "AI suggestion",
      describeLine: ({ status }) => ({ title: status[0].toUpperCase() + status.slice(1) }),
    },
  },
  preferences: { notifyPrefs: { kind: "object" } },
};
