import { useCallback, useState } from "react";

import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Sheet from "../ui/Sheet";
import DescriptorFields from "./DescriptorFields";

/**
 * A sheet of DescriptorFields that save as they change. Done is disabled while a number is invalid,
 * because that text cannot be stored. `secondaryAction` is a button beside Done.
 */
export default function FieldsSheet({ title, secondaryAction, onClose, ...fieldsProps }) {
  const [errorsByName, setErrorsByName] = useState({});
  const setError = useCallback(
    (name, error) => setErrorsByName((errors) => ({ ...errors, [name]: error })),
    [],
  );
  const footer = (
    <ButtonRow>
      {secondaryAction}
      <Button
        label="Done"
        isDisabled={Object.values(errorsByName).some(Boolean)}
        onPress={onClose}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <DescriptorFields onErrorChange={setError} {...fieldsProps} />
    </Sheet>
  );
}
