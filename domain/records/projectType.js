import { filterFields } from "../../utils/filterFields";

export const PROJECT_DEFAULTS = {
  name: "",
  customerName: "",
  siteAddressLabel: "",
  lat: null,
  lng: null,
  roofType: "flat",
  timeZone: "UTC",
  contactName: "",
  contactPhone: "",
  accessNotes: "",
};

export const PROJECT_TYPE = {
  key: "project",
  tableName: "projects",
  defaults: PROJECT_DEFAULTS,
  staffOnlyKeys: ["contactName", "contactPhone", "accessNotes"],
  getEditableFields: (project) => filterFields(project, (key) => key in PROJECT_DEFAULTS),
};

/** Build a project that user creates in the field, as the server will store it. */
export function buildFieldProject({ id, name, orgId, role }, fields) {
  return {
    ...PROJECT_DEFAULTS,
    ...fields,
    orgId,
    authorId: id,
    status: "active",
    memberIds: [id],
    members: [{ id, name, role }],
  };
}
