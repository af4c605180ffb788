import { i18n } from "@/constants/i18n";
import { useFormField } from "@/hooks/forms/useFormField";
import { TextField } from "../input/TextField";
import { ScanButton } from "../scanner/ScanButton";

export function SerialNumberField() {
  const { setValue } = useFormField("serialNumber");
  return (
    <TextField
      name="serialNumber"
      label={i18n.t("fields.serialNumber")}
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      trailingButton={<ScanButton onCodeAccepted={setValue} />}
    />
  );
}
