import { StyleSheet, View } from "react-native";
import { CATEGORY_GLYPHS, DEFAULT_CATEGORY_ICON } from "@/constants/categoryIcons";
import { i18n } from "@/constants/i18n";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { useFormField } from "@/hooks/forms/useFormField";
import { Tappable } from "../button/Tappable";
import { PageSection } from "../layout/PageSection";
import { AppIcon } from "../themed/AppIcon";

// A grid that edits the form field `icon`.
export function CategoryIconField() {
  const palette = usePalette();
  const { value, setValue } = useFormField("icon");
  return (
    <PageSection title={i18n.t("categories.icon")}>
      <View role="radiogroup" aria-label={i18n.t("categories.icon")} style={styles.grid}>
        {[...CATEGORY_GLYPHS].map(([icon, glyph]) => {
          const isChecked = icon === (value ?? DEFAULT_CATEGORY_ICON);
          return (
            <Tappable
              key={icon}
              role="radio"
              aria-label={i18n.t(`categories.icons.${icon}`)}
              aria-checked={isChecked}
              onPress={() => setValue(icon)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.tile,
                  { backgroundColor: isChecked ? palette.accent : palette.recessed },
                ]}
              >
                <AppIcon name={glyph} color={isChecked ? "textOnFill" : "text"} size={24} />
              </View>
            </Tappable>
          );
        })}
      </View>
    </PageSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.xs },
  cell: { width: "16.66%", aspectRatio: 1, padding: SPACING.xs },
  tile: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.control },
});
