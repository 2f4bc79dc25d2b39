import { createContext } from "react";

export const ProblemReportContext = createContext(null);
