import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { getDiscardWarning } from "../../../domain/conflicts/conflictMessages";

export default function DiscardSheet({ conflict, isVisible, onDiscard, onClose }) {
  return (
    <ConfirmSheet
      isVisible={isVisible}
      {...getDiscardWarning(conflict)}
      confirmLabel="Discard mine"
      isDestructive
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onClose={onClose}
    />
  );
}
