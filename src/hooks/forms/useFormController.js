import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { getErrorText, getFieldErrorText } from "@/errors/errorText";
import { ValidationError } from "@/errors/ValidationError";
import { useOverlay } from "../useOverlay";

// The behaviour that all forms share: submitting once, showing errors, and confirming a discard.
// `saveValues(values)` calls a service, which validates. `mapFieldError(error, values)` adapts
// an error whose field has another name in the form. `leaveScreen(result)` replaces going back.
export function useFormController({
  defaultValues,
  saveValues,
  mapFieldError = (error) => error,
  leaveScreen,
}) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const form = useForm({ defaultValues });
  const discardDialog = useOverlay();
  const [failureText, setFailureText] = useState(null);
  // Refs, because a second tap can arrive before the next render.
  const isSubmittingRef = useRef(false);
  const isClosingRef = useRef(false);

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else discardDialog.openOverlay(data.action);
  });

  function closeForm(result) {
    isClosingRef.current = true;
    if (leaveScreen) leaveScreen(result);
    else navigation.goBack();
  }

  function showFailure(error, values) {
    if (!(error instanceof ValidationError)) {
      setFailureText(getErrorText(error));
      return;
    }
    error.fieldErrors.forEach((fieldError, index) => {
      const formError = mapFieldError(fieldError, values);
      form.setError(
        formError.field,
        { message: getFieldErrorText(formError) },
        { shouldFocus: index === 0 },
      );
    });
  }

  // Saves the current values, then calls `onSaved(result)`, which by default closes the form.
  async function submitForm(onSaved = closeForm) {
    if (isSubmittingRef.current || isClosingRef.current) return;
    isSubmittingRef.current = true;
    const values = form.getValues();
    try {
      const result = await saveValues(values);
      haptics.playConfirmation();
      setFailureText(null);
      onSaved(result);
    } catch (error) {
      form.clearErrors();
      setFailureText(null);
      showFailure(error, values);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  return {
    form,
    submitForm,
    closeForm,
    errorText: failureText ?? (hasFieldErrors ? i18n.t("form.checkFields") : null),
    discardDialog,
    discardChanges: () => navigation.dispatch(discardDialog.subject),
  };
}
