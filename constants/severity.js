export const SEVERITIES_DESCENDING = ["high", "medium", "low"];

export const SEVERITY_TONES = { high: "error", medium: "warning", low: "neutral" };

export const SEVERITY_ICONS = { high: "warning", medium: "alert-circle", low: "ellipse-outline" };
