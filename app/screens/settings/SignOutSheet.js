import { useNavigation } from "@react-navigation/native";

import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useUnsyncedWork } from "../../../hooks/uploads/useUnsyncedWork";
import UnsyncedWorkWarning from "./UnsyncedWorkWarning";

const CONNECTION_NOTICE = "You'll need a connection to sign in again.";

export default function SignOutSheet({ isVisible, onClose }) {
  const auth = useAuth();
  const navigation = useNavigation();
  const { data: counts } = useUnsyncedWork();
  const signOut = useAsyncAction(() => {
    // The next sign-in restores the last route, which should not be Settings.
    navigation.popToTop();
    return auth.signOut();
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign out?"
      message={
        counts?.totalCount === 0
          ? `All your work is uploaded. ${CONNECTION_NOTICE}`
          : CONNECTION_NOTICE
      }
      confirmLabel="Yes, sign out"
      isLoading={signOut.isRunning}
      onConfirm={signOut.run}
      onClose={onClose}
    >
      <UnsyncedWorkWarning
        counts={counts}
        consequence="Your work stays here, and uploads when you sign in again."
      />
    </ConfirmSheet>
  );
}
