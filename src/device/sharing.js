import { shareAsync } from "expo-sharing";
import { files } from "./files";

// Opens the share sheet. It resolves the same way whether the user shares or cancels.
export function shareFile(path) {
  return shareAsync(files.getUri(path));
}
