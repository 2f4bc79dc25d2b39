export const GRID_PAGE_SIZE = 60;

export const UPLOAD_STATES = {
  queued: { label: "Queued", icon: "time-outline", tone: "neutral" },
  uploading: { label: "Uploading", icon: "arrow-up", tone: "link" },
  failed: { label: "Upload failed", icon: "alert-circle", tone: "error" },
  uploaded: { label: "Uploaded", icon: "cloud-done", tone: "success" },
  remote_pending: { label: "Still uploading", icon: "cloud-upload-outline", tone: "neutral" },
  missing: { label: "File missing", icon: "alert-circle-outline", tone: "warning" },
};

export const MARKUP_TOOLS = [
  { type: "arrow", label: "Arrow", icon: "arrow-forward", hint: "Drag toward the spot." },
  { type: "circle", label: "Circle", icon: "ellipse-outline", hint: "Drag across the area." },
  { type: "freehand", label: "Draw", icon: "pencil", hint: "Draw with your finger." },
  { type: "text", label: "Text", icon: "text", hint: "Tap where the text should start." },
  { type: "erase", label: "Erase", icon: "backspace-outline", hint: "Tap a mark to remove it." },
];

/** Stored in markup, so they do not follow the theme. Each stands out on white and black roofs. */
export const MARKUP_COLORS = [
  { hex: "#FBBF24", label: "Yellow" },
  { hex: "#EF4444", label: "Red" },
  { hex: "#3B82F6", label: "Blue" },
  { hex: "#22C55E", label: "Green" },
];

/** The grid's filters, by the key of their condition in database/photos.js. */
export const PHOTO_FILTERS = {
  all: { label: "All", emptyTitle: "No photos yet" },
  unsorted: { label: "Unsorted", emptyTitle: "Every photo is sorted" },
  inspection: { label: "Inspections", emptyTitle: "No inspection photos" },
  daily_report: { label: "Daily", emptyTitle: "No daily report photos" },
  takeoff: { label: "Takeoffs", emptyTitle: "No takeoff photos" },
  no_location: { label: "No location", emptyTitle: "Every photo has a location" },
  not_uploaded: { label: "Not uploaded", emptyTitle: "Every photo is uploaded" },
};

export const PHOTO_READ_ONLY_MESSAGES = {
  viewer: "You can view and share this photo, but not change it.",
  submitted: "This photo is in a submitted report, so it can't be changed.",
  not_author: "Only the person who took this photo, or an admin, can change it.",
};
