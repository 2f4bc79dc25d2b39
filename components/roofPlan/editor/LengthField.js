import { getDefaultUnit } from "../../../domain/measurements/measurement";
import { parseSideLength } from "../../../domain/roofPlan/outlineShapes";
import MeasurementField from "../../form/MeasurementField";

/** The length of a side. The keyboard stays open after `onSubmit`, for the next side. */
export default function LengthField({ units, value, onSubmit, ...fieldProps }) {
  const { error } = parseSideLength(value, units);
  return (
    <MeasurementField
      label="Length"
      autoFocus
      unit={getDefaultUnit("length", units)}
      value={value}
      error={error}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      {...fieldProps}
    />
  );
}
