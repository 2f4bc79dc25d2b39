import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import TextEntrySheet from "../../../components/photos/TextEntrySheet";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import { useIsTextOversized } from "../../../components/ui/useIsTextOversized";
import { LIMITS } from "../../../constants/catalog";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { useToast } from "../../../hooks/useToast";
import { LAYOUT, SIZES } from "../../../styles/theme";
import { getErrorMessage } from "../../../domain/errorMessages";
import { logError } from "../../../utils/errorLog";

export default function PhotoCaption({ photo, isReadOnly }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { setCaption } = usePhotoActions();
  // The caption as it was when the sheet opened, or null while the sheet is closed.
  const [baseCaption, setBaseCaption] = useState(null);
  const [unsavedCaption, setUnsavedCaption] = useState(null);
  const isTextOversized = useIsTextOversized();
  const rowStyle = [LAYOUT.row, styles.caption, isTextOversized && styles.fullWidth];

  async function saveCaption(caption) {
    setBaseCaption(null);
    try {
      const isConflict = await setCaption(photo.id, { before: baseCaption, after: caption });
      setUnsavedCaption(null);
      if (isConflict) navigation.navigate("Conflict", { conflictId: photo.id });
    } catch (error) {
      logError("save caption", error);
      setUnsavedCaption(caption);
      showToast({ message: `The caption wasn't saved. ${getErrorMessage(error)}` });
    }
  }

  if (isReadOnly) {
    return (
      <View style={rowStyle}>
        <AppText
          variant="heading"
          color={photo.caption ? "text" : "textSecondary"}
          style={LAYOUT.shrink}
        >
          {photo.caption || "No caption"}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={photo.caption ? `Edit caption: ${photo.caption}` : "Add a caption"}
        onPress={() => setBaseCaption(photo.caption)}
        style={rowStyle}
      >
        <AppText variant="heading" color={photo.caption ? "text" : "link"} style={LAYOUT.shrink}>
          {photo.caption || "Add a caption"}
        </AppText>
        <Icon name="create-outline" size={18} color="link" />
      </Touchable>
      {baseCaption !== null && (
        <TextEntrySheet
          title="Caption"
          label="What does this photo show?"
          multiline
          maxLength={LIMITS.maxCaptionLength}
          initialText={unsavedCaption ?? baseCaption}
          submitLabel="Save caption"
          onSubmit={saveCaption}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexBasis: 0, minHeight: SIZES.touchTarget },
  // The upload badge wraps to the next line.
  fullWidth: { flexBasis: "100%" },
});
