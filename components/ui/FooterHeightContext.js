import { createContext } from "react";

/** A function that receives the height of the focused screen's footer, without the safe area. */
export const FooterHeightContext = createContext(() => {});
