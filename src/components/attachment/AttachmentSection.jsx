import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { MAX_ATTACHMENT_MEGABYTES } from "@/constants/limits";
import { SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { useDevice } from "@/contexts/DeviceContext";
import { useAddAttachmentMutation } from "@/hooks/queries/attachment/useAttachmentMutation";
import { useOverlay } from "@/hooks/useOverlay";
import { ChipButton, ChipRow } from "../button/ChipButton";
import { ActionSheet } from "../dialog/ActionSheet";
import { ConfirmDialog } from "../dialog/ConfirmDialog";
import { PageSection } from "../layout/PageSection";
import { AttachmentTile } from "./AttachmentTile";

const SOURCES_BY_KIND = {
  photo: ["camera", "library"],
  receipt: ["camera", "library", "files"],
  document: ["files"],
};
const SOURCE_ICONS = {
  camera: "camera-outline",
  library: "image-multiple-outline",
  files: "folder-outline",
};

export function AttachmentSection({ itemId, attachments }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const { system } = useDevice();
  const sourceSheet = useOverlay();
  const cameraDialog = useOverlay();
  const addMutation = useAddAttachmentMutation(cameraDialog.openOverlay);

  function startAdding(kind) {
    const sources = SOURCES_BY_KIND[kind];
    if (sources.length > 1) sourceSheet.openOverlay(kind);
    else addMutation.mutate({ itemId, kind, source: sources[0] });
  }

  const sheetKind = sourceSheet.subject ?? "photo";
  const sourceActions = SOURCES_BY_KIND[sheetKind].map((source) => ({
    icon: SOURCE_ICONS[source],
    label: i18n.t(`attachments.sources.${source}`),
    onPress: () => addMutation.mutate({ itemId, kind: sheetKind, source }),
  }));

  return (
    <PageSection
      title={i18n.t("attachments.title")}
      note={
        attachments.length === 0 &&
        i18n.t("attachments.limitNote", { maxMegabytes: MAX_ATTACHMENT_MEGABYTES })
      }
      action={
        addMutation.isPending && (
          <ActivityIndicator accessibilityLabel={i18n.t("common.loading")} color={palette.accent} />
        )
      }
    >
      {attachments.length > 0 && (
        <View style={styles.grid}>
          {attachments.map((attachment) => (
            <AttachmentTile
              key={attachment.id}
              attachment={attachment}
              onPress={() => navigation.navigate("AttachmentViewer", { attachment })}
            />
          ))}
        </View>
      )}
      <ChipRow>
        {Object.keys(SOURCES_BY_KIND).map((kind) => (
          <ChipButton
            key={kind}
            label={i18n.t(`attachments.add.${kind}`)}
            disabled={addMutation.isPending}
            onPress={() => startAdding(kind)}
          />
        ))}
      </ChipRow>
      <ActionSheet
        overlay={sourceSheet}
        title={i18n.t(`attachments.add.${sheetKind}`)}
        actions={sourceActions}
      />
      <ConfirmDialog
        overlay={cameraDialog}
        icon="camera-off-outline"
        isDestructive={false}
        title={i18n.t("camera.deniedTitle")}
        text={i18n.t("camera.deniedText")}
        confirmLabel={i18n.t("common.openSettings")}
        onConfirm={system.openSettings}
      />
    </PageSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
});
