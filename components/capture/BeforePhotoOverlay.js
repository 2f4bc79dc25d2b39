import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getAspectRatio } from "../../utils/imageFrame";
import PhotoImage from "../photos/PhotoImage";

const IMAGE_PROPS = { accessibilityLabel: "Earlier photo", contentFit: "cover" };

/**
 * A translucent earlier photo over the viewfinder. If its orientation differs from the
 * viewfinder's, it is drawn sideways, to match once the user turns the phone.
 */
export default function BeforePhotoOverlay({ photo }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const isPhotoLandscape = getAspectRatio(photo) > 1;
  const isFrameLandscape = frame.width > frame.height;
  const imageStyle =
    isPhotoLandscape === isFrameLandscape
      ? { width: frame.width, height: frame.height }
      : { width: frame.height, height: frame.width, transform: [{ rotate: "90deg" }] };

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      <View style={imageStyle}>
        <PhotoImage
          source={photo.previewSource ?? photo.thumbnailSource}
          // Offline, the thumbnail may be all that is cached of a colleague's photo.
          fallback={<PhotoImage source={photo.thumbnailSource} {...IMAGE_PROPS} />}
          {...IMAGE_PROPS}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", opacity: 0.45, pointerEvents: "none" },
});
