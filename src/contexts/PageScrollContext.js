import { createContext, useContext } from "react";

// Holds a ref to the enclosing page's ScrollView.
export const PageScrollContext = createContext(null);

export function usePageScrollRef() {
  return useContext(PageScrollContext);
}
