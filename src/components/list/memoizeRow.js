import { memo } from "react";
import { shallow } from "zustand/shallow";

// Like memo, but compares object props by their fields. When a write shifts the rows of a list,
// the refetch returns equal rows as new objects, which plain memo would render again.
export function memoizeRow(RowComponent) {
  return memo(RowComponent, (previousProps, nextProps) =>
    Object.keys({ ...previousProps, ...nextProps }).every((name) =>
      shallow(previousProps[name], nextProps[name]),
    ),
  );
}
