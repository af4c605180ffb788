import { useAnnouncement } from "@/hooks/useAnnouncement";
import { StatusPage } from "./StatusView";

// A full-page error. The first line of `errorText` is the title and the others explain it.
export function ErrorView({ errorText, actionLabel, onAction }) {
  const [title, ...explanation] = errorText.split("\n");
  useAnnouncement(errorText);
  return (
    <StatusPage
      role="alert"
      icon="alert-circle-outline"
      title={title}
      text={explanation.join("\n")}
      action={{ label: actionLabel, onPress: onAction }}
    />
  );
}
