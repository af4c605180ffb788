import { createContext, useContext } from "react";

// Holds the result of createServiceContext.
export const ServicesContext = createContext(null);

export function useServiceContext() {
  return useContext(ServicesContext);
}

export function useFormatters() {
  return useServiceContext().formatters;
}
