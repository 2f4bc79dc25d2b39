import { original, produce } from "immer";

import { coalesceCalls } from "../utils/concurrency";
import { logError } from "../utils/errorLog";
import { reuseUnchangedValues } from "../utils/structuralSharing";
import { updateLocalRecord } from "./sync/localEdits";
import { getReport, hasReport } from "./queries/reports/reports";

const LOADING_STATE = { report: undefined, error: null, saveState: "saved" };

function applyRecipes(report, recipes) {
  return report && recipes.reduce((result, recipe) => produce(result, recipe), report);
}

/**
 * Create the in-memory view of the reports that screens have open.
 *
 * A controlled input needs its edit at once, but SQLite is asynchronous. A report's state is
 * therefore its stored version with the unsaved recipes applied. Each recipe runs again on the
 * stored version when it is saved, so it must be pure: create IDs and read the clock outside it.
 */
export function createReportStore(database) {
  const entries = new Map();

  function publishState(entry, changes) {
    const state = reuseUnchangedValues(entry.state, { ...entry.state, ...changes });
    if (state !== entry.state) {
      entry.state = state;
      entry.listeners.forEach((listener) => listener());
    }
  }

  function deleteUnusedEntry(entry) {
    const isUnused = entry.listeners.size === 0 && entry.unsavedRecipes.length === 0;
    if (isUnused && entries.get(entry.reportId) === entry) {
      entries.delete(entry.reportId);
    }
  }

  function saveRecipes(reportId, recipes) {
    return database.runTransaction(async (transaction) => {
      // Sync can remove the report during a keystroke, and no retry could save that edit.
      if (!(await hasReport(transaction, reportId))) {
        return null;
      }
      // The keystrokes that queued up during the last save cost one write together.
      await updateLocalRecord(transaction, "reports", reportId, (draft) =>
        applyRecipes(original(draft), recipes),
      );
      return getReport(transaction, reportId);
    });
  }

  async function saveAndReload(entry) {
    const recipes = [...entry.unsavedRecipes];
    try {
      const storedReport = await (recipes.length > 0
        ? saveRecipes(entry.reportId, recipes)
        : getReport(database, entry.reportId));
      entry.unsavedRecipes.splice(0, recipes.length);
      publishState(entry, {
        report: applyRecipes(storedReport, entry.unsavedRecipes),
        error: null,
        saveState: entry.unsavedRecipes.length > 0 ? "saving" : "saved",
      });
    } catch (error) {
      logError(recipes.length > 0 ? "save report" : "load report", error);
      publishState(entry, recipes.length > 0 ? { saveState: "failed" } : { error });
    }
    deleteUnusedEntry(entry);
  }

  function getEntry(reportId) {
    if (!entries.has(reportId)) {
      const entry = { reportId, state: LOADING_STATE, unsavedRecipes: [], listeners: new Set() };
      entry.flush = coalesceCalls(() => saveAndReload(entry));
      entries.set(reportId, entry);
    }
    return entries.get(reportId);
  }

  database.subscribe(["reports", "pendingEdits"], () => entries.forEach((entry) => entry.flush()));

  return {
    /** Get {report, error, saveState}. report is undefined while loading and null if absent. */
    getState: (reportId) => entries.get(reportId)?.state ?? LOADING_STATE,

    subscribe(reportId, listener) {
      const entry = getEntry(reportId);
      entry.listeners.add(listener);
      entry.flush();
      return () => {
        entry.listeners.delete(listener);
        deleteUnusedEntry(entry);
      };
    },

    /** Show an edit at once and save it. If saving fails, it stays queued for the next flush. */
    updateReport(reportId, recipe) {
      const entry = getEntry(reportId);
      const report = applyRecipes(entry.state.report, [recipe]);
      entry.unsavedRecipes.push(recipe);
      publishState(entry, { report, saveState: "saving" });
      return entry.flush();
    },

    /** Save the queued edits and reload the report. Resolves to whether every edit is saved. */
    async flushReport(reportId) {
      const entry = getEntry(reportId);
      await entry.flush();
      return entry.state.saveState !== "failed";
    },
  };
}
