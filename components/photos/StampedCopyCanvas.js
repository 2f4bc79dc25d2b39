import { Image } from "expo-image";
import { PixelRatio, StyleSheet, Text, View } from "react-native";

import { createStyles, FONTS } from "../../styles/theme";
import { getStampLines } from "../../domain/photos/formatPhoto";
import { fitSize, getAspectRatio } from "../../utils/imageFrame";
import MarkupLayer from "./MarkupLayer";
import RotatedView from "./RotatedView";

const MAX_SIDE_PX = 2600;
const FONT_SIZE_RATIO = 0.025;

/**
 * The view from which a stamped copy is captured, with the stamp below the image of `source`. It has
 * one device pixel per image pixel, so it is larger than the screen: mount it behind an opaque view.
 */
export default function StampedCopyCanvas({
  ref,
  photo,
  source,
  project,
  units,
  onDisplay,
  onError,
}) {
  const styles = useStyles();
  const aspectRatio = getAspectRatio(photo);
  const sidePx = Math.min(MAX_SIDE_PX, Math.max(photo.width, photo.height) || MAX_SIDE_PX);
  const side = sidePx / PixelRatio.get();
  const size = fitSize(aspectRatio, { width: side, height: side });
  const fontSize = FONT_SIZE_RATIO * Math.min(size.width, size.height);
  const padding = 0.7 * fontSize;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View ref={ref} collapsable={false} style={[styles.canvas, { width: size.width }]}>
        <View style={size}>
          <RotatedView rotationDeg={photo.rotationDeg}>
            <Image
              key={source.uri}
              testID="stamped-copy-image"
              accessibilityLabel=""
              source={source}
              contentFit="contain"
              onDisplay={onDisplay}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </RotatedView>
          <MarkupLayer markup={photo.markup} photo={photo} />
        </View>
        <View style={{ padding }}>
          {getStampLines(photo, project, units).map((line, index) => (
            <Text
              key={index}
              allowFontScaling={false}
              style={[
                styles.line,
                index === 0 && styles.title,
                { fontSize, lineHeight: 1.35 * fontSize },
              ]}
            >
              {line}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { overflow: "hidden", pointerEvents: "none" },
  canvas: { position: "absolute", backgroundColor: colors.navy },
  line: { fontFamily: FONTS.regular, color: colors.white },
  title: { fontFamily: FONTS.bold },
}));
