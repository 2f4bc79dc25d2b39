import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import TextField from "../form/TextField";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";

/** A sheet with one text field. Closing it calls `onCancel`, or without that `onSubmit(text)`. */
export default function TextEntrySheet({
  title,
  initialText = "",
  submitLabel,
  onSubmit,
  onCancel,
  ...fieldProps
}) {
  const navigation = useNavigation();
  const [text, setText] = useState(initialText);
  const submitText = () => onSubmit(text.trim());
  const closeSheet = onCancel ?? submitText;

  // A report link removes the photo viewer without closing its sheet.
  useEffect(() => navigation.addListener("beforeRemove", closeSheet));

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={<Button label={submitLabel} onPress={submitText} />}
    >
      <TextField
        autoFocus
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
    </Sheet>
  );
}
