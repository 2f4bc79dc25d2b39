import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import MarkupCanvas from "../../../components/photos/MarkupCanvas";
import MarkupColorPicker from "../../../components/photos/MarkupColorPicker";
import MeasuredView from "../../../components/photos/MeasuredView";
import TextEntrySheet from "../../../components/photos/TextEntrySheet";
import ActionBar from "../../../components/photos/ActionBar";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Footer from "../../../components/ui/Footer";
import IconButton from "../../../components/ui/IconButton";
import SaveIndicator from "../../../components/ui/SaveIndicator";
import { LIMITS } from "../../../constants/catalog";
import { MARKUP_COLORS, MARKUP_TOOLS } from "../../../constants/photos";
import { useMarkupEditor } from "../../../hooks/photos/useMarkupEditor";
import { usePhoto } from "../../../hooks/photos/usePhotos";
import { useToast } from "../../../hooks/useToast";
import { createStyles, LAYOUT, SPACING } from "../../../styles/theme";
import { fitSize, getAspectRatio, getRotatedSize } from "../../../utils/imageFrame";
import {
  createStrokeShape,
  createTapShape,
  createTextShape,
  findShapeIndex,
  getMaxTextLength,
} from "../../../domain/photos/markup";
import { rotateShape } from "../../../domain/photos/photoRotation";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import RecordsFallback from "./RecordsFallback";

function MarkupEditor({ photo }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const showToast = useToast();
  const editor = useMarkupEditor(photo);
  const [tool, setTool] = useState(MARKUP_TOOLS[0]);
  const [color, setColor] = useState(MARKUP_COLORS[0].hex);
  const [textPoint, setTextPoint] = useState(null);
  const imageSize = getRotatedSize(photo);
  useScreenHeader({
    title: "Mark up",
    right: <SaveIndicator saveState={editor.saveState} onRetry={editor.retrySave} />,
  });

  function addShape(shape) {
    if (!shape) return;
    if (editor.markup.length < LIMITS.maxMarkupShapeCount) {
      editor.changeMarkup([...editor.markup, rotateShape(shape, -photo.rotationDeg)]);
    } else {
      showToast({ message: `A photo holds up to ${LIMITS.maxMarkupShapeCount} marks.` });
    }
  }

  function eraseShape(point) {
    const shapes = editor.markup.map((shape) => rotateShape(shape, photo.rotationDeg));
    const shapeIndex = findShapeIndex(shapes, point, imageSize);
    if (shapeIndex >= 0)
      editor.changeMarkup(editor.markup.filter((_, index) => index !== shapeIndex));
  }

  function handleTap(point) {
    if (tool.type === "text") {
      setTextPoint(point);
    } else if (tool.type === "erase") {
      eraseShape(point);
    } else if (tool.type !== "freehand") {
      addShape(createTapShape({ type: tool.type, color, point, size: imageSize }));
    }
  }

  function addText(text) {
    addShape(createTextShape({ text, color, point: textPoint }));
    setTextPoint(null);
  }

  return (
    <View style={styles.screen}>
      <AppText variant="small" color="textSecondary" isCentered style={styles.hint}>
        {tool.hint}
      </AppText>
      <MeasuredView testID="markup-stage" style={styles.stage}>
        {(size) => (
          <MarkupCanvas
            photo={photo}
            markup={editor.markup}
            size={fitSize(getAspectRatio(photo), size)}
            tool={tool.type}
            color={color}
            onStroke={(points) => addShape(createStrokeShape(tool.type, color, points))}
            onTap={handleTap}
          />
        )}
      </MeasuredView>
      <View style={[LAYOUT.contentWidth, styles.options]}>
        <MarkupColorPicker value={color} onChange={setColor} />
        <View style={LAYOUT.fill} />
        <IconButton
          icon="arrow-undo"
          label="Undo"
          color="text"
          isDisabled={!editor.canUndo}
          onPress={editor.undoChange}
        />
        <IconButton
          icon="arrow-redo"
          label="Redo"
          color="text"
          isDisabled={!editor.canRedo}
          onPress={editor.redoChange}
        />
      </View>
      <ActionBar
        isAboveFooter
        role="radiogroup"
        aria-label="Tool"
        actions={MARKUP_TOOLS.map((option) => ({
          label: option.label,
          icon: option.icon,
          isSelected: option === tool,
          onPress: () => setTool(option),
        }))}
      />
      <Footer>
        <ButtonRow>
          <Button
            variant="neutral"
            label="Clear all"
            isDisabled={editor.markup.length === 0}
            onPress={() => editor.changeMarkup([])}
          />
          <Button
            label="Done"
            isDisabled={editor.saveState === "failed"}
            onPress={navigation.goBack}
          />
        </ButtonRow>
      </Footer>
      {textPoint && (
        <TextEntrySheet
          title="Add text"
          label="Text on the photo"
          maxLength={getMaxTextLength(imageSize)}
          submitLabel="Add to photo"
          onSubmit={addText}
          onCancel={() => setTextPoint(null)}
        />
      )}
    </View>
  );
}

export default function PhotoMarkupScreen({ route }) {
  const photoQuery = usePhoto(route.params.photoId);
  return photoQuery.data ? (
    <MarkupEditor photo={photoQuery.data} />
  ) : (
    <RecordsFallback queries={[photoQuery]} />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  hint: { padding: SPACING.sm },
  stage: { flex: 1, alignItems: "center", justifyContent: "center" },
  options: { flexDirection: "row", paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
}));
