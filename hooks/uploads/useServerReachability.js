import { useSyncExternalStore } from "react";

import { useAsyncAction } from "../useAsyncAction";
import { useServices } from "../useServices";

/** Get whether the phone has a network but its probes get no reply, and a way to probe again. */
export function useServerReachability() {
  const { network } = useServices();
  const isServerUnreachable = useSyncExternalStore(
    network.subscribe,
    network.getIsServerUnreachable,
  );
  const { run: retryConnection } = useAsyncAction(() => network.refreshStatus());
  return { isServerUnreachable, retryConnection };
}
