import { i18n } from "@/constants/i18n";
import { useShareAttachmentMutation } from "@/hooks/queries/attachment/useAttachmentMutation";
import { useShareClaimSheetMutation } from "@/hooks/queries/report/useReportMutation";
import { useOverlay } from "@/hooks/useOverlay";
import { ActionButton } from "../button/ActionButton";
import { ConfirmDialog } from "../dialog/ConfirmDialog";

// Shares the claim sheet, then offers in turn each PDF receipt that could not be appended to it.
export function ClaimSheetButton({ itemId }) {
  const receiptDialog = useOverlay();
  const [nextReceipt, ...laterReceipts] = receiptDialog.subject ?? [];

  function offerReceipts(receipts) {
    if (receipts.length > 0) receiptDialog.openOverlay(receipts);
  }

  const sheetMutation = useShareClaimSheetMutation({
    onSuccess: ({ separateReceipts }) => offerReceipts(separateReceipts),
  });
  const receiptMutation = useShareAttachmentMutation({
    onSuccess: () => offerReceipts(laterReceipts),
  });

  return (
    <>
      <ActionButton
        variant="secondary"
        icon="export-variant"
        label={i18n.t("claim.share")}
        onPress={() => sheetMutation.mutate(itemId)}
      />
      <ConfirmDialog
        overlay={receiptDialog}
        icon="receipt-text-outline"
        isDestructive={false}
        title={i18n.t("claim.receiptQuestion")}
        text={i18n.t("claim.receiptExplanation", { fileName: nextReceipt?.fileName })}
        cancelLabel={i18n.t("common.notNow")}
        confirmLabel={i18n.t("common.share")}
        onConfirm={() => receiptMutation.mutate(nextReceipt)}
      />
    </>
  );
}
