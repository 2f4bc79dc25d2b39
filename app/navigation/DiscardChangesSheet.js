import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import ConfirmSheet from "../../components/ui/ConfirmSheet";

/** Asks before the screen is left while `unsavedReason` says why its input is not saved. */
export default function DiscardChangesSheet({ unsavedReason }) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(Boolean(unsavedReason), ({ data }) => setLeaveAction(data.action));
  if (!leaveAction) return null;

  return (
    <ConfirmSheet
      title="Leave without your last changes?"
      message={unsavedReason}
      cancelLabel="Keep editing"
      confirmLabel="Leave"
      isDestructive
      onConfirm={() => {
        setLeaveAction(null);
        navigation.dispatch(leaveAction);
      }}
      onClose={() => setLeaveAction(null)}
    />
  );
}
