import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import AppProviders from "../context/AppProviders";
import { PendingLinkProvider } from "../context/PendingLinkContext";
import { ColorSchemeContext, LAYOUT, PALETTES } from "../styles/theme";
import ErrorBoundary from "./ErrorBoundary";
import RootNavigator from "./navigation/RootNavigator";
import ToastProvider from "./ToastProvider";

const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

export default function App({ services }) {
  const schemeName = useColorScheme() === "dark" ? "dark" : "light";
  const backgroundColor = PALETTES[schemeName].background;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  return (
    <ColorSchemeContext value={schemeName}>
      <GestureHandlerRootView style={[LAYOUT.fill, { backgroundColor }]}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PendingLinkProvider services={services}>
              <AppProviders services={services}>
                <ToastProvider>
                  <ErrorBoundary>
                    {(areFontsLoaded || fontError) && <RootNavigator />}
                  </ErrorBoundary>
                </ToastProvider>
              </AppProviders>
            </PendingLinkProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ColorSchemeContext>
  );
}
