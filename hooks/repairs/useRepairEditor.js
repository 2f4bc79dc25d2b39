import { insertItem, isBlankItem, removeItem } from "../../domain/repairs/repairDrafts";
import { useReportEditor } from "../reports/useReportEditor";

/** useReportEditor with the edits of a repair report's items. */
export function useRepairEditor(reportId) {
  const editor = useReportEditor(reportId);
  const { updateReport } = editor;
  const removeFirstMatch = (shouldRemove) =>
    updateReport((report) => removeItem(report, shouldRemove));

  return {
    ...editor,
    setOutcome: (itemId, outcome) =>
      updateReport((report) => {
        const item = report.items.find(({ id }) => id === itemId);
        if (item) item.outcome = outcome;
      }),
    restoreItem: (item, index) => updateReport((report) => insertItem(report, item, index)),
    deleteItem: (itemId) => removeFirstMatch(({ id }) => id === itemId),
    deleteItemIfBlank: (itemId) =>
      removeFirstMatch((item) => item.id === itemId && isBlankItem(item)),
  };
}
