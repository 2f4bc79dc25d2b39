import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import DatePicker from "../../device/DatePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));
jest.mock("react-native-safe-area-context", () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 0 }),
}));

async function moveWheel(date) {
  const onChange = jest.fn();
  render(<DatePicker value="2026-03-09" onChange={onChange} onClose={jest.fn()} />);
  await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, date));
  return onChange;
}

test("moving the month wheel chooses nothing", async () => {
  const onChange = await moveWheel(new Date(2026, 1, 9));

  expect(onChange).not.toHaveBeenCalled();
});

test("Done reports the selected day", async () => {
  const onChange = await moveWheel(new Date(2026, 1, 9));

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onChange).toHaveBeenCalledWith("2026-02-09");
});
