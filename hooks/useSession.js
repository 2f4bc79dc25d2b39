import { useContext } from "react";

import { SessionContext } from "../context/contexts";

/** Get the signed-in user's session (see openSession) with user and org, or null. */
export function useSession() {
  return useContext(SessionContext);
}
