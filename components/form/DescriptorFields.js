import SegmentedControl from "../ui/SegmentedControl";
import AutocompleteField from "./AutocompleteField";
import ChipField from "./ChipField";
import Field from "./Field";
import MeasurementField from "./MeasurementField";
import NumberField from "./NumberField";
import PickerField from "./PickerField";
import TextField from "./TextField";

function DescriptorField({ type, onChange, ...fieldProps }) {
  switch (type) {
    case "chips":
      return <ChipField onChange={onChange} {...fieldProps} />;
    case "measurement":
      return <MeasurementField onChangeText={onChange} {...fieldProps} />;
    case "number":
      return <NumberField onChange={onChange} {...fieldProps} />;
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
 * With `isClearable`, pressing the selected chip or segment sets null.
 */
export default function DescriptorFields({ descriptors, values, onChange }) {
  return descriptors.map(({ name, isClearable, ...descriptor }) => {
    const canClear = isClearable && values[name] !== null;
    return (
      <DescriptorField
        key={name}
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
