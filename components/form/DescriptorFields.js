import { useCallback } from "react";

import SegmentedControl from "../ui/SegmentedControl";
import AutocompleteField from "./AutocompleteField";
import ChipField from "./ChipField";
import Field from "./Field";
import MeasurementField from "./MeasurementField";
import NumberField from "./NumberField";
import PickerField from "./PickerField";
import TextField from "./TextField";

function DescriptorField({ name, type, onChange, onErrorChange, ...fieldProps }) {
  const reportError = useCallback((error) => onErrorChange?.(name, error), [onErrorChange, name]);
  switch (type) {
    case "chips":
      return <ChipField onChange={onChange} {...fieldProps} />;
    case "measurement":
      return <MeasurementField onChangeText={onChange} {...fieldProps} />;
    case "number":
      return <NumberField onChange={onChange} onErrorChange={reportError} {...fieldProps} />;
    case "picker":
      return <PickerField onChange={onChange} {...fieldProps} />;
    case "segments":
      return (
        <Field label={fieldProps.label} hint={fieldProps.hint}>
          <SegmentedControl onChange={onChange} {...fieldProps} />
        </Field>
      );
    case "autocomplete":
      return <AutocompleteField onChange={onChange} {...fieldProps} />;
    case "text":
      return <TextField onChangeText={onChange} {...fieldProps} />;
    default:
      throw new Error(`descriptor "${fieldProps.label}" has the unknown type ${type}`);
  }
}

/**
 * Renders a table of `{name, type, ...props}` descriptors. `onChange` receives `{[name]: value}`.
 * With `isClearable`, pressing the selected chip or segment sets null. `onErrorChange(name, error)`
 * reports the errors of number fields, and must be stable.
 */
export default function DescriptorFields({ descriptors, values, onChange, onErrorChange }) {
  return descriptors.map(({ name, isClearable, ...descriptor }) => {
    const canClear = isClearable && values[name] !== null;
    return (
      <DescriptorField
        key={name}
        name={name}
        onErrorChange={onErrorChange}
        value={values[name]}
        onChange={(value) =>
          onChange({ [name]: canClear && value === values[name] ? null : value })
        }
        {...(canClear && { hint: "Tap it again to clear it." })}
        {...descriptor}
      />
    );
  });
}
