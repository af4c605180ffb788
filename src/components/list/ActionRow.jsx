import { StyleSheet } from "react-native";
import { joinLabels } from "@/utils/labels";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";
import { RowLayout } from "./RowLayout";

// A settings or menu row: an icon, a label with an optional description, and an optional current value.
export function ActionRow({
  icon,
  label,
  description,
  value,
  trailingIcon,
  isDestructive,
  ...rowProps
}) {
  return (
    <RowLayout
      isCompact
      accessible
      aria-label={rowProps.onPress && joinLabels([label, value])}
      accessibilityHint={rowProps.onPress && description}
      leading={icon && <AppIcon name={icon} color={isDestructive ? "danger" : "accent"} />}
      accessory={
        value ? (
          <AppText color="textMuted" style={styles.value}>
            {value}
          </AppText>
        ) : null
      }
      trailing={trailingIcon && <AppIcon name={trailingIcon} size={20} />}
      {...rowProps}
    >
      <AppText color={isDestructive ? "danger" : "text"}>{label}</AppText>
      {description ? (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      ) : null}
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
