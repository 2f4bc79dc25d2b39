import AppText from "./AppText";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import Sheet from "./Sheet";

/** Asks before an action that cannot be undone. `onConfirm` is responsible for closing it. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading = false,
  onConfirm,
  children,
  ...sheetProps
}) {
  const footer = (
    <ButtonRow>
      <Button variant="neutral" label={cancelLabel} onPress={sheetProps.onClose} />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
