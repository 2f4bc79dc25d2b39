import { LIMITS } from "../../constants/catalog";

const LINE = { maxLength: LIMITS.maxLabelLength, autoCapitalize: "words", enterKeyHint: "done" };

/** The TextField props of each of a project's text fields. */
export const PROJECT_FIELD_PROPS = {
  name: { ...LINE, label: "Project name" },
  customerName: { ...LINE, label: "Customer" },
  siteAddressLabel: {
    ...LINE,
    label: "Address",
    maxLength: LIMITS.maxAddressLength,
    autoComplete: "street-address",
  },
  contactName: { ...LINE, label: "Site contact" },
  contactPhone: { ...LINE, label: "Contact's phone", inputMode: "tel" },
  accessNotes: {
    label: "Access notes",
    placeholder: "Roof hatch, gate code, where to park",
    hint: "Customers never see the contact or these notes.",
    maxLength: LIMITS.maxNoteLength,
    multiline: true,
  },
};
