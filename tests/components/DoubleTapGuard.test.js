import Ionicons from "@expo/vector-icons/Ionicons";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import Button from "../../components/ui/Button";
import { GUARD_DURATION_MS, MAX_TRANSITION_DELAY_MS } from "../../components/ui/DoubleTapGuard";
import Footer from "../../components/ui/Footer";
import Sheet from "../../components/ui/Sheet";

function Editor({ isSheetVisible = false }) {
  return (
    <>
      <Footer>
        <Button label="Submit" />
      </Footer>
      <Sheet isVisible={isSheetVisible} title="Are you sure?" />
    </>
  );
}

const countGuards = () => screen.queryAllByTestId("double-tap-guard").length;
const touchButton = () => fireEvent(screen.getByRole("button", { name: "Submit" }), "pressIn");
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeAll(async () => {
  await Ionicons.loadFont();
  jest.useFakeTimers();
});
afterEach(() => advanceTime(MAX_TRANSITION_DELAY_MS + 1));

test("covers the footer and the sheet that a touch opens", () => {
  render(<Editor />);
  touchButton();
  screen.rerender(<Editor isSheetVisible />);
  expect(countGuards()).toBe(2);
});

test("covers the footer when a touch closes a sheet", () => {
  render(<Editor isSheetVisible />);
  touchButton();
  screen.rerender(<Editor />);
  expect(countGuards()).toBe(1);
});

test("uncovers both after the guard duration", () => {
  render(<Editor />);
  touchButton();
  screen.rerender(<Editor isSheetVisible />);
  advanceTime(GUARD_DURATION_MS);
  expect(countGuards()).toBe(0);
});

test("lets a button that stays in place be tapped repeatedly", () => {
  render(<Editor />);
  touchButton();
  expect(countGuards()).toBe(0);
});
