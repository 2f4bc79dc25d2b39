import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { FooterHeightContext } from "../components/ui/FooterHeightContext";
import Toast from "../components/ui/Toast";
import { ToastContext } from "../context/ToastContext";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      {toast && (
        <Toast
          message={toast.message}
          actionLabel={toast.actionLabel}
          onAction={runAction}
          footerHeight={footerHeight}
        />
      )}
    </ToastContext>
  );
}
