import { useNavigation } from "@react-navigation/native";
import { i18n } from "@/constants/i18n";
import { getErrorText } from "@/errors/errorText";
import { useDocumentPicker } from "@/hooks/useDocumentPicker";
import { ErrorView } from "../layout/ErrorView";
import { LoadingView } from "../layout/LoadingView";

// What Restore and Import show while the route's `file` is being read, or after `error` rejected it.
export function PickedFileFallback({ error, progress }) {
  const navigation = useNavigation();
  const pickAnotherFile = useDocumentPicker((file) => navigation.setParams({ file }));
  if (!error) return <LoadingView label={i18n.t("progress.checkingFile")} progress={progress} />;
  return (
    <ErrorView
      errorText={getErrorText(error, "fileUnreadable")}
      actionLabel={i18n.t("backup.chooseAnotherFile")}
      onAction={pickAnotherFile}
    />
  );
}
