import { QUERY_KEYS } from "../queryKeys";
import { useServiceQuery } from "../useServiceQuery";

function getAlertStatus(context) {
  return context.alerts.getAlertStatus();
}

// Returns the reconciler's latest status, or undefined until its first run ends.
export function useAlertStatus() {
  return useServiceQuery(QUERY_KEYS.alertStatus, getAlertStatus).data;
}
