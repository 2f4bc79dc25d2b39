import { useContext } from "react";

import { ServicesContext } from "../context/contexts";

export function useServices() {
  return useContext(ServicesContext);
}
