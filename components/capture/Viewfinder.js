import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { createStyles, RADII, SPACING } from "../../styles/theme";
import IconButton from "../ui/IconButton";
import BeforePhotoOverlay from "./BeforePhotoOverlay";

// The camera's zoom is a fraction of each device's own range, whose upper part is only blur.
const MAX_ZOOM = 0.625;
const ZOOM_STEP = 0.125;
const ZOOM_PER_PINCH_DOUBLING = 0.15;

const clampZoom = (zoom) => Math.min(Math.max(zoom, 0), MAX_ZOOM);

/**
 * The camera preview with its zoom and overlay controls. `stamp`, `notices` and the optional
 * `extraControl` are elements.
 */
export default function Viewfinder({
  CameraView,
  cameraRef,
  flash,
  beforePhoto,
  onChangeIsReady,
  onError,
  stamp,
  notices,
  extraControl,
}) {
  const styles = useStyles();
  const [zoom, setZoom] = useState(0);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);

  useEffect(() => () => onChangeIsReady(false), [onChangeIsReady]);

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          setZoom((current) =>
            clampZoom(current + Math.log2(scaleChange) * ZOOM_PER_PINCH_DOUBLING),
          ),
        ),
    [],
  );

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          flash={flash}
          zoom={zoom}
          onCameraReady={() => onChangeIsReady(true)}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
        {beforePhoto?.thumbnailSource && isOverlayVisible && (
          <BeforePhotoOverlay photo={beforePhoto} />
        )}
        {notices}
        <View style={styles.controls}>
          {extraControl}
          {beforePhoto?.thumbnailSource && (
            <IconButton
              icon={isOverlayVisible ? "layers" : "layers-outline"}
              label={isOverlayVisible ? "Hide earlier photo" : "Show earlier photo"}
              color={isOverlayVisible ? "accent" : "white"}
              size={22}
              onPress={() => setIsOverlayVisible(!isOverlayVisible)}
            />
          )}
          <IconButton
            icon="remove"
            label="Zoom out"
            color="white"
            isDisabled={zoom === 0}
            onPress={() => setZoom(clampZoom(zoom - ZOOM_STEP))}
          />
          <IconButton
            icon="add"
            label="Zoom in"
            color="white"
            isDisabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(clampZoom(zoom + ZOOM_STEP))}
          />
        </View>
        {stamp}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: colors.background,
  },
  controls: {
    zIndex: 1,
    flexDirection: "row",
    alignSelf: "flex-end",
    marginTop: "auto",
    marginRight: SPACING.md,
    // Over the stamp's gradient, which starts above its text.
    marginBottom: -SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.photoOverlay,
  },
}));
