import { AppState } from "react-native";

// iOS reports "inactive" under a system prompt or Control Centre, while the app keeps running.
const isActive = (state) => state !== "background";

export const appState = {
  getIsActive: () => isActive(AppState.currentState),
  subscribe(listener) {
    let wasActive = appState.getIsActive();
    const subscription = AppState.addEventListener("change", (state) => {
      if (isActive(state) === wasActive) return;
      wasActive = isActive(state);
      listener(wasActive);
    });
    return () => subscription.remove();
  },
};
