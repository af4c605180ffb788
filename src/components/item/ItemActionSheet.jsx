import { useNavigation } from "@react-navigation/native";
import { i18n } from "@/constants/i18n";
import { useArchiveItemMutation } from "@/hooks/queries/item/useItemMutation";
import { ActionSheet } from "../dialog/ActionSheet";

// The less frequent actions on an item.
export function ItemActionSheet({ overlay, item }) {
  const navigation = useNavigation();
  const archiveMutation = useArchiveItemMutation();
  const itemId = item.id;
  const actions = [
    {
      icon: "wrench-outline",
      label: i18n.t("history.logRepair"),
      onPress: () => navigation.navigate("RecordEdit", { itemId }),
    },
    {
      icon: "content-duplicate",
      label: i18n.t("itemDetail.duplicate"),
      onPress: () => navigation.navigate("ItemEdit", { itemId, isDuplicate: true }),
    },
    !item.archivedOn && {
      icon: "archive-outline",
      label: i18n.t("archive.archive"),
      description: i18n.t("archive.description"),
      onPress: () => archiveMutation.mutate({ itemId, isArchived: true }),
    },
  ];
  return <ActionSheet overlay={overlay} title={item.name} actions={actions} />;
}
