import { createContext, useContext } from "react";

// Holds the device that the entry point passed to <App>.
export const DeviceContext = createContext(null);

export function useDevice() {
  return useContext(DeviceContext);
}
