import { useQueryClient } from "@tanstack/react-query";
import { i18n } from "@/constants/i18n";
import { useMessages } from "@/contexts/MessageContext";
import { AppError } from "@/errors/AppError";
import { deleteAllData } from "@/services/dataDeletionService";
import { savePreferences } from "@/services/preferencesService";
import { resetScreenState } from "../../store/resetScreenState";
import { QUERY_KEYS } from "../queryKeys";
import { useActionMutation, useFormMutation } from "../useServiceMutation";

// Updates the cache first, since a native switch snaps back while its value prop is unchanged.
// The refresh after the write restores the stored value if it failed.
export function usePreferenceMutation() {
  const queryClient = useQueryClient();
  return useActionMutation(savePreferences, {
    onMutate(changes) {
      queryClient.setQueryData(QUERY_KEYS.settings, (settings) => ({ ...settings, ...changes }));
    },
  });
}

export function usePreferenceFormMutation() {
  return useFormMutation(savePreferences);
}

export function useDeleteAllDataMutation() {
  const { showMessage, showError } = useMessages();
  return useActionMutation(deleteAllData, {
    onSuccess({ isComplete }) {
      resetScreenState();
      if (isComplete) showMessage(i18n.t("deleteAll.confirmation"));
      else showError(new AppError("cleanupIncomplete"));
    },
  });
}
