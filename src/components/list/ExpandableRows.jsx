import { useState } from "react";
import { i18n } from "@/constants/i18n";
import { RowGroup } from "../themed/OutlinedCard";
import { ActionRow } from "./ActionRow";

const ROWS_PER_EXPANSION = 50;

// A card with the first `initialCount` of `rows`, and a button that reveals more.
export function ExpandableRows({ rows, initialCount, renderRow }) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <RowGroup>
      {rows.slice(0, visibleCount).map(renderRow)}
      {rows.length > visibleCount && (
        <ActionRow
          icon="chevron-down"
          label={i18n.t("common.showMore")}
          onPress={() => setVisibleCount(visibleCount + ROWS_PER_EXPANSION)}
        />
      )}
    </RowGroup>
  );
}
