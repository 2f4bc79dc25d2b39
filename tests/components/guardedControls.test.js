import Ionicons from "@expo/vector-icons/Ionicons";
import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import SuggestionCard from "../../components/analysis/SuggestionCard";
import ShutterBar from "../../components/capture/ShutterBar";
import ActionBar from "../../components/photos/ActionBar";
import { MAX_TRANSITION_DELAY_MS, recordTouch } from "../../components/ui/DoubleTapGuard";
import { buildObservation } from "../support/factories";

const queryGuard = () => screen.queryByTestId("double-tap-guard");
const createCard = () => <SuggestionCard isExpanded suggestion={buildObservation()} />;

beforeAll(async () => {
  await Ionicons.loadFont();
  jest.useFakeTimers();
});
afterEach(() => act(() => jest.advanceTimersByTime(MAX_TRANSITION_DELAY_MS + 1)));

test.each([
  ["the camera's controls", <ShutterBar key="shutter" action={{ label: "Done" }} />],
  ["an action bar", <ActionBar key="actions" actions={[]} />],
])("a second tap does not reach %s", (_name, element) => {
  recordTouch();

  render(<SafeAreaProvider>{element}</SafeAreaProvider>);

  expect(queryGuard()).toBeOnTheScreen();
});

test("a second tap does not reach the suggestion that replaces a decided one", () => {
  render(createCard());
  recordTouch();

  screen.rerender(createCard());

  expect(queryGuard()).toBeOnTheScreen();
});
