import { Image } from "expo-image";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import RotatedView from "./RotatedView";

const RETRY_DELAY_MS = 8000;

/**
 * An image that fills its parent, turned by `source.rotationDeg`. After a failed load it shows
 * `fallback` and retries.
 */
export default function PhotoImage({ source, fallback = null, style, ...imageProps }) {
  const { uri, headers, rotationDeg } = source;
  // Each query result has new source objects, and a new object would reload the image.
  const stableSource = useMemo(() => ({ uri, headers }), [uri, headers]);
  const [failure, setFailure] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const currentFailure = failure?.uri === uri ? failure : null;

  useEffect(() => {
    if (!currentFailure) return undefined;
    const timer = setTimeout(() => setAttemptCount((count) => count + 1), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currentFailure]);

  return (
    <>
      <RotatedView rotationDeg={rotationDeg}>
        <Image
          key={attemptCount}
          accessibilityLabel=""
          source={stableSource}
          cachePolicy="memory-disk"
          onError={() => setFailure({ uri })}
          onLoad={() => setFailure(null)}
          style={[StyleSheet.absoluteFill, styles.image, style]}
          {...imageProps}
        />
      </RotatedView>
      {currentFailure && fallback}
    </>
  );
}

const styles = StyleSheet.create({
  image: { pointerEvents: "none" },
});
