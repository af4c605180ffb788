import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/sizes";
import { joinLabels } from "@/utils/labels";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";
import { FieldFrame } from "./FieldFrame";

// A field that shows `valueText` and calls `onPress` to change it.
export function SelectField({
  label,
  valueText,
  icon = "chevron-down",
  color = "text",
  ...frameProps
}) {
  return (
    <FieldFrame label={label} aria-label={joinLabels([label, valueText])} {...frameProps}>
      <AppText color={color} style={styles.value}>
        {valueText}
      </AppText>
      <View style={styles.icon}>
        <AppIcon name={icon} color={color} size={20} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  icon: { paddingLeft: SPACING.sm, paddingRight: SPACING.md },
});
