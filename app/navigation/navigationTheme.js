import { DefaultTheme } from "@react-navigation/native";

import { PALETTES } from "../../styles/theme";

function createNavigationTheme(schemeName) {
  const colors = PALETTES[schemeName];
  return {
    ...DefaultTheme,
    dark: schemeName === "dark",
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme("light"),
  dark: createNavigationTheme("dark"),
};

export function getScreenOptions(colors) {
  return {
    title: "",
    headerBackButtonDisplayMode: "minimal",
    headerTintColor: colors.link,
    headerStyle: { backgroundColor: colors.surface, borderBottomColor: colors.border },
    contentStyle: { backgroundColor: colors.background },
  };
}
