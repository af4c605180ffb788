import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

// Returns navigation callbacks with stable identities, for memoized rows.
export function useScreenLinks() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openItem: (itemId) => navigation.navigate("ItemDetail", { itemId }),
      openTaskEdit: ({ id, itemId }) => navigation.navigate("TaskEdit", { itemId, taskId: id }),
      openCompletion: ({ id, itemId }) =>
        navigation.navigate("CompleteTask", { itemId, taskId: id }),
      openPostponement: ({ id, itemId }) =>
        navigation.navigate("PostponeTask", { itemId, taskId: id }),
      openPermissionExplainer: () => navigation.navigate("PermissionExplainer"),
      returnToItems: () => navigation.popTo("Tabs", { screen: "Items" }),
    }),
    [navigation],
  );
}
