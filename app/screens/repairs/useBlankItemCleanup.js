import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { isBlankDraft } from "../../../domain/repairs/repairDrafts";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSession } from "../../../hooks/useSession";

/**
 * On leaving the screen, remove the item `itemId` if nothing was entered, and a draft that existed
 * only for it. A photo (`isSaving`) or a recording that is on its way into the item keeps both.
 */
export function useBlankItemCleanup(editor, itemId, isSaving = false) {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const { reportStore, voice } = useSession();
  const { deleteDraft } = useReportActions();

  const cleanUp = useAsyncAction(async () => {
    if (isSaving || voice.recorder.getState().target || !editor.report) return;
    const { report } = reportStore.getState(editor.report.id);
    const paramsBeneath = navigation
      .getState()
      .routes.filter(({ key, params }) => key !== routeKey && params?.reportId === report.id)
      .map(({ params }) => params);
    if (paramsBeneath.some(({ findingId }) => findingId === itemId)) return;
    await editor.deleteItemIfBlank(itemId);
    const isUnused = paramsBeneath.length === 0 && !editor.readOnlyReason && isBlankDraft(report);
    if (isUnused) await deleteDraft(report.id);
  });

  useEffect(() => navigation.addListener("beforeRemove", cleanUp.run));
}
