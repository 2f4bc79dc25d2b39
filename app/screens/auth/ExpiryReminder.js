import { useEffect } from "react";

import { useAuth } from "../../../hooks/auth/useAuth";
import { useExpiryWarning } from "../../../hooks/auth/useExpiryWarning";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useToast } from "../../../hooks/useToast";

/** Reminds a user who stays inside a project, and so never sees AccountNotices, while online. */
export default function ExpiryReminder({ navigationRef }) {
  const { startRenewal } = useAuth();
  const warning = useExpiryWarning();
  const isOnline = useIsOnline();
  const showToast = useToast();

  useEffect(() => {
    if (!warning || !isOnline) return;
    if (["Projects", "Settings"].includes(navigationRef.getCurrentRoute().name)) return;
    showToast({ message: warning, actionLabel: "Sign in again", onAction: startRenewal });
  }, [isOnline, navigationRef, showToast, startRenewal, warning]);

  return null;
}
