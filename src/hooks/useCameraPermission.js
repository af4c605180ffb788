import { useEffect, useState } from "react";
import { useDevice } from "@/contexts/DeviceContext";

// Requests camera access. Returns null while the answer is pending, then whether it is granted.
// iOS relaunches the app when the user changes this permission, so one request is enough.
export function useCameraPermission() {
  const { scanner } = useDevice();
  const [isGranted, setIsGranted] = useState(null);
  useEffect(() => {
    scanner.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [scanner]);
  return isGranted;
}
