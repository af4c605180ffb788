import { createContext, useContext, useState } from "react";

const ActiveFieldContext = createContext(null);

export function ActiveFieldProvider({ children }) {
  const state = useState(null);
  return <ActiveFieldContext value={state}>{children}</ActiveFieldContext>;
}

// Returns `[name, setName]` for the form's most recently focused text field.
export function useActiveField() {
  return useContext(ActiveFieldContext);
}
