import { useNavigation } from "@react-navigation/native";

import Banner from "../../../components/ui/Banner";
import { getErrorMessage } from "../../../domain/errorMessages";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useExpiryWarning } from "../../../hooks/auth/useExpiryWarning";
import { useRejectedProblem } from "../../../hooks/problems/useRejectedProblem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsOnline } from "../../../hooks/useIsOnline";
import DeletedAccountNotices from "../auth/DeletedAccountNotices";

/** Tells of a session's last days, a refused problem report and a deleted account's files. */
export default function AccountNotices({ style }) {
  const navigation = useNavigation();
  const { startRenewal } = useAuth();
  const isOnline = useIsOnline();
  const expiryWarning = useExpiryWarning();
  const { rejectedProblem, moveToDraft } = useRejectedProblem();
  const editProblem = useAsyncAction(async () => {
    await moveToDraft();
    navigation.navigate("ReportProblem");
  });

  return (
    <>
      {expiryWarning && (
        <Banner
          icon="time-outline"
          title={expiryWarning}
          message={`Renew it ${isOnline ? "now" : "when you have signal"}, so that you aren't locked out on a roof.`}
          actionLabel="Sign in again"
          onAction={isOnline ? () => startRenewal() : undefined}
          style={style}
        />
      )}
      {rejectedProblem && (
        <Banner
          tone="error"
          title="Your problem report wasn't sent."
          message={getErrorMessage({ code: rejectedProblem.rejectionCode })}
          actionLabel="Edit"
          onAction={editProblem.run}
          style={style}
        />
      )}
      <DeletedAccountNotices style={style} />
    </>
  );
}
