import { StyleSheet } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING, TILE_SIZE } from "@/constants/sizes";
import { getStorageName, isPdfAttachment } from "@/rules/attachments";
import { joinLabels } from "@/utils/labels";
import { Tappable } from "../button/Tappable";
import { AppText } from "../themed/AppText";
import { IconTile } from "../themed/IconTile";
import { AttachmentThumbnail } from "./AttachmentThumbnail";

export function AttachmentTile({ attachment, onPress }) {
  const kindLabel = i18n.t(`attachments.kinds.${attachment.kind}`);
  const isPdf = isPdfAttachment(attachment);
  return (
    <Tappable
      aria-label={joinLabels([kindLabel, attachment.fileName])}
      onPress={onPress}
      style={styles.tile}
    >
      {isPdf ? (
        <IconTile icon="file-document-outline" size={TILE_SIZE.attachment} />
      ) : (
        <AttachmentThumbnail storageName={getStorageName(attachment)} size={TILE_SIZE.attachment} />
      )}
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        style={isPdf && styles.fileName}
      >
        {isPdf ? attachment.fileName : kindLabel}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: SPACING.xs },
  fileName: { maxWidth: TILE_SIZE.attachment },
});
