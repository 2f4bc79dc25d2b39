import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

import DoubleTapGuard from "../../components/ui/DoubleTapGuard";
import { ColorSchemeContext } from "../../styles/theme";
import ErrorBoundary from "../ErrorBoundary";

function ScreenLayout({ children }) {
  const isFocused = useIsFocused();
  return (
    <ErrorBoundary>
      {children}
      <DoubleTapGuard isVisible={isFocused} />
    </ErrorBoundary>
  );
}

function DarkLayout({ children }) {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ColorSchemeContext>
  );
}

export function renderScreen({ children }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

export function renderDarkScreen(screen) {
  return <DarkLayout>{renderScreen(screen)}</DarkLayout>;
}
