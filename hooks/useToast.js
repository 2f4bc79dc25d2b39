import { useContext } from "react";

import { ToastContext } from "../context/ToastContext";

/** Returns `showToast({message, actionLabel?, onAction?})`. */
export function useToast() {
  return useContext(ToastContext);
}
