import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import { SPACING } from "../../styles/theme";

// FlashList would otherwise hold the first visible card still and hide a new one above it.
const NO_POSITION_TRACKING = { disabled: true };

const MAX_SCROLL_ATTEMPT_COUNT = 8;

const getItemKey = (item) => item.id;

function CardSeparator() {
  return <View style={{ height: SPACING.md }} />;
}

/**
 * Scrolls the list of `listRef` to the card at `index`. Its offset is an estimate until the cards
 * above it are measured, so the scroll repeats while that offset changes.
 */
export async function scrollToCard(listRef, index) {
  const getOffset = () => listRef.current?.getLayout(index)?.y;
  for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPT_COUNT; attempt += 1) {
    const offset = getOffset();
    await listRef.current?.scrollToIndex({ index, viewOffset: -SPACING.md });
    if (getOffset() === offset) return;
  }
}

/** A virtualised list with the screen's padding and the gap between cards. */
export default function CardList({
  paddingTop = SPACING.lg,
  paddingBottom = SPACING.lg,
  ...listProps
}) {
  return (
    <FlashList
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
