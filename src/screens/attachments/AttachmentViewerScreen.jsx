import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ZoomableImage } from "@/components/attachment/ZoomableImage";
import { GlyphButton } from "@/components/button/GlyphButton";
import { ConfirmDialog } from "@/components/dialog/ConfirmDialog";
import { ModalPage } from "@/components/layout/ModalPage";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useDevice } from "@/contexts/DeviceContext";
import {
  useDeleteAttachmentMutation,
  useShareAttachmentMutation,
} from "@/hooks/queries/attachment/useAttachmentMutation";
import { useAttachmentUri } from "@/hooks/useAttachmentUri";
import { useOverlay } from "@/hooks/useOverlay";
import { getStorageName, isPdfAttachment } from "@/rules/attachments";

export function AttachmentViewerScreen({ navigation, route }) {
  const { attachment } = route.params;
  const { PdfView } = useDevice();
  const insets = useSafeAreaInsets();
  const uri = useAttachmentUri(getStorageName(attachment));
  const [isMagnified, setIsMagnified] = useState(false);
  const deleteDialog = useOverlay();
  const shareMutation = useShareAttachmentMutation();
  const deleteMutation = useDeleteAttachmentMutation();
  const isPdf = isPdfAttachment(attachment);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ModalPage title={attachment.fileName} closeLabel={i18n.t("common.close")}>
        {isPdf ? (
          <PdfView uri={uri} label={attachment.fileName} />
        ) : (
          <ZoomableImage uri={uri} label={attachment.fileName} isMagnified={isMagnified} />
        )}
        <View style={styles.toolbar}>
          <GlyphButton
            icon="export-variant"
            label={i18n.t("common.share")}
            onPress={() => shareMutation.mutate(attachment)}
          />
          {!isPdf && (
            <GlyphButton
              icon={isMagnified ? "magnify-minus-outline" : "magnify-plus-outline"}
              label={i18n.t(isMagnified ? "attachments.zoomOut" : "attachments.zoomIn")}
              onPress={() => setIsMagnified(!isMagnified)}
            />
          )}
          <GlyphButton
            icon="trash-can-outline"
            color="danger"
            label={i18n.t("attachments.delete")}
            onPress={deleteDialog.openOverlay}
          />
        </View>
      </ModalPage>
      <ConfirmDialog
        overlay={deleteDialog}
        title={i18n.t("common.deleteQuestion", { name: attachment.fileName })}
        text={i18n.t("attachments.deleteExplanation")}
        confirmLabel={i18n.t("common.delete")}
        onConfirm={() =>
          deleteMutation.mutate(attachment, { onSuccess: () => navigation.goBack() })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.xs,
  },
});
