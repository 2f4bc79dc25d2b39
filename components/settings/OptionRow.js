import { useState } from "react";

import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";

/** A row that shows the selected option and opens a sheet of `{value, label, description}`. */
export default function OptionRow({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        aria-label={`${title}, ${selectedOption.label}`}
        title={title}
        value={selectedOption.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Card layout="rows" role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option === selectedOption}
              accessibilityHint={option.description}
              title={option.label}
              subtitle={option.description}
              trailing={
                option === selectedOption ? (
                  <Icon name="checkmark-circle" color="link" />
                ) : (
                  <Icon name="ellipse-outline" color="control" />
                )
              }
              onPress={() => selectOption(option)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
