import { useAnnouncement } from "@/hooks/useAnnouncement";
import { ActionButton } from "../button/ActionButton";
import { ScrollPage } from "./ScrollPage";
import { StatusView } from "./StatusView";

// A full-page error. The first line of `errorText` is the title and the others explain it.
export function ErrorView({ errorText, actionLabel, onAction }) {
  const [title, ...explanation] = errorText.split("\n");
  useAnnouncement(errorText);
  return (
    <ScrollPage>
      <StatusView
        role="alert"
        icon="alert-circle-outline"
        title={title}
        text={explanation.join("\n")}
      >
        <ActionButton label={actionLabel} onPress={onAction} />
      </StatusView>
    </ScrollPage>
  );
}
