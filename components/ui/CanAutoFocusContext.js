import { createContext } from "react";

/** False until a sheet's window is shown on Android, which opens no keyboard for it before that. */
export const CanAutoFocusContext = createContext(true);
