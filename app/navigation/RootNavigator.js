import { useEffect } from "react";

import { useAuth } from "../../hooks/auth/useAuth";
import { usePendingLink } from "../../hooks/reports/usePendingLink";
import { useServices } from "../../hooks/useServices";
import LockScreen from "../screens/auth/LockScreen";
import AuthNavigator from "./AuthNavigator";
import MainNavigator from "./MainNavigator";

export default function RootNavigator() {
  const { system } = useServices();
  const { status, user } = useAuth();
  const { isLoaded: isLinkLoaded } = usePendingLink();
  const isReady = status !== "loading" && isLinkLoaded;

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  if (!isReady) return null;
  if (status === "locked") return <LockScreen />;
  return status === "signed_in" ? <MainNavigator key={user.id} /> : <AuthNavigator />;
}
