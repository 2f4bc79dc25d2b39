import { useState } from "react";
import { View } from "react-native";

/** A view whose `children` is a function of its `{width, height}`, called once that is known. */
export default function MeasuredView({ children, ...viewProps }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty size, which must not reset its content.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) {
      setSize({ width, height });
    }
  }

  return (
    <View onLayout={handleLayout} {...viewProps}>
      {size && children(size)}
    </View>
  );
}
