import { useState } from "react";

import { parseCoordinates } from "../../../domain/roofPlan/parseCoordinates";
import TextField from "../../form/TextField";
import Button from "../../ui/Button";
import Sheet from "../../ui/Sheet";

const EXAMPLE = "41.87811, -87.62980";

export default function CoordinatesSheet({ onSubmit, onClose }) {
  const [text, setText] = useState("");
  const [error, setError] = useState(null);

  function submitText() {
    const position = parseCoordinates(text);
    if (position) {
      onSubmit(position);
      onClose();
    } else {
      setError(`Enter a latitude and a longitude, like ${EXAMPLE}.`);
    }
  }

  return (
    <Sheet
      title="Coordinates"
      onClose={onClose}
      footer={<Button label="Use these coordinates" onPress={submitText} />}
    >
      <TextField
        label="Latitude and longitude"
        hint={`For example ${EXAMPLE}`}
        autoFocus
        autoCorrect={false}
        maxLength={80}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
