import { Image } from "expo-image";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

const MAX_PINCH_SCALE = 6;
const MAGNIFIED_SCALE = 2.5;

// An image with native pinch zoom. `isMagnified` enlarges it for users who cannot pinch.
export function ZoomableImage({ uri, label, isMagnified }) {
  const scrollViewRef = useRef(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const scale = isMagnified ? MAGNIFIED_SCALE : 1;
  const size = { width: viewport.width * scale, height: viewport.height * scale };

  function scrollToCenter() {
    scrollViewRef.current.scrollTo({
      x: (size.width - viewport.width) / 2,
      y: (size.height - viewport.height) / 2,
      animated: false,
    });
  }

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      {/* The key resets the pinch scale whenever the magnification is toggled. */}
      <ScrollView
        key={scale}
        ref={scrollViewRef}
        onContentSizeChange={scrollToCenter}
        maximumZoomScale={MAX_PINCH_SCALE}
        contentContainerStyle={size}
      >
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={size}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
