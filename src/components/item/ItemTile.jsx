import { memo } from "react";
import { getCategoryGlyph } from "@/constants/categoryIcons";
import { TILE_SIZE } from "@/constants/sizes";
import { AttachmentThumbnail } from "../attachment/AttachmentThumbnail";
import { IconTile } from "../themed/IconTile";

// The item's photo, or its category's icon when it has none.
export const ItemTile = memo(function ItemTile({ photoName, categoryIcon, size = TILE_SIZE.row }) {
  return photoName ? (
    <AttachmentThumbnail storageName={photoName} size={size} />
  ) : (
    <IconTile icon={getCategoryGlyph(categoryIcon)} size={size} />
  );
});
