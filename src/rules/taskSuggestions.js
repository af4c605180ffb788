import { i18n } from "@/constants/i18n";
import { TASK_CATALOG } from "@/constants/taskCatalog";
import { containsPhrase, foldCase } from "./textFolding";

// Returns `{ title, count, unit }` for the usual tasks of `itemName`, minus `existingTitles`.
// The longest matching keyword wins, so "Pressure washer" does not get a washing machine's tasks.
export function suggestTasks(itemName, existingTitles) {
  const [bestMatch] = TASK_CATALOG.flatMap(({ keywords, tasks }) =>
    keywords
      .filter((keyword) => containsPhrase(itemName, keyword))
      .map((keyword) => ({ keyword, tasks })),
  ).sort((first, second) => second.keyword.length - first.keyword.length);

  const existingKeys = new Set(existingTitles.map(foldCase));
  return Object.entries(bestMatch?.tasks ?? {})
    .map(([titleKey, [count, unit]]) => ({ title: i18n.t(`taskCatalog.${titleKey}`), count, unit }))
    .filter(({ title }) => !existingKeys.has(foldCase(title)));
}
