import { useSyncExternalStore } from "react";

import { useServices } from "../useServices";

/** Get whether the phone has signal but the server answers its probes with a 5xx. */
export function useIsServerUnavailable() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getIsServerUnavailable);
}
