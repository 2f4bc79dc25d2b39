import { useContext } from "react";

import { PendingLinkContext } from "../../context/PendingLinkContext";

/** Returns `{isLoaded, pendingLink, openLink(text), consumeLink()}`. */
export function usePendingLink() {
  return useContext(PendingLinkContext);
}
