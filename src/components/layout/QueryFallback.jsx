import { i18n } from "@/constants/i18n";
import { getErrorText } from "@/errors/errorText";
import { ErrorView } from "./ErrorView";
import { LoadingView } from "./LoadingView";
import { ModalPage } from "./ModalPage";

// What a screen shows while `query` is loading or after it failed.
export function QueryFallback({ query }) {
  if (!query.isError) return <LoadingView />;
  return (
    <ErrorView
      errorText={getErrorText(query.error, "readFailed")}
      actionLabel={i18n.t("common.tryAgain")}
      onAction={query.refetch}
    />
  );
}

export function ModalQueryFallback({ title, query }) {
  return (
    <ModalPage title={title}>
      <QueryFallback query={query} />
    </ModalPage>
  );
}
