import { LIMITS } from "../../constants/catalog";
import { setObservationStatus } from "../../database/queries/analysisJobs";
import { createFindingFromObservation, findSameFinding } from "../../domain/analysis/analysis";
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

  function setIsLinked(suggestion, findingId, isLinked) {
    updateReport(({ findings }) => {
      const finding = findings.find(({ id }) => id === findingId);
      if (!finding) return;
      const otherIds = finding.linkedObservationIds.filter((id) => id !== suggestion.id);
      finding.linkedObservationIds = isLinked ? [...otherIds, suggestion.id] : otherIds;
    });
    saveStatus(suggestion, isLinked ? "accepted" : "pending");
  }

  return {
    /** Returns the ID of the new or the same existing finding, or null if there is no room. */
    acceptSuggestion(suggestion, fields) {
      const sameFinding = findSameFinding(report.findings, suggestion, fields.defectType);
      if (sameFinding) {
        setIsLinked(suggestion, sameFinding.id, true);
        return sameFinding.id;
      }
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
      if (finding?.linkedObservationIds.includes(suggestion.id)) {
        setIsLinked(suggestion, finding.id, false);
        return;
      }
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
