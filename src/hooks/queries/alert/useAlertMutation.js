import { useActionMutation } from "../useServiceMutation";

export function useRequestPermissionMutation() {
  return useActionMutation((context) => context.alerts.requestPermission(), {
    fallbackErrorCode: "permissionRequestFailed",
  });
}

export function useRetryAlertsMutation() {
  return useActionMutation((context) => context.alerts.reconcileAlerts());
}
