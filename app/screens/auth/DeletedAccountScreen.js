import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import UnsentFileList from "../../../components/auth/UnsentFileList";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import {
  describeDeletion,
  describeNextStep,
  describeUnsentFiles,
} from "../../../domain/auth/deletedAccountText";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useBiometricKind } from "../../../hooks/auth/useBiometricKind";
import { useDeletedAccounts } from "../../../hooks/auth/useDeletedAccounts";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../hooks/useServices";
import { createStyles, SPACING } from "../../../styles/theme";

// A deleted account has no code to fall back to, so only the system limits the tries.
const UNLOCK_ERRORS_BY_RESULT = {
  failed: "Not recognised. Try again.",
  lockout: "Too many tries. Unlock the phone with its passcode, then try again.",
  unavailable: "Set up face or fingerprint unlock in the phone's settings, then try again.",
};

/** Offers a deleted account's unsent files, behind that user's biometric lock, then erases it. */
export default function DeletedAccountScreen({ navigation, route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { biometrics, sharing } = useServices();
  const { eraseDeletedAccount } = useAuth();
  const biometricKind = useBiometricKind();
  const account = useDeletedAccounts().find(({ userId }) => userId === route.params.userId);
  const [unlockResult, setUnlockResult] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const unlock = useAsyncAction(async () => setUnlockResult(await biometrics.authenticate()));
  const shareFiles = useAsyncAction((paths) =>
    sharing.shareFiles({ paths, mimeType: "*/*", title: "Files that never uploaded" }),
  );
  const eraseAccount = useAsyncAction(() => {
    setIsConfirming(false);
    return eraseDeletedAccount(account.userId);
  });

  useEffect(() => {
    if (!account) navigation.goBack();
  }, [account, navigation]);
  if (!account) return null;

  const isLocked = account.isBiometricEnabled && unlockResult !== "success";
  const unlockError = UNLOCK_ERRORS_BY_RESULT[unlockResult];
  const nextStep = describeNextStep(account, isLocked);
  const footer = (
    <>
      {unlockError && <Banner tone="error" message={unlockError} />}
      {isLocked && (
        <Button
          icon={biometricKind?.icon}
          label={biometricKind ? `Unlock with ${biometricKind.name}` : "Unlock"}
          onPress={unlock.run}
        />
      )}
      <Button
        variant="neutral"
        label="Not now"
        isDisabled={eraseAccount.isRunning}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="auto" />
      <Screen footer={footer} contentStyle={styles.content}>
        <EmptyState
          icon="person-remove-outline"
          tone="warning"
          title="Account deleted"
          message={`${describeDeletion(account)} ${describeUnsentFiles(account)} ${nextStep}`}
        />
        {!isLocked && (
          <>
            {account.canShare && <UnsentFileList paths={account.paths} onShare={shareFiles.run} />}
            {/* Below the list, so that a long one cannot be erased unseen. */}
            <Button
              variant="plainDanger"
              label="Erase from this phone"
              isLoading={eraseAccount.isRunning}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </Screen>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Erase everything?"
        message={`This erases the deleted account's projects, unsent drafts and ${formatCount(account.paths.length, "file")} from this phone. It can't be undone.`}
        confirmLabel="Erase"
        onConfirm={eraseAccount.run}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.sm, paddingTop: 0 },
}));
