import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { useSession } from "../useSession";

/**
 * Register the screen as an editor of recordId, which may be undefined while it loads. Leaving a
 * report's last screen drops a new draft in which nothing was entered.
 */
export function useOpenEditor(recordId) {
  const { openEditors } = useSession();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();

  useEffect(() => {
    if (!recordId) return;
    const closeEditor = openEditors.openEditor(recordId);
    const unsubscribe = navigation.addListener("beforeRemove", () => {
      const { routes } = navigation.getState();
      const firstRoute = routes.find(({ params }) => params?.reportId === recordId);
      if (firstRoute?.key === routeKey) openEditors.discardIfUntouched(recordId);
    });
    return () => {
      unsubscribe();
      closeEditor();
    };
  }, [openEditors, navigation, routeKey, recordId]);
}
