import { Image } from "expo-image";
import { PixelRatio, StyleSheet, Text, View } from "react-native";

import { createStyles, FONTS } from "../../styles/theme";
import { getStampLines } from "../../domain/photos/formatPhoto";
import { fitSize, getAspectRatio } from "../../utils/imageFrame";
import MarkupLayer from "./MarkupLayer";
import RotatedView from "./RotatedView";

const MAX_SIDE_PX = 2600;
const FONT_SIZE_RATIO = 0.025;
const LABEL_SCALE = 2;

function Panel({ photo, source, label, height, project, units, onDisplay, onError }) {
  const styles = useStyles();
  const width = height * getAspectRatio(photo);
  const fontSize = FONT_SIZE_RATIO * Math.min(width, height);
  const lines = [...(label ? [label] : []), ...getStampLines(photo, project, units)];

  return (
    <View style={{ width }}>
      <View style={{ width, height }}>
        <RotatedView rotationDeg={photo.rotationDeg}>
          <Image
            key={source.uri}
            testID="stamped-copy-image"
            accessibilityLabel=""
            source={source}
            contentFit="contain"
            // A second panel lies outside the screen, where a lazy image never loads.
            loading="eager"
            onDisplay={onDisplay}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </RotatedView>
        <MarkupLayer markup={photo.markup} photo={photo} />
      </View>
      <View style={{ padding: 0.7 * fontSize }}>
        {lines.map((line, index) => {
          const lineSize = label && index === 0 ? LABEL_SCALE * fontSize : fontSize;
          return (
            <Text
              key={index}
              allowFontScaling={false}
              style={[
                styles.line,
                index === 0 && styles.title,
                { fontSize: lineSize, lineHeight: 1.35 * lineSize },
              ]}
            >
              {line}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

/**
 * The view from which a stamped copy is captured: `panels`, each `{photo, source, label?}`, side by
 * side with their stamps below. It has one device pixel per image pixel, so it is larger than the
 * screen: mount it behind an opaque view.
 */
export default function StampedCopyCanvas({ ref, panels, project, units, onDisplay, onError }) {
  const styles = useStyles();
  const aspectRatio = panels.reduce((sum, { photo }) => sum + getAspectRatio(photo), 0);
  const sourceSidePx = panels.reduce(
    (sum, { photo }) => sum + (Math.max(photo.width, photo.height) || MAX_SIDE_PX),
    0,
  );
  const side = Math.min(MAX_SIDE_PX, sourceSidePx) / PixelRatio.get();
  const { width, height } = fitSize(aspectRatio, { width: side, height: side });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View ref={ref} collapsable={false} style={[styles.canvas, { width }]}>
        {panels.map((panel, index) => (
          <Panel
            key={index}
            {...panel}
            height={height}
            project={project}
            units={units}
            onDisplay={() => onDisplay(index)}
            onError={() => onError(panel.photo)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { overflow: "hidden", pointerEvents: "none" },
  canvas: { position: "absolute", flexDirection: "row", backgroundColor: colors.navy },
  line: { fontFamily: FONTS.regular, color: colors.white },
  title: { fontFamily: FONTS.bold },
}));
