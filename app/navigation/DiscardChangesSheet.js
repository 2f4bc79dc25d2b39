import { useNavigation, usePreventRemove, useRoute } from "@react-navigation/native";
import { useState } from "react";

import ConfirmSheet from "../../components/ui/ConfirmSheet";

/** Asks before the screen is left while `unsavedReason` says why its input is not saved. */
export default function DiscardChangesSheet({ unsavedReason }) {
  const navigation = useNavigation();
  const route = useRoute();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(Boolean(unsavedReason), ({ data }) => {
    // "Go to projects" also removes a covered screen, which cannot show its sheet.
    if (!navigation.isFocused()) navigation.popTo(route.name, route.params);
    setLeaveAction(data.action);
  });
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
