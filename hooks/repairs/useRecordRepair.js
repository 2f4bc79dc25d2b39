import { useNavigation } from "@react-navigation/native";

import { LIMITS } from "../../constants/catalog";
import { getReport } from "../../database/queries/reports/reports";
import { findDefectItem, insertItem } from "../../domain/repairs/repairDrafts";
import { createRepairItem, getRepairTime } from "../../domain/repairs/repairItems";
import { useReportActions } from "../reports/useReportActions";
import { useAsyncAction } from "../useAsyncAction";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/**
 * Get recordRepair(defect), which gives the defect an item in the draft that getReportId resolves
 * to, and opens the camera for it over the before photo.
 */
export function useRecordRepair(getReportId) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { database } = useSession();
  const { updateReport } = useReportActions();
  const showToast = useToast();

  return useAsyncAction(async (defect) => {
    const reportId = await getReportId();
    const recordedAt = getRepairTime(defect, new Date().toISOString());
    const newItem = createRepairItem({ id: createId(), defectId: defect.id, recordedAt });
    await updateReport(reportId, (draft) => {
      if (draft.items.length < LIMITS.maxLineCount) insertItem(draft, newItem);
    });
    const report = await getReport(database, reportId);
    const item = findDefectItem(report, defect.id);
    if (!item) {
      const message = `A repair report holds ${LIMITS.maxLineCount} repairs. Submit it to record more.`;
      return showToast({ message });
    }
    navigation.push("Capture", {
      projectId: report.projectId,
      reportId,
      findingId: item.id,
      beforePhotoId: defect.photo?.id,
    });
  }).run;
}
