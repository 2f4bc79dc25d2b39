import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { useServices } from "../useServices";

const BIOMETRIC_KINDS = {
  face: { icon: "scan-outline", name: Platform.select({ ios: "Face ID", default: "your face" }) },
  fingerprint: {
    icon: "finger-print",
    name: Platform.select({ ios: "Touch ID", default: "fingerprint" }),
  },
};

/**
 * Returns `{icon, name}` of the enrolled biometric, null if there is none, or undefined while that
 * is unknown. `name` completes "Unlock with …".
 */
export function useBiometricKind() {
  const { biometrics } = useServices();
  const [kind, setKind] = useState();
  useEffect(() => {
    biometrics.getKind().then(setKind);
  }, [biometrics]);
  return kind && BIOMETRIC_KINDS[kind];
}
