import { previewRestore, readBackupFile } from "@/services/restoreService";
import { QUERY_KEYS } from "../queryKeys";
import { useProgressQuery } from "../useServiceQuery";

export function useRestorePreviewQuery(path) {
  return useProgressQuery([...QUERY_KEYS.restorePreview, path], async (context, jobOptions) => {
    const backup = await readBackupFile(context, path, jobOptions);
    return { backup, ...(await previewRestore(context, backup)) };
  });
}
