import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";

const RESULTS_BY_ERROR = {
  user_cancel: "cancelled",
  system_cancel: "cancelled",
  app_cancel: "cancelled",
  lockout: "lockout",
  not_available: "unavailable",
  not_enrolled: "unavailable",
  passcode_not_set: "unavailable",
};

export const biometrics = {
  async getKind() {
    if (!(await isEnrolledAsync())) return null;
    // Android lists its sensors, not what is enrolled. With both, fingerprint is the usual one.
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
  },

  async authenticate() {
    const { success, error } = await authenticateAsync({
      promptMessage: "Unlock Parapet",
      cancelLabel: "Cancel",
      requireConfirmation: false,
      // The fallback is Parapet's code sign-in, not the phone's passcode.
      disableDeviceFallback: true,
      fallbackLabel: "",
    });
    return success ? "success" : (RESULTS_BY_ERROR[error] ?? "failed");
  },
};
