import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Icon from "../../../components/ui/Icon";
import Logo from "../../../components/ui/Logo";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useBiometricKind } from "../../../hooks/auth/useBiometricKind";
import { usePendingLink } from "../../../hooks/reports/usePendingLink";
import { useServices } from "../../../hooks/useServices";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { ColorSchemeContext, createStyles, LAYOUT, RADII, SPACING } from "../../../styles/theme";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { MAX_UNLOCK_FAILURE_COUNT } from "../../../domain/auth/sessionRules";

export default function LockScreen() {
  const styles = useStyles();
  const { appState, biometrics } = useServices();
  const { user, unlock, recordUnlockFailures, abandonLock } = useAuth();
  const { pendingLink } = usePendingLink();
  const biometricKind = useBiometricKind();
  const { unlockFailureCount: failureCount } = usePreferences();

  const prompt = useAsyncAction(async () => {
    const result = await biometrics.authenticate();
    if (result === "success") return unlock();
    if (result === "failed") return recordUnlockFailures(failureCount + 1);
    // The system locks its sensor only after more failures than the app allows.
    if (result === "lockout") return recordUnlockFailures(MAX_UNLOCK_FAILURE_COUNT);
    if (result === "unavailable") return abandonLock("unlock_unavailable");
  });

  // The system can launch the app in the background to upload, where a prompt would fail.
  const runPrompt = useEffectEvent(prompt.run);
  useEffect(() => {
    if (appState.getIsActive()) {
      runPrompt();
      return;
    }
    const unsubscribe = appState.subscribe((isActive) => {
      if (!isActive) return;
      unsubscribe();
      runPrompt();
    });
    return unsubscribe;
  }, [appState]);

  return (
    <ColorSchemeContext value="dark">
      <SafeAreaView style={styles.screen}>
        <StatusBar style="light" />
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.identity}>
            <Logo size={84} />
            <AppText role="heading" variant="title" color="onNavy" isCentered style={styles.title}>
              Parapet is locked
            </AppText>
            <AppText color="onNavySecondary" isCentered>
              {user.email}
            </AppText>
            {pendingLink && (
              <View style={[LAYOUT.row, styles.notice]}>
                <Icon name="document-text-outline" color="onNavy" />
                <AppText color="onNavy" style={LAYOUT.shrink}>
                  Unlock to open the report.
                </AppText>
              </View>
            )}
          </View>
          {failureCount > 0 && (
            <AppText role="alert" color="warning" isCentered>
              {`Not recognised. ${formatCount(MAX_UNLOCK_FAILURE_COUNT - failureCount, "try", "tries")} left.`}
            </AppText>
          )}
          <Button
            icon={biometricKind?.icon}
            label={biometricKind ? `Unlock with ${biometricKind.name}` : "Unlock"}
            onPress={prompt.run}
          />
          <Button variant="plain" label="Sign in with a code" onPress={() => abandonLock()} />
        </ScrollView>
      </SafeAreaView>
    </ColorSchemeContext>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.navy },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  identity: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  title: { marginTop: SPACING.lg },
  notice: {
    marginTop: SPACING.xl,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.navyRaised,
  },
}));
