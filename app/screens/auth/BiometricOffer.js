import { useIsFocused } from "@react-navigation/native";

import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useBiometricKind } from "../../../hooks/auth/useBiometricKind";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useServices } from "../../../hooks/useServices";

/** Offers biometric unlock once, when its screen is focused, so that it never covers a link's report. */
export default function BiometricOffer() {
  const { biometrics } = useServices();
  const { hasSeenBiometricOffer, isBiometricEnabled, setPreference } = usePreferences();
  const biometricKind = useBiometricKind();
  const isFocused = useIsFocused();

  const closeOffer = () => setPreference("hasSeenBiometricOffer", true);
  const enableBiometrics = useAsyncAction(async () => {
    if ((await biometrics.authenticate()) !== "success") return;
    await setPreference("isBiometricEnabled", true);
    await closeOffer();
  });

  if (!biometricKind || !isFocused || hasSeenBiometricOffer || isBiometricEnabled) return null;
  return (
    <ConfirmSheet
      title={`Unlock with ${biometricKind.name}?`}
      message="Keep your projects private on this phone, with no code to type. It works with no signal, and you can change it in Settings."
      cancelLabel="Not now"
      confirmLabel="Turn on"
      isLoading={enableBiometrics.isRunning}
      onConfirm={enableBiometrics.run}
      onClose={closeOffer}
    />
  );
}
