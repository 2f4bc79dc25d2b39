import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";

import { PushProvider } from "../../context/PushContext";
import { useLastRoutes } from "../../hooks/useLastRoutes";
import { usePendingLink } from "../../hooks/reports/usePendingLink";
import { PALETTES, useSchemeName } from "../../styles/theme";
import ExpiryReminder from "../screens/auth/ExpiryReminder";
import ProblemReportProvider from "../screens/problems/ProblemReportProvider";
import { appendLinkRoute, isLinkRouteOpen } from "./linkRoutes";
import { getScreenOptions, NAVIGATION_THEMES } from "./navigationTheme";
import { ROUTES } from "./routes";
import { renderDarkScreen, renderScreen } from "./screenLayouts";

const Stack = createNativeStackNavigator();

const RESTORABLE_ROUTE_NAMES = ROUTES.filter((route) => route.isRestorable !== false).map(
  (route) => route.name,
);

/** Start-up order: pending link, last route, Projects. */
export default function MainNavigator() {
  const schemeName = useSchemeName();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { pendingLink } = usePendingLink();
  const { lastRoutes, saveNavigationState } = useLastRoutes(RESTORABLE_ROUTE_NAMES);

  useEffect(() => {
    if (!isReady || !pendingLink) return;
    const { routes } = navigationRef.getRootState();
    if (!isLinkRouteOpen(routes)) navigationRef.reset({ routes: appendLinkRoute(routes) });
  }, [isReady, navigationRef, pendingLink]);

  if (!lastRoutes) return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[schemeName]}
      initialState={{ routes: pendingLink ? appendLinkRoute(lastRoutes) : lastRoutes }}
      onReady={() => setIsReady(true)}
      onStateChange={saveNavigationState}
    >
      <StatusBar style="auto" />
      {isReady && <ExpiryReminder navigationRef={navigationRef} />}
      <PushProvider>
        <ProblemReportProvider navigationRef={navigationRef}>
          <Stack.Navigator screenOptions={getScreenOptions(PALETTES[schemeName])}>
            {ROUTES.map(({ name, component, options, isDark }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={isDark ? { ...getScreenOptions(PALETTES.dark), ...options } : options}
                layout={isDark ? renderDarkScreen : renderScreen}
              />
            ))}
          </Stack.Navigator>
        </ProblemReportProvider>
      </PushProvider>
    </NavigationContainer>
  );
}
