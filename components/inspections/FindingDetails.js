import { useState } from "react";

import { LABELS, LIMITS } from "../../constants/catalog";
import { formatExtent } from "../../domain/inspections/findingExtent";
import {
  describeFindingSection,
  describeLandmarkOffset,
} from "../../domain/inspections/findingLocation";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import { createOptions } from "../../domain/reports/formatReport";
import ChipField from "../form/ChipField";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";
import ExtentSheet from "./ExtentSheet";
import RoofSectionSheet from "./RoofSectionSheet";

/**
 * A finding's extent, recommendation, roof section and category, each edited in a sheet. `roof` and
 * `photo`, the finding's located one, are optional.
 */
export default function FindingDetails({
  finding,
  roof,
  photo,
  usedSectionTexts,
  units,
  onChange,
}) {
  const [openFieldName, setOpenFieldName] = useState(null);
  const closeSheet = () => setOpenFieldName(null);

  return (
    <>
      <Card layout="rows">
        <ListRow
          title="Extent"
          value={formatExtent(finding, units)}
          onPress={() => setOpenFieldName("extent")}
        />
        <ListRow
          title="Recommendation"
          subtitle={finding.recommendation}
          onPress={() => setOpenFieldName("recommendation")}
        />
        <ListRow
          title="Roof section"
          subtitle={joinDetails(
            describeFindingSection(finding, roof, photo),
            describeLandmarkOffset(roof, photo, units),
          )}
          onPress={() => setOpenFieldName("roofSection")}
        />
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
      {openFieldName === "recommendation" && (
        <Sheet
          title="Recommendation"
          onClose={closeSheet}
          footer={<Button label="Save recommendation" onPress={closeSheet} />}
        >
          <TextField
            aria-label="Recommendation"
            placeholder="What should be done?"
            autoFocus
            multiline
            maxLength={LIMITS.maxRecommendationLength}
            value={finding.recommendation}
            onChangeText={(recommendation) => onChange({ recommendation })}
          />
        </Sheet>
      )}
      {openFieldName === "roofSection" && (
        <RoofSectionSheet
          finding={finding}
          sections={roof?.sections ?? []}
          photo={photo}
          usedTexts={usedSectionTexts}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
