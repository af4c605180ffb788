import { Image } from "expo-image";
import { useAttachmentUri } from "@/hooks/useAttachmentUri";

// A square preview, decoded at its displayed size. It is not cached on disk, where a copy would
// outlive the attachment.
export function AttachmentThumbnail({ storageName, size }) {
  const uri = useAttachmentUri(storageName);
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={storageName}
      cachePolicy="memory"
      enforceEarlyResizing
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
