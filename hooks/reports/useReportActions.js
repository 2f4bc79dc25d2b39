import { useSession } from "../useSession";

/** Get the operations of createReportActions. Their identity is stable. */
export function useReportActions() {
  return useSession().reportActions;
}
