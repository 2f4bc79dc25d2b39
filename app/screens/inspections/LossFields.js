import { useState } from "react";

import TextField from "../../../components/form/TextField";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import { LIMITS } from "../../../constants/catalog";
import { useServices } from "../../../hooks/useServices";
import { formatDay, getToday } from "../../../utils/formatDate";

const CLAIM_PURPOSES = ["storm", "insurance"];

/** The insurer and date of loss, for an inspection that concerns a claim or already has either. */
export default function LossFields({ editor }) {
  const { report: inspection, project, updateFields } = editor;
  const { inspectionPurpose, insurerName, lossDate } = inspection;
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  // Clearing a value must not remove the field that is being edited.
  const [isEdited, setIsEdited] = useState(false);
  if (!(CLAIM_PURPOSES.includes(inspectionPurpose) || insurerName || lossDate || isEdited))
    return null;

  function changeFields(changes) {
    setIsEdited(true);
    updateFields(changes);
  }

  const today = getToday(project.timeZone);
  const changeDate = (date) => changeFields({ lossDate: date });
  return (
    <>
      <TextField
        label="Insurer"
        autoCapitalize="words"
        maxLength={LIMITS.maxLabelLength}
        value={insurerName}
        onChangeText={(name) => changeFields({ insurerName: name })}
      />
      <Card layout="rows">
        <ListRow
          icon="calendar-outline"
          title="Date of loss"
          subtitle={lossDate ? formatDay(lossDate) : "Not set"}
          action={
            lossDate && <Button variant="plain" label="Clear" onPress={() => changeDate(null)} />
          }
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {isPicking && (
        <DatePicker
          value={lossDate ?? today}
          maximumDate={today}
          onChange={changeDate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
