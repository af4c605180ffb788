import { Image } from "expo-image";
import { TILE_SIZE } from "@/constants/sizes";
import { useAttachmentUri } from "@/hooks/useAttachmentUri";

// A square preview. In list rows it is decoded at its displayed size, which is cheaper but softer.
// It is not cached on disk, where a copy would outlive the attachment.
export function AttachmentThumbnail({ storageName, size }) {
  const uri = useAttachmentUri(storageName);
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={storageName}
      cachePolicy="memory"
      enforceEarlyResizing={size === TILE_SIZE.row}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
