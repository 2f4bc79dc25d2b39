import { act, fireEvent, screen } from "@testing-library/react-native";

import { PASSWORD, SIGN_IN_CODE } from "./createFakeServer";
import { buildUser } from "./factories";

/** Press element, and apply the updates of the promises that settle without a timer. */
export async function pressElement(element) {
  // fireEventAsync would also wait for the handler, which may be waiting for the test's next step.
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressControl(name, role = "button") {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

export async function requestCode(email = buildUser().email) {
  await enterText("Work e-mail", email);
  await pressControl("E-mail me a code");
}

export function enterCode(code = SIGN_IN_CODE) {
  return enterText("6-digit code", code);
}

export async function signInWithCode() {
  await requestCode();
  await enterCode();
}

export async function signInWithPassword(password = PASSWORD) {
  await enterText("Work e-mail", buildUser().email);
  await pressControl("Use my password");
  await enterText("Password", password);
  await pressControl("Sign in");
}
