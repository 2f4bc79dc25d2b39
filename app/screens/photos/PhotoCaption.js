import { useState } from "react";
import { StyleSheet, View } from "react-native";

import TextEntrySheet from "../../../components/photos/TextEntrySheet";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import { LIMITS } from "../../../constants/catalog";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { useToast } from "../../../hooks/useToast";
import { LAYOUT, SIZES } from "../../../styles/theme";
import { getErrorMessage } from "../../../domain/errorMessages";
import { logError } from "../../../utils/errorLog";

export default function PhotoCaption({ photo, isReadOnly }) {
  const showToast = useToast();
  const { setCaption } = usePhotoActions();
  const [isEditing, setIsEditing] = useState(false);
  const [unsavedCaption, setUnsavedCaption] = useState(null);

  async function saveCaption(caption) {
    setIsEditing(false);
    try {
      await setCaption(photo.id, caption);
      setUnsavedCaption(null);
    } catch (error) {
      logError("save caption", error);
      setUnsavedCaption(caption);
      showToast({ message: `The caption wasn't saved. ${getErrorMessage(error)}` });
    }
  }

  if (isReadOnly) {
    return (
      <View style={[LAYOUT.row, styles.caption]}>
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
        onPress={() => setIsEditing(true)}
        style={[LAYOUT.row, styles.caption]}
      >
        <AppText variant="heading" color={photo.caption ? "text" : "link"} style={LAYOUT.shrink}>
          {photo.caption || "Add a caption"}
        </AppText>
        <Icon name="create-outline" size={18} color="link" />
      </Touchable>
      {isEditing && (
        <TextEntrySheet
          title="Caption"
          label="What does this photo show?"
          multiline
          maxLength={LIMITS.maxCaptionLength}
          initialText={unsavedCaption ?? photo.caption}
          submitLabel="Save caption"
          onSubmit={saveCaption}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, minHeight: SIZES.touchTarget },
});
