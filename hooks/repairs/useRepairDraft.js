import { getReports } from "../../database/queries/reports/reports";
import { canAddToProject } from "../../domain/permissions";
import { findOwnDraft } from "../../domain/repairs/repairDrafts";
import { useReportActions } from "../reports/useReportActions";
import { useReports } from "../reports/useReports";
import { useSession } from "../useSession";

/** Get the user's `draft` repair report in project, which is undefined until a repair starts one. */
export function useRepairDraft(project) {
  const { database, user } = useSession();
  const { createReport } = useReportActions();
  const { data: repairReports = [] } = useReports("repair_report", project.id);

  async function getOrCreateDraftId() {
    // The rendered query can lag behind a draft that was just created or submitted.
    const storedReports = await getReports(database, "repair_report", project.id);
    const storedDraft = findOwnDraft(storedReports, user.id);
    return storedDraft?.id ?? createReport("repair_report", { projectId: project.id });
  }

  const draft = findOwnDraft(repairReports, user.id);
  return { draft, canRecord: canAddToProject(project, user), getOrCreateDraftId };
}
