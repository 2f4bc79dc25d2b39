import { useContext } from "react";

import { PushContext } from "../../context/PushContext";

/** Returns `{permission, requestPermission()}`. `permission` is null until it is known. */
export function usePushPermission() {
  return useContext(PushContext);
}
