import { createContext } from "react";

export const ServicesContext = createContext(null);
export const AccountActionsContext = createContext(null);
export const SessionContext = createContext(null);
