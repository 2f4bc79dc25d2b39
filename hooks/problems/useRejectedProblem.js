import { useContext } from "react";

import { ProblemReportContext } from "../../context/ProblemReportContext";
import { getRejectedProblemReport } from "../../database/queries/problemReports";
import { deleteRecord } from "../../database/records";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

/** The oldest problem report that the server refused. `moveToDraft` returns its text to the form. */
export function useRejectedProblem() {
  const { database } = useSession();
  const { draft, setText } = useContext(ProblemReportContext);
  const { data: rejectedProblem } = useDatabaseQuery(getRejectedProblemReport, ["problemReports"]);

  async function moveToDraft() {
    await setText([rejectedProblem.text, draft.text].filter(Boolean).join("\n\n"));
    await deleteRecord(database, "problemReports", rejectedProblem.id);
  }

  return { rejectedProblem, moveToDraft };
}
