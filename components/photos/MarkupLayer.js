import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect, Text } from "react-native-svg";

import { FONTS, PALETTES } from "../../styles/theme";
import { fitSize, getAspectRatio } from "../../utils/imageFrame";
import { buildShapePath, getMarkupMetrics, layOutText } from "../../domain/photos/markup";
import { rotateRegion, rotateShape } from "../../domain/photos/photoRotation";

const VIEW_BOX = { width: 1000, height: 1000 };
// Drawn on a photo, so these do not follow the colour scheme.
const { ai: REGION_COLOR, black: TEXT_OUTLINE_COLOR, white: REGION_OUTLINE_COLOR } = PALETTES.light;

function MarkupText({ shape, size }) {
  const { strokeWidth } = getMarkupMetrics(size);
  const { x, y, fontSize } = layOutText(shape, size);
  const textProps = { x, y, fontSize, fontFamily: FONTS.bold };
  return (
    <>
      <Text {...textProps} stroke={TEXT_OUTLINE_COLOR} strokeWidth={strokeWidth / 2}>
        {shape.text}
      </Text>
      <Text {...textProps} fill={shape.color}>
        {shape.text}
      </Text>
    </>
  );
}

function RegionBox({ region, size }) {
  const { strokeWidth } = getMarkupMetrics(size);
  const rectProps = {
    x: region.x * size.width,
    y: region.y * size.height,
    width: region.w * size.width,
    height: region.h * size.height,
    rx: strokeWidth,
  };
  return (
    <>
      <Rect {...rectProps} stroke={REGION_OUTLINE_COLOR} strokeWidth={strokeWidth * 1.75} />
      <Rect {...rectProps} stroke={REGION_COLOR} testID="ai-region" />
    </>
  );
}

/**
 * Draws `markup` and an AI `region` over the rotated `photo`. It scales like an image with
 * contentFit "contain", so the two coincide in a parent of any shape.
 */
export default function MarkupLayer({ markup, region, photo }) {
  if (markup.length === 0 && !region) return null;

  const size = fitSize(getAspectRatio(photo), VIEW_BOX);
  const shapes = markup.map((shape) => rotateShape(shape, photo.rotationDeg));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <G
          fill="none"
          strokeWidth={getMarkupMetrics(size).strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {region && <RegionBox region={rotateRegion(region, photo.rotationDeg)} size={size} />}
          {shapes.map((shape, index) => (
            <G key={index} testID={`markup-${shape.type}`}>
              {shape.type === "text" ? (
                <MarkupText shape={shape} size={size} />
              ) : (
                <Path d={buildShapePath(shape, size)} stroke={shape.color} />
              )}
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
});
