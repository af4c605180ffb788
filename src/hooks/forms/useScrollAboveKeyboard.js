import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import { usePageScrollRef } from "@/contexts/PageScrollContext";

// iOS scrolls only far enough to show the focused input, which leaves anything below it covered.
// While `isActive`, this scrolls a direct child of the page to the top. Returns its `onLayout`.
export function useScrollAboveKeyboard(isActive) {
  const scrollViewRef = usePageScrollRef();
  const offsetRef = useRef(0);

  useEffect(() => {
    if (!isActive) return undefined;
    const scrollToChild = () => scrollViewRef.current.scrollTo({ y: offsetRef.current });
    if (Keyboard.isVisible()) scrollToChild();
    const subscription = Keyboard.addListener("keyboardDidShow", scrollToChild);
    return () => subscription.remove();
  }, [isActive, scrollViewRef]);

  return function storeOffset({ nativeEvent }) {
    offsetRef.current = nativeEvent.layout.y;
  };
}
