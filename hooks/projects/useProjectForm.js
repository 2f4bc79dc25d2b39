import { useState } from "react";

import { getErrorMessage } from "../../domain/errorMessages";
import { logError } from "../../utils/errorLog";
import { filterFields } from "../../utils/filterFields";
import { useToast } from "../useToast";
import { useProjectActions } from "./useProjectActions";

/**
 * Save a project's fields as they are typed. values holds a field's typed text until releaseField,
 * and otherwise the stored one. While the name is blank, the one from before the edit is stored.
 */
export function useProjectForm(project) {
  const { updateProject } = useProjectActions();
  const showToast = useToast();
  const [typedValues, setTypedValues] = useState({});
  const [previousName, setPreviousName] = useState(project.name);
  const [saveState, setSaveState] = useState("saved");

  async function setFields(fields) {
    const fallbackName = "name" in typedValues ? previousName : project.name;
    setPreviousName(fallbackName);
    setTypedValues((values) => ({ ...values, ...fields }));
    const newValues = saveState === "saved" ? fields : { ...typedValues, ...fields };
    const isNameBlank = newValues.name?.trim() === "";
    try {
      await updateProject(project.id, { ...newValues, ...(isNameBlank && { name: fallbackName }) });
      setSaveState("saved");
    } catch (error) {
      logError("save project", error);
      setSaveState("failed");
      showToast({ message: getErrorMessage(error) });
    }
  }

  function releaseField(key) {
    if (saveState === "saved")
      setTypedValues((values) => filterFields(values, (name) => name !== key));
  }

  return { values: { ...project, ...typedValues }, saveState, setFields, releaseField };
}
