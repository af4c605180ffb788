import { useEffect } from "react";
import { useDevice } from "@/contexts/DeviceContext";

// Has VoiceOver read `text` whenever it appears or changes. iOS has no live regions.
export function useAnnouncement(text) {
  const { system } = useDevice();
  useEffect(() => {
    if (text) system.announceText(text);
  }, [system, text]);
}
