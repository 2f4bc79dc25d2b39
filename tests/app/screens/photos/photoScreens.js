import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { PROJECT_ID } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";

/** Start the app on a route of the default project. `options` are createSignedInPhone's. */
export async function openScreen(routeName, params, options) {
  const phone = await createSignedInPhone(options);
  await renderRoute(phone.services, routeName, { projectId: PROJECT_ID, ...params });
  return phone;
}

export async function emitLayout(testId, size = { width: 400, height: 400 }) {
  fireEvent(await screen.findByTestId(testId), "layout", { nativeEvent: { layout: size } });
}

/** Send a gesture's `events`, once its handler has the callbacks of the latest render. */
export async function performGesture(testId, events) {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

export function performTap(testId, position) {
  return performGesture(testId, [{ state: State.ACTIVE, ...position }]);
}

export function waitForServerRecord(server, recordId, expectedFields) {
  return waitFor(() => expect(server.getRecord(recordId)).toMatchObject(expectedFields));
}
