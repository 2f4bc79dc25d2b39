import { useWindowDimensions, View } from "react-native";

import AppText from "./AppText";

// A native header does not constrain a custom title, so leave space for the controls beside it.
const CONTROLS_WIDTH = 160;

export default function HeaderTitle({ title, subtitle }) {
  const { width } = useWindowDimensions();
  return (
    <View style={{ maxWidth: width - CONTROLS_WIDTH }}>
      <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
