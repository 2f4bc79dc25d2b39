import { LIMITS } from "../../constants/catalog";
import { setObservationStatus } from "../../database/queries/analysisJobs";
import { createFindingFromObservation } from "../../domain/analysis/analysis";
import { getErrorMessage } from "../../domain/errorMessages";
import { insertFinding } from "../../domain/inspections/findings";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/** The decisions on the results of getSuggestions for the inspection of `editor`. All work offline. */
export function useSuggestionActions({ report, updateReport, deleteFinding }) {
  const { createId } = useServices();
  const { database } = useSession();
  const showToast = useToast();

  function saveStatus({ jobId, id }, status) {
    setObservationStatus(database, jobId, id, status).catch((error) =>
      showToast({ message: getErrorMessage(error) }),
    );
  }

  function addFinding(suggestion, finding, index) {
    updateReport((inspection) => {
      if (inspection.findings.some((other) => other.observationId === suggestion.id)) return;
      insertFinding(inspection, finding, index);
    });
    saveStatus(suggestion, "accepted");
  }

  return {
    /** Returns the new finding's ID, or null if the inspection has no room for it. */
    acceptSuggestion(suggestion, fields) {
      if (report.findings.length >= LIMITS.maxLineCount) {
        showToast({ message: "This inspection is full. Delete a finding to add this one." });
        return null;
      }
      const finding = createFindingFromObservation(suggestion, { ...fields, id: createId() });
      addFinding(suggestion, finding, report.findings.length);
      return finding.id;
    },

    dismissSuggestion: (suggestion) => saveStatus(suggestion, "dismissed"),

    undoDecision(suggestion) {
      const { finding, findingIndex } = suggestion;
      saveStatus(suggestion, "pending");
      if (!finding) return;
      deleteFinding(finding.id);
      // The user may have added a note or photos to the finding.
      showToast({
        message: "Finding removed",
        actionLabel: "Put back",
        onAction: () => addFinding(suggestion, finding, findingIndex),
      });
    },
  };
}
