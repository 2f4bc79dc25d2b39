import { fireEvent, screen } from "@testing-library/react-native";

import { PASSWORD, SIGN_IN_CODE } from "./createFakeServer";
import { buildUser } from "./factories";

export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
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
