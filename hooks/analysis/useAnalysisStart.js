import { useEffect, useState } from "react";

import { confirmQuote, requestQuote } from "../../api/analysis";
import { applyServerRecords } from "../../sync/records/applyServerRecords";
import { CREDITS_PER_PHOTO } from "../../domain/analysis/analysis";
import { useServerReachability } from "../uploads/useServerReachability";
import { useAsyncAction } from "../useAsyncAction";
import { useSession } from "../useSession";
import { useSyncStatus } from "../useSyncStatus";
import { useToast } from "../useToast";

const UNREACHABLE_ERROR_CODES = ["offline", "timeout", "unavailable"];

function getBlockReason({ isOnline, isServerUnreachable, lastError }, costCredits, balance) {
  if (!isOnline) return isServerUnreachable ? "unreachable" : "offline";
  if (UNREACHABLE_ERROR_CODES.includes(lastError?.code)) return "unreachable";
  return balance < Math.max(costCredits, CREDITS_PER_PHOTO) ? "insufficient_credits" : null;
}

/**
 * Price and start the analysis of `photoIds`. `blockReason` is "offline", "unreachable",
 * "insufficient_credits" or null. `quotedJobId` identifies the job once it has been quoted.
 */
export function useAnalysisStart(inspection, photoIds) {
  const { apiClient, database, org, syncEngine } = useSession();
  const syncStatus = useSyncStatus();
  const { isServerUnreachable, retryConnection } = useServerReachability();
  const showToast = useToast();
  const [lastQuote, setLastQuote] = useState(null);
  const selectionKey = photoIds.join();
  // A retry confirms the same quote, so a lost reply never causes a second charge.
  const reusableQuote = lastQuote?.selectionKey === selectionKey ? lastQuote : null;
  const costCredits = reusableQuote?.costCredits ?? photoIds.length * CREDITS_PER_PHOTO;

  // A sync refreshes the balance and shows whether the server is reachable.
  useEffect(() => {
    syncEngine.requestSync();
  }, [syncEngine]);

  async function startJob() {
    if (inspection.rev === 0) await syncEngine.requestSync();
    const quote = reusableQuote ?? (await requestQuote(apiClient, inspection.id, photoIds));
    setLastQuote({ ...quote, selectionKey });
    if (quote.costCredits !== costCredits) {
      showToast({ message: "The price has changed. Check it, then start again." });
      return;
    }
    const job = await confirmQuote(apiClient, quote.jobId);
    await applyServerRecords(database, "analysisJobs", [job]);
  }

  const { run, isRunning } = useAsyncAction(async () => {
    try {
      await startJob();
    } finally {
      syncEngine.requestSync();
    }
  });

  return {
    costCredits,
    balance: org.creditBalance,
    blockReason: isRunning
      ? null
      : getBlockReason({ ...syncStatus, isServerUnreachable }, costCredits, org.creditBalance),
    quotedJobId: lastQuote?.jobId,
    isStarting: isRunning,
    startAnalysis: run,
    retryConnection: isServerUnreachable ? retryConnection : syncStatus.syncNow,
  };
}
