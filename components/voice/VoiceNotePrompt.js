import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";

/** A line under a voice note's player that says what to do, with the button that does it. */
export default function VoiceNotePrompt({ message, color = "warning", actionLabel, onAction }) {
  return (
    <View style={styles.row}>
      <AppText variant="small" color={color} style={styles.message}>
        {message}
      </AppText>
      <Button variant="plain" label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: SPACING.card,
    paddingRight: 2,
  },
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
});
