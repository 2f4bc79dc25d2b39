export const ROOF_DEFAULTS = { sections: [], landmarks: [], background: null };

export const SECTION_DEFAULTS = {
  name: "",
  membraneType: null,
  installYear: null,
  warrantyEndDate: null,
  outlineSource: "measured",
};

/** Get the fields of a roof that users edit, and that a submitted inspection copies. */
export function getRoofContent({ sections, landmarks, background }) {
  return { sections, landmarks, background };
}

export const ROOF_TYPE = {
  key: "roof",
  listKey: "roofs",
  tableName: "roofs",
  defaults: ROOF_DEFAULTS,
  nestedDefaults: { sections: SECTION_DEFAULTS, landmarks: { label: "" } },
  photoPaths: ["background.photoId"],
  waitsFor: ["background.photoId"],
  isShared: true, // Any field member edits it, and so may create it again after a restore.
  lineReferencePaths: ["findings[].roofSectionId", "sectionRatings[].roofSectionId"],
  getEditableFields: getRoofContent,
};
