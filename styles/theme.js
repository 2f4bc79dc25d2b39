import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

const sharedColors = {
  primary: "#2563EB",
  onPrimary: "#FFFFFF",
  navy: "#14263F",
  navyRaised: "#2B3B52",
  onNavy: "#FFFFFF",
  onNavySecondary: "#C3CEDD",
  dangerFill: "#B91C1C",
  successFill: "#15733A",
  accent: "#FBBF24",
  black: "#000000",
  white: "#FFFFFF",
  backdrop: "rgba(8, 13, 20, 0.55)",
  photoOverlay: "rgba(14, 21, 29, 0.82)",
};

export const PALETTES = {
  light: {
    ...sharedColors,
    background: "#F4F6F9",
    surface: "#FFFFFF",
    muted: "#EAEEF4",
    selectedSegment: "#FFFFFF",
    border: "#DCE2EA",
    control: "#8593A5",
    text: "#16222F",
    textSecondary: "#556374",
    link: "#1D56D8",
    linkTint: "#E6EEFE",
    error: "#B91C1C",
    errorTint: "#FDE9E9",
    warning: "#9A4A06",
    warningTint: "#FEF0D9",
    neutral: "#475569",
    neutralTint: "#EAEEF4",
    success: "#15733A",
    successTint: "#E1F5E8",
    ai: "#6D28D9",
    aiTint: "#F0EAFE",
  },
  dark: {
    ...sharedColors,
    background: "#0E151D",
    surface: "#18222E",
    muted: "#222F3E",
    selectedSegment: "#3E5068",
    border: "#2C3B4D",
    control: "#66768A",
    text: "#ECF0F5",
    textSecondary: "#9DABBC",
    link: "#8AB2FF",
    linkTint: "#172A4D",
    error: "#FCA5A5",
    errorTint: "#451A1D",
    warning: "#FCC66B",
    warningTint: "#40290C",
    neutral: "#C0CAD6",
    neutralTint: "#2A3747",
    success: "#7FDCA0",
    successTint: "#12351F",
    ai: "#C4B0FB",
    aiTint: "#2C1F52",
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 };

export const RADII = { badge: 6, photo: 8, input: 10, card: 12, sheet: 20, pill: 999 };

export const SIZES = { touchTarget: 48, button: 52, maxContentWidth: 720 };

export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  wrapRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  // Centres content on a tablet.
  contentWidth: { width: "100%", maxWidth: SIZES.maxContentWidth, alignSelf: "center" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

/** App provides the system's colour scheme; a subtree may override it, as the camera does. */
export const ColorSchemeContext = createContext("light");

export function useSchemeName() {
  return useContext(ColorSchemeContext);
}

export function useColors() {
  return PALETTES[useSchemeName()];
}

/** Returns a hook that gives the style sheet built by `defineStyles(colors)` for the active scheme. */
export function createStyles(defineStyles) {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useSchemeName()];
  };
}
