import { createElement, useEffect, useRef } from "react";

/** Replaces React Native's Modal mock, which never calls `onDismiss` as iOS does. */
export default function Modal({ visible = true, onDismiss, ...props }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed && process.env.EXPO_OS === "ios") onDismiss?.();
  });
  return visible ? createElement("Modal", { visible, ...props }) : null;
}
