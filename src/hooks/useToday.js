import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useServiceContext } from "@/contexts/ServicesContext";
import { useLiveDataRefresh } from "./queries/useServiceMutation";

// Returns today's date. At midnight, after an alert fires and on return to the foreground, it also
// reconciles alerts, which re-reads the notification permission, and refreshes the screens.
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
    function scheduleClockCheck() {
      timeoutId = setTimeout(
        checkClock,
        millisecondsInMinute - (Date.now() % millisecondsInMinute),
      );
    }

    async function checkClock() {
      scheduleClockCheck();
      const { firstFireAt } = await context.alerts.getAlertStatus();
      // The comparison is strict, so an alert is not cancelled in the minute of its delivery.
      const hasAlertFired =
        Boolean(firstFireAt) && firstFireAt < context.device.clock.getLocalTime();
      if (hasAlertFired || context.getToday() !== knownDate) refreshApp();
    }

    scheduleClockCheck();
    const unsubscribe = context.device.system.onForeground(refreshApp);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [context, refreshLiveData]);

  return today;
}
