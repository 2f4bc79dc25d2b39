import { useNavigation } from "@react-navigation/native";

import Button from "../../../components/ui/Button";
import { describeLineDeletion } from "../../../domain/reports/formatReport";
import { useToast } from "../../../hooks/useToast";

/** Deletes `line`, a finding or a repair item, leaves its screen and offers Undo. */
export default function DeleteLineButton({ line, noun, isDisabled, onDelete, onRestore }) {
  const navigation = useNavigation();
  const showToast = useToast();

  function deleteLine() {
    navigation.goBack();
    onDelete(line.id);
    showToast({
      message: describeLineDeletion(line, noun),
      actionLabel: "Undo",
      onAction: onRestore,
    });
  }

  return (
    <Button
      variant="plainDanger"
      icon="trash-outline"
      label={`Delete ${noun.toLowerCase()}`}
      isDisabled={isDisabled}
      onPress={deleteLine}
    />
  );
}
