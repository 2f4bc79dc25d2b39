import { useIsFocused } from "@react-navigation/native";

import { canWriteRecords } from "../../domain/permissions";
import { useLiveLocation } from "../capture/useLiveLocation";
import { useSession } from "../useSession";

/** useLiveLocation for a plan. A viewer reads it at a desk, and is not asked for the permission. */
export function useOwnPosition() {
  const { user } = useSession();
  return useLiveLocation(useIsFocused() && canWriteRecords(user));
}
