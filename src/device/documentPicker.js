import { getDocumentAsync } from "expo-document-picker";

// Resolves to `{ path, name }` of a temporary copy of the chosen file, or null on cancel.
export async function pickDocument(mimeTypes = ["*/*"]) {
  const { canceled, assets } = await getDocumentAsync({
    type: mimeTypes,
    copyToCacheDirectory: true,
    base64: false,
  });
  return canceled ? null : { path: assets[0].uri, name: assets[0].name };
}
