import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";
import { biometrics } from "../../device/biometrics";

jest.mock("expo-local-authentication");

test.each([
  ["authentication_failed", "failed"],
  ["unknown: -1004, User interaction required.", "failed"],
  ["user_cancel", "cancelled"],
  ["lockout", "lockout"],
  ["not_enrolled", "unavailable"],
])("maps the prompt error %s to %s", async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate()).toBe(expectedResult);
});

test("has no kind when nothing is enrolled", async () => {
  isEnrolledAsync.mockResolvedValue(false);

  expect(await biometrics.getKind()).toBeNull();
});
