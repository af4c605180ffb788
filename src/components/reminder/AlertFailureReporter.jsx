import { useEffect } from "react";
import { useMessages } from "@/contexts/MessageContext";
import { AppError } from "@/errors/AppError";
import { useAlertStatus } from "@/hooks/queries/alert/useAlertQuery";

// Shows a message, on whichever screen is open, when scheduling starts to fail.
export function AlertFailureReporter() {
  const hasFailed = useAlertStatus()?.hasFailed;
  const { showError } = useMessages();
  useEffect(() => {
    if (hasFailed) showError(new AppError("schedulingFailed"));
  }, [hasFailed, showError]);
  return null;
}
