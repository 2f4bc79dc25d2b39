import { useContext } from "react";

import { ProblemReportContext } from "../../context/ProblemReportContext";

/**
 * Returns a press handler that takes a screenshot and opens Report a problem, attaching the
 * optional `error`. It is null while no user is signed in.
 */
export function useReportProblem(error) {
  const context = useContext(ProblemReportContext);
  return context && (() => context.reportCurrentScreen(error));
}
