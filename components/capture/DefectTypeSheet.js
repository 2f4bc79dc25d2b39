import { useState } from "react";

import { DEFECT_TYPES, LABELS } from "../../constants/catalog";
import { CATEGORIES } from "../../domain/inspections/findings";
import ChipField from "../form/ChipField";
import Button from "../ui/Button";
import SearchField from "../ui/SearchField";
import Sheet from "../ui/Sheet";

function findOptions(category, searchText) {
  const query = searchText.trim().toLowerCase();
  return DEFECT_TYPES.filter(
    (defectType) =>
      defectType.category === category && defectType.label.toLowerCase().includes(query),
  ).map(({ id, label }) => ({ value: id, label }));
}

/** Every defect type, by checklist section. */
export default function DefectTypeSheet({ value, onSelect, onClose }) {
  const [searchText, setSearchText] = useState("");
  return (
    <Sheet title="What did you find?" onClose={onClose}>
      <SearchField
        placeholder="Search defect types"
        value={searchText}
        onChangeText={setSearchText}
      />
      {CATEGORIES.map((category) => {
        const options = findOptions(category, searchText);
        return (
          options.length > 0 && (
            <ChipField
              key={category}
              label={LABELS.category[category]}
              options={options}
              value={value}
              onChange={onSelect}
            />
          )
        );
      })}
      <Button variant="secondary" label="Something else" onPress={() => onSelect("other")} />
    </Sheet>
  );
}
