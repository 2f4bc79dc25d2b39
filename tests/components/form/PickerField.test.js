import { fireEvent, render, screen } from "@testing-library/react-native";

import PickerField from "../../../components/form/PickerField";

const OPTIONS = [
  { value: "tpo", label: "TPO" },
  { value: "epdm", label: "EPDM" },
];

async function renderField(value) {
  const onChange = jest.fn();
  render(<PickerField label="Membrane" options={OPTIONS} value={value} onChange={onChange} />);
  return { onChange, row: await screen.findByRole("button") };
}

function selectItem(index) {
  fireEvent(screen.getByLabelText("Membrane"), "valueChange", index, index);
}

test.each([
  ["epdm", "Membrane: EPDM"],
  [null, "Membrane: Not set"],
])("shows the value %s in a collapsed row", async (value, expectedName) => {
  const { row } = await renderField(value);

  expect(row).toHaveAccessibleName(expectedName);
  expect(row).toBeCollapsed();
});

test("reports the value of the selected option", async () => {
  const { onChange, row } = await renderField(null);
  fireEvent.press(row);

  selectItem(2);

  expect(onChange).toHaveBeenCalledWith("epdm");
});

test("reports null for the placeholder", async () => {
  const { onChange, row } = await renderField("tpo");
  fireEvent.press(row);

  selectItem(0);

  expect(onChange).toHaveBeenCalledWith(null);
});
