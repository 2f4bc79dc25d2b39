import { Dimensions } from "react-native";
import { getSettings, watchValue } from "../settings";

/** Reports the fontScale setting through Dimensions, where react-native-web always reports 1. */
export function installFontScale() {
  const getFontScale = () => getSettings().fontScale;
  function applyFontScale() {
    Dimensions.get("window").fontScale = getFontScale();
  }
  applyFontScale();
  Dimensions.addEventListener("change", applyFontScale);
  watchValue(getFontScale, () => window.visualViewport.dispatchEvent(new Event("resize")));
}
