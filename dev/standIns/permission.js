import { getSettings, updateSettings } from "../settings";
import { showSystemDialog } from "./systemUi";

/** Returns `getPermission` and `requestPermission` for the status stored in `settingName`. */
export function createPermission(settingName, promptTitle) {
  async function getPermission() {
    const status = getSettings()[settingName];
    return { status, canAskAgain: status !== "denied" };
  }

  async function requestPermission() {
    if (getSettings()[settingName] === "undetermined") {
      const status = await showSystemDialog(promptTitle, { granted: "Allow", denied: "Deny" });
      updateSettings({ [settingName]: status });
    }
    return getPermission();
  }

  return { getPermission, requestPermission };
}
