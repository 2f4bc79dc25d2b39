import { useRef, useState } from "react";

import { updateRoof as updateStoredRoof } from "../../database/queries/roofs";
import { insertLine, removeLine } from "../../domain/roofPlan/roofRecipes";
import { logError } from "../../utils/errorLog";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/**
 * Get the edits of a project's roof. updateRoof(recipe) never rejects: a recipe that could not be
 * saved sets saveState to "failed", and runs again with the next edit or with retrySave.
 */
export function useRoofActions(projectId) {
  const { createId } = useServices();
  const { database, user } = useSession();
  const showToast = useToast();
  const failedRecipesRef = useRef([]);
  const [saveState, setSaveState] = useState("saved");

  /** Resolves to whether the edit was saved. */
  async function updateRoof(...newRecipes) {
    const recipes = [...failedRecipesRef.current.splice(0), ...newRecipes];
    try {
      await updateStoredRoof(database, { id: createId(), projectId, authorId: user.id }, (roof) =>
        recipes.forEach((recipe) => recipe(roof)),
      );
      setSaveState("saved");
      return true;
    } catch (error) {
      logError("save roof", error);
      failedRecipesRef.current.push(...recipes);
      setSaveState("failed");
      return false;
    }
  }

  async function updateWithUndo(message, recipe, undoRecipe) {
    if (await updateRoof(recipe)) {
      showToast({ message, actionLabel: "Undo", onAction: () => updateRoof(undoRecipe) });
    }
  }

  return {
    saveState,
    retrySave: () => updateRoof(),
    updateRoof,
    updateWithUndo,

    /** Remove `line` from the list `listKey` of `roof`, and offer Undo under its `title`. */
    deleteLine(roof, listKey, line, title) {
      const index = roof[listKey].findIndex(({ id }) => id === line.id);
      return updateWithUndo(
        `${title} removed`,
        (draft) => removeLine(draft, listKey, line.id),
        (draft) => insertLine(draft, listKey, line, index),
      );
    },
  };
}
