import { i18n } from "@/constants/i18n";
import { exportClaimSheet } from "@/services/claimSheetService";
import { exportInventoryReport } from "@/services/inventoryService";
import { useShareMutation } from "../useServiceMutation";

export function useShareClaimSheetMutation(options) {
  return useShareMutation(i18n.t("progress.creatingPdf"), exportClaimSheet, options);
}

export function useShareInventoryMutation() {
  return useShareMutation(i18n.t("progress.creatingPdf"), exportInventoryReport);
}
