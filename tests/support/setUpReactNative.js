import "react-native-gesture-handler/jestSetup";
import { cleanupAsync, configure } from "@testing-library/react-native/pure";

import { assertNoConsoleOutput } from "./consoleOutput";

jest.mock("react-native/Libraries/Modal/Modal", () => require("./fakes/Modal"));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own jestSetup.js replaces FlashList with an export that version 2.0 does not have,
// so only its layout mock is repeated here.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 30 }),
}));

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 15;

configure({ asyncUtilTimeout: 20_000 });

// Testing Library's own cleanup runs later and yields to the event loop before it unmounts, which
// lets the timers of lists and debounced saves update the tree outside act.
afterEach(async () => {
  await cleanupAsync();
  assertNoConsoleOutput();
});
