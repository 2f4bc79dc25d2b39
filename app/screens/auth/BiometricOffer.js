import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useBiometricKind } from "../../../hooks/auth/useBiometricKind";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useServices } from "../../../hooks/useServices";

function TurnOffOffer() {
  const { setPreference } = usePreferences();
  const [isDeclined, setIsDeclined] = useState(false);
  const disableBiometrics = useAsyncAction(() => setPreference("isBiometricEnabled", false));
  return (
    <ConfirmSheet
      isVisible={useIsFocused() && !isDeclined}
      title="Turn off unlock?"
      message="Parapet can't use a face or fingerprint on this phone any more. While unlock stays on, you have to sign in, with signal, each time it starts."
      cancelLabel="Keep it on"
      confirmLabel="Turn off"
      isLoading={disableBiometrics.isRunning}
      onConfirm={disableBiometrics.run}
      onClose={() => setIsDeclined(true)}
    />
  );
}

/**
 * Offers to turn biometric unlock on, once, and off if the phone has lost its biometrics. It waits
 * for its screen's focus, so that it never covers a link's report.
 */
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

  if (isBiometricEnabled && biometricKind === null) return <TurnOffOffer />;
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
