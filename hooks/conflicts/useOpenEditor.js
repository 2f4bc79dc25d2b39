import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { useSession } from "../useSession";

/**
 * Register the screen as an editor of reportId, which may be undefined while it loads. Leaving the
 * report's last screen drops a new draft in which nothing was entered.
 */
export function useOpenEditor(reportId) {
  const { openEditors } = useSession();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();

  useEffect(() => {
    if (!reportId) return;
    const closeEditor = openEditors.openEditor(reportId);
    const unsubscribe = navigation.addListener("beforeRemove", () => {
      const { routes } = navigation.getState();
      const firstRoute = routes.find(({ params }) => params?.reportId === reportId);
      if (firstRoute?.key === routeKey) openEditors.discardIfUntouched(reportId);
    });
    return () => {
      unsubscribe();
      closeEditor();
    };
  }, [openEditors, navigation, routeKey, reportId]);
}
