import { useState } from "react";
import { Platform } from "react-native";

import Card from "./Card";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/**
 * `items` are `{label, icon?, description?, isDestructive?, isDisabled?, onPress}`; falsy entries
 * are skipped. The sheet closes before `onPress` runs.
 */
export default function MenuSheet({ isVisible = true, title, items, onClose }) {
  const [selectedItem, setSelectedItem] = useState(null);

  function runItem(item) {
    setSelectedItem(null);
    onClose();
    item.onPress();
  }

  // iOS cannot present a picker, a share sheet or another modal until this modal is dismissed.
  const selectItem = Platform.OS === "ios" ? setSelectedItem : runItem;

  return (
    <Sheet
      isVisible={isVisible && !selectedItem}
      title={title}
      onClose={onClose}
      onDismiss={() => selectedItem && runItem(selectedItem)}
    >
      <Card layout="rows">
        {items.filter(Boolean).map((item, index) => (
          <ListRow
            key={index}
            aria-label={item.label}
            accessibilityHint={item.description}
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            color={item.isDestructive ? "error" : "text"}
            trailing={null}
            isDisabled={item.isDisabled}
            onPress={() => selectItem(item)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
