import { View } from "react-native";

import { LIMITS } from "../../constants/catalog";
import { createStyles, LAYOUT, SIZES, SPACING } from "../../styles/theme";
import TextField from "../form/TextField";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import SegmentedControl from "../ui/SegmentedControl";

const READER_OPTIONS = [
  { value: false, label: "Everyone", icon: "people-outline" },
  { value: true, label: "Team only", icon: "lock-closed", tone: "warning" },
];

/** `onChange` receives `{text}` or `{isInternal}`. */
export default function CommentComposer({
  text,
  isInternal,
  canChooseReaders,
  readersNote,
  onChange,
  onSend,
}) {
  const styles = useStyles();
  return (
    <>
      {canChooseReaders && (
        <SegmentedControl
          label="Who will read it"
          options={READER_OPTIONS}
          value={isInternal}
          onChange={(value) => onChange({ isInternal: value })}
        />
      )}
      <AppText
        variant="caption"
        color={isInternal ? "warning" : "textSecondary"}
        aria-live="polite"
      >
        {readersNote}
      </AppText>
      <View style={styles.row}>
        <TextField
          aria-label="Comment"
          placeholder={isInternal ? "Write an internal note" : "Write a comment"}
          multiline
          value={text}
          onChangeText={(value) => onChange({ text: value })}
          maxLength={LIMITS.maxCommentLength}
          style={LAYOUT.fill}
          inputStyle={[styles.input, isInternal && styles.internalInput]}
        />
        <Button label="Send" isDisabled={text.trim() === ""} onPress={onSend} />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  input: { minHeight: SIZES.button, maxHeight: 140 },
  internalInput: { backgroundColor: colors.warningTint },
}));
