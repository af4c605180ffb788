import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/sizes";
import { useActiveField } from "@/contexts/ActiveFieldContext";
import { useFormField } from "@/hooks/forms/useFormField";
import { useScrollAboveKeyboard } from "@/hooks/forms/useScrollAboveKeyboard";
import { useUsedValuesQuery } from "@/hooks/queries/search/useSearchQuery";
import { foldText } from "@/rules/textFolding";
import { ActionRow } from "../list/ActionRow";
import { RowGroup } from "../themed/OutlinedCard";
import { TextField } from "./TextField";

const MAX_SUGGESTIONS = 3;

function SuggestionList({ name }) {
  const { value, setValue } = useFormField(name);
  const { data: usedValues } = useUsedValuesQuery(name);
  const suggestions = useMemo(() => {
    if (!usedValues || usedValues.includes(value)) return [];
    const typedText = foldText(value.trim());
    return usedValues
      .filter((usedValue) => foldText(usedValue).includes(typedText))
      .slice(0, MAX_SUGGESTIONS);
  }, [usedValues, value]);

  if (suggestions.length === 0) return null;
  return (
    <RowGroup style={styles.list}>
      {suggestions.map((suggestion) => (
        <ActionRow
          key={suggestion}
          icon="history"
          label={suggestion}
          onPress={() => setValue(suggestion)}
        />
      ))}
    </RowGroup>
  );
}

// A text field that offers the values which other items have in the column `name`.
export function SuggestionField({ name, label }) {
  const [activeField] = useActiveField();
  const isActive = activeField === name;
  const handleLayout = useScrollAboveKeyboard(isActive);
  return (
    <View onLayout={handleLayout}>
      <TextField name={name} label={label} autoCapitalize="sentences" />
      {isActive && <SuggestionList name={name} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.xs },
});
