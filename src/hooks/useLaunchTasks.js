import { useServiceContext } from "@/contexts/ServicesContext";
import { deleteUnusedFiles } from "@/services/fileStorageService";

// Returns the function to call once the first screen has mounted, so that its query runs first.
export function useLaunchTasks() {
  const context = useServiceContext();
  return function runLaunchTasks() {
    context.device.system.hideSplashScreen();
    context.alerts.reconcileAlerts();
    deleteUnusedFiles(context);
  };
}
