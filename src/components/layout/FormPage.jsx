import { FormProvider } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { ActiveFieldProvider } from "@/contexts/ActiveFieldContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { BarButton } from "../button/BarButton";
import { ConfirmDialog } from "../dialog/ConfirmDialog";
import { Notice } from "../themed/Notice";
import { ModalPage } from "./ModalPage";
import { ScrollPage } from "./ScrollPage";

// A modal form with Cancel and Save. `controller` comes from useFormController.
export function FormPage({ title, closeLabel, controller, footer, children }) {
  const { form, errorText, submitForm, discardDialog, discardChanges } = controller;
  useAnnouncement(errorText);
  return (
    <ModalPage
      title={title}
      closeLabel={closeLabel}
      headerAction={<BarButton isPrimary label={i18n.t("common.save")} onPress={submitForm} />}
    >
      {errorText && (
        <View style={styles.error}>
          <Notice role="alert" icon="alert-circle-outline" color="danger" text={errorText} />
        </View>
      )}
      <FormProvider {...form}>
        <ActiveFieldProvider>
          <ScrollPage hasTextInputs gap={SPACING.md} footer={footer}>
            {children}
          </ScrollPage>
        </ActiveFieldProvider>
      </FormProvider>
      <ConfirmDialog
        overlay={discardDialog}
        icon="pencil-off-outline"
        title={i18n.t("form.discardQuestion")}
        text={i18n.t("form.discardExplanation")}
        cancelLabel={i18n.t("form.keepEditing")}
        confirmLabel={i18n.t("form.discard")}
        onConfirm={discardChanges}
      />
    </ModalPage>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm },
});
