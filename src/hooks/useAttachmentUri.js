import { useMemo } from "react";
import { useDevice } from "@/contexts/DeviceContext";
import { getStoragePath } from "@/rules/attachments";

export function useAttachmentUri(storageName) {
  const { files } = useDevice();
  return useMemo(() => files.getUri(getStoragePath(storageName)), [files, storageName]);
}
