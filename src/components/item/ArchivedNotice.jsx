import { i18n } from "@/constants/i18n";
import { useFormatters } from "@/contexts/ServicesContext";
import { useArchiveItemMutation } from "@/hooks/queries/item/useItemMutation";
import { Notice } from "../themed/Notice";

export function ArchivedNotice({ item }) {
  const { formatCalendarDate } = useFormatters();
  const archiveMutation = useArchiveItemMutation();
  return (
    <Notice
      icon="archive-outline"
      color="accent"
      title={i18n.t("archive.archivedOn", { date: formatCalendarDate(item.archivedOn) })}
      text={i18n.t("archive.explanation")}
      action={{
        label: i18n.t("archive.bringBack"),
        onPress: () => archiveMutation.mutate({ itemId: item.id, isArchived: false }),
      }}
    />
  );
}
