import AppText from "../../ui/AppText";

export default function EditorHint({ children }) {
  return (
    <AppText variant="small" color="textSecondary" isCentered aria-live="polite">
      {children}
    </AppText>
  );
}
