import { useMemo } from "react";
import { View } from "react-native";
import { i18n } from "@/constants/i18n";
import { useFormField } from "@/hooks/forms/useFormField";
import { suggestTasks } from "@/rules/taskSuggestions";
import { getIntervalLabel } from "@/utils/labels";
import { ChipButton, ChipRow } from "../button/ChipButton";
import { AppText } from "../themed/AppText";

// Offers the usual tasks for `item`. One tap fills the title and the interval.
export function TaskSuggestions({ item, itemTasks }) {
  const title = useFormField("title");
  const intervalText = useFormField("intervalText");
  const intervalUnit = useFormField("intervalUnit");
  const suggestions = useMemo(
    () =>
      suggestTasks(
        item.name,
        itemTasks.map((task) => task.title),
      ),
    [item, itemTasks],
  );
  if (suggestions.length === 0) return null;

  function applySuggestion(suggestion) {
    title.setValue(suggestion.title);
    intervalText.setValue(String(suggestion.count));
    intervalUnit.setValue(suggestion.unit);
  }

  return (
    <View>
      <AppText variant="caption" color="textMuted">
        {i18n.t("taskEdit.suggestions")}
      </AppText>
      <ChipRow>
        {suggestions.map((suggestion) => (
          <ChipButton
            key={suggestion.title}
            label={suggestion.title}
            accessibilityHint={getIntervalLabel(suggestion)}
            onPress={() => applySuggestion(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
