import { StyleSheet, TextInput, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/sizes";
import { FONTS } from "@/constants/typography";
import { usePalette } from "@/contexts/AppearanceContext";
import { updateSearch, useSearchStore } from "@/hooks/store/useSearchStore";
import { ClearButton } from "../button/ClearButton";
import { ScanButton } from "../scanner/ScanButton";
import { AppIcon } from "../themed/AppIcon";

const MAX_QUERY_LENGTH = 200;

function setQuery(query) {
  updateSearch({ query: query.slice(0, MAX_QUERY_LENGTH) });
}

export function SearchField() {
  const palette = usePalette();
  const query = useSearchStore((state) => state.query);
  return (
    <View style={[styles.field, { backgroundColor: palette.recessed }]}>
      <AppIcon name="magnify" />
      <TextInput
        aria-label={i18n.t("search.fieldLabel")}
        placeholder={i18n.t("search.placeholder")}
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.accent}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="search"
        style={[styles.input, { color: palette.text }]}
      />
      {query ? (
        <ClearButton label={i18n.t("search.clearText")} onPress={() => setQuery("")} />
      ) : (
        <ScanButton onCodeAccepted={setQuery} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.page,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
