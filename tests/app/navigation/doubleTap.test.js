import { fireEvent, screen } from "@testing-library/react-native";

import { createSignedInPhone } from "../../support/createSignedInPhone";
import { renderApp } from "../../support/renderApp";
import { pressElement } from "../../support/userActions";

test("a second tap does not reach the body of the screen that the first one opens", async () => {
  jest.useFakeTimers();
  renderApp(await createSignedInPhone());
  const settingsButton = await screen.findByRole("button", { name: "Settings" });

  fireEvent(settingsButton, "pressIn");
  await pressElement(settingsButton);

  expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
});
