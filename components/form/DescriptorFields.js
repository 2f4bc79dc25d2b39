import SegmentedControl from "../ui/SegmentedControl";
import ChipField from "./ChipField";
import Field from "./Field";
import TextField from "./TextField";

function DescriptorField({ type, onChange, ...fieldProps }) {
  if (type === "chips") return <ChipField onChange={onChange} {...fieldProps} />;
  if (type === "text") return <TextField onChangeText={onChange} {...fieldProps} />;
  return (
    <Field label={fieldProps.label}>
      <SegmentedControl onChange={onChange} {...fieldProps} />
    </Field>
  );
}

/**
 * Renders a table of `{name, type, ...props}` descriptors, where `type` is "chips", "text" or
 * "segments". `onChange` receives `{[name]: value}`.
 */
export default function DescriptorFields({ descriptors, values, onChange }) {
  return descriptors.map(({ name, ...descriptor }) => (
    <DescriptorField
      key={name}
      value={values[name]}
      onChange={(value) => onChange({ [name]: value })}
      {...descriptor}
    />
  ));
}
