import { useController } from "react-hook-form";

import TextField from "./TextField";

/** A TextField bound to the react-hook-form field `name`. */
export default function ControlledTextField({
  control,
  name,
  rules,
  onChangeText,
  ...textFieldProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
