import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

/**
 * Delay leaving the screen until the queued shots are saved, since closing the camera would cancel
 * them. If one of them fails, the screen stays open and shows the failure.
 */
export function useLeaveWhenSaved({ pendingCount, failure }) {
  const navigation = useNavigation();
  const requestRef = useRef(null);

  usePreventRemove(pendingCount > 0, ({ data }) => {
    requestRef.current = { action: data.action, failure };
  });

  useEffect(() => {
    const request = requestRef.current;
    if (pendingCount > 0 || !request) return;
    requestRef.current = null;
    if (request.failure === failure) navigation.dispatch(request.action);
  }, [navigation, pendingCount, failure]);
}
