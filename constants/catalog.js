// The server validates against the same file, so labels and limits are declared once.
import catalog from "../server/parapet/catalog.json";

/** Display labels by enum name and value, for example LABELS.severity.high. */
export const LABELS = catalog.labels;

export const CAPABILITIES_BY_ROLE = catalog.capabilitiesByRole;

export const LIMITS = catalog.limits;

/** One field descriptor per defect type: default unit, recommendation and severity hints. */
export const DEFECT_TYPES = catalog.defectTypes;
