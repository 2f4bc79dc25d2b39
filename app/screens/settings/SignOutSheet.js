import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuth } from "../../../hooks/useAuth";
import { useUnsyncedWork } from "../../../hooks/useUnsyncedWork";
import UnsyncedWorkWarning from "./UnsyncedWorkWarning";

const SIGNAL_NOTICE = "You'll need a connection to sign in again.";

export default function SignOutSheet({ isVisible, onClose }) {
  const auth = useAuth();
  const { data: counts } = useUnsyncedWork();
  const signOut = useAsyncAction(auth.signOut);

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign out?"
      message={
        counts?.totalCount === 0 ? `All your work is uploaded. ${SIGNAL_NOTICE}` : SIGNAL_NOTICE
      }
      confirmLabel="Yes, sign out"
      isLoading={signOut.isRunning}
      onConfirm={() => signOut.run()}
      onClose={onClose}
    >
      <UnsyncedWorkWarning
        counts={counts}
        consequence="Your work stays here, and uploads when you sign in again."
      />
    </ConfirmSheet>
  );
}
