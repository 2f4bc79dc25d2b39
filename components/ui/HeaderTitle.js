import { useWindowDimensions, View } from "react-native";

import AppText from "./AppText";

// A native header does not constrain a custom title, so leave space for the controls beside it.
const CONTROLS_WIDTHS = { icon: 120, text: 160 };

/** `actionKind` is "icon" or "text": the kind of control at the right of the header. */
export default function HeaderTitle({ title, subtitle, actionKind }) {
  const { width } = useWindowDimensions();
  return (
    <View style={{ maxWidth: width - CONTROLS_WIDTHS[actionKind] }}>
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
