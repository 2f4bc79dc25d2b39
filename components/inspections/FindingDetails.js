import { useState } from "react";

import { LABELS, LIMITS } from "../../constants/catalog";
import { formatExtent } from "../../domain/inspections/findingExtent";
import { createOptions } from "../../domain/reports/formatReport";
import ChipField from "../form/ChipField";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";
import ExtentSheet from "./ExtentSheet";

const TEXT_FIELDS = {
  recommendation: {
    label: "Recommendation",
    placeholder: "What should be done?",
    multiline: true,
    maxLength: LIMITS.maxRecommendationLength,
  },
  roofSection: {
    label: "Roof section",
    placeholder: "Section B, loading canopy",
    maxLength: LIMITS.maxLabelLength,
  },
};

/** A finding's extent, recommendation, roof section and category, each edited in a sheet. */
export default function FindingDetails({ finding, roofSections, units, onChange }) {
  const [openFieldName, setOpenFieldName] = useState(null);
  const closeSheet = () => setOpenFieldName(null);
  const { label, ...inputProps } = TEXT_FIELDS[openFieldName] ?? {};
  const changeText = (text) => onChange({ [openFieldName]: text });

  return (
    <>
      <Card layout="rows">
        <ListRow
          title="Extent"
          value={formatExtent(finding, units)}
          onPress={() => setOpenFieldName("extent")}
        />
        {Object.entries(TEXT_FIELDS).map(([name, field]) => (
          <ListRow
            key={name}
            title={field.label}
            subtitle={finding[name]}
            onPress={() => setOpenFieldName(name)}
          />
        ))}
        <ListRow
          title="Listed under"
          value={LABELS.category[finding.category]}
          onPress={() => setOpenFieldName("category")}
        />
      </Card>
      {openFieldName === "category" && (
        <Sheet title="Move finding" onClose={closeSheet}>
          <ChipField
            label="List it under"
            options={createOptions(LABELS.category)}
            value={finding.category}
            onChange={(category) => {
              onChange({ category });
              closeSheet();
            }}
          />
        </Sheet>
      )}
      {openFieldName === "extent" && (
        <ExtentSheet finding={finding} units={units} onChange={onChange} onClose={closeSheet} />
      )}
      {label && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={<Button label={`Save ${label.toLowerCase()}`} onPress={closeSheet} />}
        >
          <TextField
            aria-label={label}
            autoFocus
            value={finding[openFieldName]}
            onChangeText={changeText}
            {...inputProps}
          />
          {openFieldName === "roofSection" && roofSections.length > 0 && (
            <ChipField
              label="Used in this inspection"
              options={roofSections.map((value) => ({ value, label: value }))}
              value={finding.roofSection}
              onChange={changeText}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
