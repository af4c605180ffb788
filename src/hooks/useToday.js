import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useServiceContext } from "@/contexts/ServicesContext";
import { useLiveDataRefresh } from "./queries/useServiceMutation";

// Returns today's date. At midnight and on return to the foreground it also reconciles
// alerts, which re-reads the notification permission, and refreshes the screens.
export function useToday() {
  const context = useServiceContext();
  const refreshLiveData = useLiveDataRefresh();
  const [today, setToday] = useState(context.getToday);

  useEffect(() => {
    let knownDate = context.getToday();
    let timeoutId;

    function refreshApp() {
      knownDate = context.getToday();
      setToday(knownDate);
      context.alerts.reconcileAlerts();
      refreshLiveData();
    }

    // Checking at each minute boundary also catches a changed clock or time zone.
    function checkDate() {
      if (context.getToday() !== knownDate) refreshApp();
      timeoutId = setTimeout(checkDate, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }

    checkDate();
    const unsubscribe = context.device.system.onForeground(refreshApp);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [context, refreshLiveData]);

  return today;
}
