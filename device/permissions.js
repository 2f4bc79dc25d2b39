import { Platform } from "react-native";

// On Android, Expo takes a first prompt that was dismissed with Back for a permanent refusal.
// Asking again is always safe there: the system refuses a blocked permission without a prompt.
export function convertPermission({ status, canAskAgain }) {
  return { status, canAskAgain: canAskAgain || Platform.OS === "android" };
}
