import { canAddToProject, getEditDenialReason, hasCapability } from "../../domain/permissions";

test.each([
  ["admin", "reopenReports", true],
  ["inspector", "writeRecords", true],
  ["inspector", "reopenReports", false],
  ["viewer", "writeRecords", false],
  ["subcontractor", "writeRecords", false],
  ["admin", "unlistedCapability", false],
])("whether the role %s has %s is %s", (role, capability, expected) => {
  expect(hasCapability({ role }, capability)).toBe(expected);
});

test("nobody adds to a closed project", () => {
  expect(canAddToProject({ status: "closed" }, { role: "admin" })).toBe(false);
});

test.each([
  ["foreman", { authorId: "user-1" }, null],
  ["foreman", { authorId: "user-2" }, "not_author"],
  ["admin", { authorId: "user-2" }, null],
  ["admin", { authorId: "user-1", isSubmitted: true }, "submitted"],
  ["subcontractor", { authorId: "user-1" }, "viewer"],
])("the role %s editing %j gets the denial reason %s", (role, record, expected) => {
  expect(getEditDenialReason({ id: "user-1", role }, record)).toBe(expected);
});
