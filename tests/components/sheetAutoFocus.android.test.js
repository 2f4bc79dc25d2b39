import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import TextField from "../../components/form/TextField";
import Sheet from "../../components/ui/Sheet";

jest.mock("react-native-safe-area-context", () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 0 }),
}));

test("a sheet's field takes the focus only once the sheet's window is shown", async () => {
  render(
    <Sheet title="Extent" onClose={jest.fn()}>
      <TextField label="Area" autoFocus />
    </Sheet>,
  );
  expect(screen.getByLabelText("Area")).toHaveProp("autoFocus", false);

  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), "show"));

  expect(screen.getByLabelText("Area")).toHaveProp("autoFocus", true);
});
