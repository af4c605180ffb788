import { i18n } from "@/constants/i18n";
import { useMessages } from "@/contexts/MessageContext";
import { PDF_MIME_TYPE } from "@/rules/attachments";
import { addAttachment, deleteAttachment, exportAttachment } from "@/services/attachmentService";
import { useActionMutation, useFormMutation, useShareMutation } from "../useServiceMutation";

const FILE_PICKERS = {
  camera: (device) => device.photos.takePhoto(),
  library: (device) => device.photos.pickPhoto(),
  files: (device) => device.pickDocument([PDF_MIME_TYPE, "image/*"]),
};

async function pickAndAddAttachment(context, { itemId, kind, source }) {
  const file = await FILE_PICKERS[source](context.device);
  if (!file) return;
  await addAttachment(context, { itemId, kind, file });
  context.device.haptics.playConfirmation();
}

export function useAddAttachmentMutation(onCameraDenied) {
  const { showError } = useMessages();
  return useFormMutation(pickAndAddAttachment, {
    onError: (error) => (error.code === "cameraDenied" ? onCameraDenied() : showError(error)),
  });
}

export function useDeleteAttachmentMutation() {
  return useActionMutation(deleteAttachment);
}

export function useShareAttachmentMutation(options) {
  return useShareMutation(i18n.t("progress.preparingFile"), exportAttachment, options);
}
