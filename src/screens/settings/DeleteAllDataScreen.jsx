import { useState } from "react";
import { BackupFirstButton } from "@/components/backup/BackupFirstButton";
import { ActionButton } from "@/components/button/ActionButton";
import { OutlinedInput } from "@/components/input/OutlinedInput";
import { ModalPage } from "@/components/layout/ModalPage";
import { PageIntro } from "@/components/layout/PageIntro";
import { ModalQueryFallback } from "@/components/layout/QueryFallback";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { i18n } from "@/constants/i18n";
import { useDeleteAllDataMutation } from "@/hooks/queries/settings/useSettingsMutation";
import { useEntityCountsQuery } from "@/hooks/queries/settings/useSettingsQuery";
import { useScreenLinks } from "@/hooks/useScreenLinks";

const CONFIRMATION_WORD = "DELETE";

export function DeleteAllDataScreen() {
  const { returnToItems } = useScreenLinks();
  const [typedText, setTypedText] = useState("");
  const query = useEntityCountsQuery();
  const mutation = useDeleteAllDataMutation();
  const title = i18n.t("deleteAll.title");
  if (!query.isSuccess) return <ModalQueryFallback title={title} query={query} />;

  return (
    <ModalPage title={title}>
      <ScrollPage hasTextInputs>
        <PageIntro
          icon="trash-can-outline"
          color="danger"
          title={i18n.t("deleteAll.warningTitle")}
          text={i18n.t("deleteAll.warningText")}
        />
        <BackupFirstButton entityCounts={query.data} />
        <OutlinedInput
          label={i18n.t("deleteAll.typeToConfirm", { word: CONFIRMATION_WORD })}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ActionButton
          variant="destructive"
          label={title}
          disabled={typedText.trim() !== CONFIRMATION_WORD || mutation.isPending}
          onPress={() => mutation.mutate(undefined, { onSuccess: returnToItems })}
        />
      </ScrollPage>
    </ModalPage>
  );
}
