import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import DatePicker from "../../device/DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test("keeps the open dialog when its parent renders again", () => {
  render(<DatePicker value="2026-03-09" onChange={jest.fn()} onClose={jest.fn()} />);

  screen.rerender(<DatePicker value="2026-03-09" onChange={jest.fn()} onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("reports the chosen calendar day", () => {
  const onChange = jest.fn();
  render(<DatePicker value="2026-03-09" onChange={onChange} onClose={jest.fn()} />);

  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  onValueChange({}, new Date(2026, 2, 7, 23, 30));

  expect(onChange).toHaveBeenCalledWith("2026-03-07");
});
