import { createContext, useContext } from "react";

// Holds `{ today, expiringRange }`, which change at midnight and with the "expiring soon" setting.
export const CalendarContext = createContext(null);

export function useCalendar() {
  return useContext(CalendarContext);
}
