import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import { SPACING } from "../../styles/theme";

// FlashList would otherwise hold the first visible card still and hide a new one above it.
const NO_POSITION_TRACKING = { disabled: true };

const getItemKey = (item) => item.id;

function CardSeparator() {
  return <View style={{ height: SPACING.md }} />;
}

/** A virtualised list with the screen's padding and the gap between cards. */
export default function CardList({
  paddingTop = SPACING.lg,
  paddingBottom = SPACING.lg,
  ...listProps
}) {
  return (
    <FlashList
      tabIndex={0}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={CardSeparator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SPACING.lg,
        paddingTop,
        paddingBottom,
      }}
      {...listProps}
    />
  );
}
