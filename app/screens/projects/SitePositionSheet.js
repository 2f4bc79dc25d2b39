import { useState } from "react";

import TextField from "../../../components/form/TextField";
import Button from "../../../components/ui/Button";
import Sheet from "../../../components/ui/Sheet";
import { formatSignedCoordinates } from "../../../domain/measurements/formatLocation";
import { COORDINATES_MESSAGES, parseCoordinates } from "../../../domain/projects/coordinates";
import { isSiteFix } from "../../../domain/projects/projectOrder";
import { useLiveLocation } from "../../../hooks/capture/useLiveLocation";

const NO_POSITION = { lat: null, lng: null };
const NO_FIX_LABELS = { searching: "Finding your position…", denied: "Location is off" };

export default function SitePositionSheet({ project, onSave, onClose }) {
  const [initialText] = useState(project.lat === null ? "" : formatSignedCoordinates(project));
  const [text, setText] = useState(initialText);
  const [problem, setProblem] = useState(null);
  const { fix, gpsState } = useLiveLocation(true);

  function savePosition({ lat, lng }) {
    onSave({ lat, lng });
    onClose();
  }

  function saveText() {
    const result = text.trim() ? parseCoordinates(text) : { position: NO_POSITION };
    if (text === initialText) onClose();
    else if (result.position) savePosition(result.position);
    else setProblem(result.problem);
  }

  const noFixLabel = NO_FIX_LABELS[gpsState] ?? "No exact position";
  return (
    <Sheet
      title="Site position"
      footer={<Button label="Save" onPress={saveText} />}
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon="locate"
        label={isSiteFix(fix) ? "Use my position" : noFixLabel}
        isDisabled={!isSiteFix(fix)}
        onPress={() => savePosition(fix)}
      />
      <TextField
        label="Coordinates or map link"
        placeholder="41.878, -87.629"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={COORDINATES_MESSAGES[problem]}
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
    </Sheet>
  );
}
